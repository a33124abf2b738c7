import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScoreSheet } from './ScoreSheet';
import { renderScreen } from '@/testing/renderScreen';

const board = { session: { target: 11 }, teamName: (ids) => ids.join(' / ') };
const game = { court: 1, teamA: ['Ana'], teamB: ['Bo'], scoreA: 11, scoreB: 4 };

async function press(...testIDs) {
  for (const testID of testIDs) {
    const control = await screen.findByTestId(testID);
    await act(async () => fireEvent.press(control));
  }
}

test('the pad corrects a score without the keyboard, and a closed sheet comes back with its digits', async () => {
  const [onSave, onClose] = [jest.fn(), jest.fn()];
  await renderScreen(<ScoreSheet board={board} game={game} onSave={onSave} onClose={onClose} />);
  const field = await screen.findByTestId('points-b');
  expect(field).toHaveProp('inputMode', 'none');
  fireEvent(field, 'focus');
  await press('pad-9', 'close-sheet');
  expect(screen.queryByTestId('score-sheet')).toBeNull();
  await press('dialog-cancel');
  expect(await screen.findByTestId('points-b')).toHaveDisplayValue('9');
  expect(onClose).not.toHaveBeenCalled();
  await press('save-score');
  expect(onSave.mock.calls).toEqual([[{ scoreA: 11, scoreB: 9 }]]);
});
