import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/testing/renderApp';

const press = async (testId) => fireEvent.press(await screen.findByTestId(testId));
const type = async (testId, text) => fireEvent.changeText(await screen.findByTestId(testId), text);

test('a typed result is checked, summed up, and followed by new partners', async () => {
  await renderApp('/match/new');
  await type('player-a1', 'Ana');
  await press('enter-result');
  await type('final-1-a', '１０');
  await press('save-result');
  expect(screen.getByTestId('result-problem')).toHaveTextContent(/at least 11/);
  await press('final-1-a-plus');
  await press('save-result');
  expect(await screen.findByTestId('winner')).toHaveTextContent('Ana / A2');

  fireEvent.press(screen.getAllByTestId('next-server')[3]);
  await press('new-partners');
  expect(await screen.findByTestId('server-name')).toHaveTextContent('B2');
});
