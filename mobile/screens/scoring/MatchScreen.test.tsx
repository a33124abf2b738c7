import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import keyboard from 'expo-key-event/build/ExpoKeyEventModule';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { startMatch } from '@/slices/scoringSlice';
import { createApp } from '@/store';
import { renderScreen } from '@/testing/renderScreen';
import { useBoardLayout } from './board/boardLayout';
import { TextDrawing } from './board/TextDrawing';
import { MatchScreen } from './MatchScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => ({ stop: jest.fn(async () => {}), speak: jest.fn() }));
// These two run as they are, and count their calls.
jest.mock('./board/TextDrawing', () => ({
  TextDrawing: jest.fn(jest.requireActual('./board/TextDrawing').TextDrawing),
}));
jest.mock('./board/boardLayout', () => {
  const actual = jest.requireActual('./board/boardLayout');
  return { ...actual, useBoardLayout: jest.fn(actual.useBoardLayout) };
});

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
  expect(screen.getByTestId('serve-side')).toHaveAccessibleName('L');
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

test('a tap redraws the texts that it changed, and not the board around them', async () => {
  await openNewMatch();
  await tap('panel-a');
  jest.clearAllMocks();
  fireEvent.press(screen.getByTestId('panel-b'));
  expect(screen.getByLabelText('0-1-1')).toBeOnTheScreen();
  expect(screen.getByLabelText('B1 serves from the right to A2')).toBeOnTheScreen();
  expect(TextDrawing.mock.calls.map(([{ children }]) => children).sort()).toEqual([
    'B1',
    'Mika',
    'Side out',
    'right',
  ]);
  expect(useBoardLayout).not.toHaveBeenCalled();
});

/** The numbers that each system sends. The library has no name for Android's volume key or iOS's. */
const KEYS = Platform.select({
  ios: { pageUp: '75', pageDown: '78', volumeUp: '128' },
  android: { pageUp: '92', pageDown: '93', volumeUp: '24' },
});

function press(key, fields) {
  if (!keyboard.isListening) return;
  act(() => keyboard.emit('onKeyPress', { key, ...fields }));
  act(() => keyboard.emit('onKeyRelease', { key }));
}

test("a clicker scores aloud without stopping music, and a remote's own button can be learned", async () => {
  await openNewMatch();
  await screen.findByTestId('panel-a');
  press(KEYS.pageUp);
  press(KEYS.pageUp, { repeat: true });
  press(KEYS.pageDown);
  expect(Speech.speak).toHaveBeenLastCalledWith(
    'Side out. 0, 1, 1',
    expect.objectContaining({ useApplicationAudioSession: false }),
  );

  await tap('match-menu');
  press(KEYS.pageDown);
  await tap('open-keys');
  await tap('learn-undo');
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  press(KEYS.volumeUp);
  await tap('close-sheet');
  expect(screen.getByLabelText('0-1-1')).toBeOnTheScreen();
  press(KEYS.volumeUp);
  expect(screen.getByLabelText('1-0-2')).toBeOnTheScreen();
});

test('locked touch scores nothing until the lock is held', async () => {
  await openNewMatch();
  for (const testId of ['match-menu', 'open-keys', 'lock-touch', 'panel-a']) await tap(testId);
  expect(screen.getByLabelText('0-0-2')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('unlock-touch'), 'longPress');
  await tap('panel-a');
  expect(screen.getByLabelText('1-0-2')).toBeOnTheScreen();
});
