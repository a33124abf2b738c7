import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { startMatch } from '@/slices/scoringSlice';
import { createApp } from '@/store';
import { renderScreen } from '@/testing/renderScreen';
import { MatchScreen } from './MatchScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const SETUP = { type: 'doubles', target: 11, bestOf: 1, scoring: 'sideout', firstServingTeam: 0 };

async function openNewMatch() {
  const store = createApp().store;
  const id = store.dispatch(
    startMatch({ setup: SETUP, mode: 'score', players: ['Mika', '', '', ''].map((name) => ({ name })) }),
  );
  await renderScreen(<MatchScreen id={id} />, store);
  return id;
}

const tap = (testId) => waitFor(() => fireEvent.press(screen.getByTestId(testId)));

test('a point and a change of serve show the call and feel different', async () => {
  await openNewMatch();
  await tap('panel-a');
  expect(screen.getByLabelText('1-0-2')).toBeOnTheScreen();
  expect(screen.getByTestId('server-name')).toHaveTextContent('Mika');
  expect(screen.getByTestId('serve-side')).toHaveTextContent('L');
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);

  await tap('panel-b');
  expect(screen.getByTestId('last-outcome')).toHaveTextContent('Side out');
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test('a relaunched app resumes at the same call', async () => {
  const id = await openNewMatch();
  await tap('panel-a');
  await tap('panel-b');
  screen.unmount();
  await renderScreen(<MatchScreen id={id} />);
  expect(await screen.findByLabelText('0-1-1')).toBeOnTheScreen();
});

test('the last point opens the summary, and Undo returns to the game', async () => {
  await openNewMatch();
  for (let point = 0; point < 11; point++) await tap('panel-a');
  expect(screen.getByTestId('winner')).toHaveTextContent('Mika / A2');
  await tap('undo');
  expect(screen.getByLabelText('10-0-2')).toBeOnTheScreen();
});

test('the menu opens as a sheet, and its rename form works outside the navigator', async () => {
  await openNewMatch();
  await tap('match-menu');
  await tap('open-rename');
  fireEvent.changeText(await screen.findByTestId('player-a1'), 'Ken');
  await tap('rename-save');
  expect(screen.getByTestId('server-name')).toHaveTextContent('Ken');
});
