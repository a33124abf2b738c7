import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { Screen as NativeScreen } from 'react-native-screens';
import Svg from 'react-native-svg';
import { activateLanguage } from '@/lib/i18n';
import { currentRoute, renderApp } from '@/testing/renderApp';
import { currentId, play, startSession, tap } from '@/testing/steps';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PNG = Buffer.from('\x89PNG', 'latin1').toString('base64');
const points = () => screen.queryAllByTestId('points').map(({ props }) => String(props.children));
const nativeScreen = () => screen.UNSAFE_getAllByType(NativeScreen).at(-1).props;

async function relaunch(address) {
  screen.unmount();
  await renderApp(address);
}

test('a best of three is scored from New match to its shared image, through a relaunch', async () => {
  await renderApp();
  await tap('new-match', 'games-3');
  fireEvent.changeText(screen.getByTestId('player-a1'), 'Mika');
  await tap('start-match');
  await play('ABA');
  expect(screen.getByLabelText('0-1-2')).toBeOnTheScreen();
  expect(nativeScreen().fullScreenSwipeEnabled).toBe(false);
  await play('A'.repeat(11));
  await tap('next-game');
  await play('BBB');

  await relaunch(`/match/${currentId()}`);
  expect(await screen.findByLabelText('3-0-2')).toBeOnTheScreen();
  await play('B'.repeat(8));
  await tap('next-game');
  await play('A'.repeat(6));
  expect(screen.getByTestId('ends-banner')).toBeOnTheScreen();
  await play('A'.repeat(5));
  expect(await screen.findByTestId('winner')).toHaveTextContent(/Mika/);

  await tap('share-result');
  const preview = await screen.findByTestId('share-preview');
  expect(preview).toHaveAccessibleName(/11.0\D+0.11\D+11.0/);
  preview.findByType(Svg).instance.toDataURL = (give) => give(PNG);
  await tap('share-image');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual([expect.stringMatching(/^file:.*\.png$/), 'image/png']);
  expect(await new File(uri).base64()).toBe(PNG);
});

test("a session's live game returns to its board by Back and by Done, also after a relaunch", async () => {
  await renderApp('/sessions');
  await startSession();
  await tap('score-live');
  await play('AAA');
  const game = `/match/${currentId()}`;

  await relaunch(game);
  await screen.findByLabelText('3-0-2');
  await tap('back');
  expect(currentRoute()).toBe('session');
  await tap('score-live');
  await play('A'.repeat(8));
  await screen.findByTestId('match-summary');

  await relaunch(game);
  await tap('back-to-session');
  await waitFor(() => expect(points()).toEqual(['11', '0']));
  await tap('back');
  expect(currentRoute()).toBe('sessions');
});

test('a form with entries cannot be swiped away, and Back asks first', async () => {
  await renderApp();
  await tap('new-match');
  fireEvent.changeText(await screen.findByTestId('player-a1'), 'Ken');
  if (Platform.OS === 'ios') expect(nativeScreen().gestureEnabled).toBe(false);
  await tap('back', 'dialog-cancel');
  expect(currentRoute()).toBe('newMatch');
  await tap('back', 'dialog-confirm');
  expect(currentRoute()).toBe('score');
});

test('a form makes room for the keyboard, and gives all of it back', async () => {
  await renderApp('/session/new');
  await screen.findByTestId('start-session');
  const page = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const when = Platform.OS === 'ios' ? 'Will' : 'Did';
  const keyboard = (event, screenY) =>
    act(async () => DeviceEventEmitter.emit(`keyboard${when}${event}`, { endCoordinates: { screenY } }));
  await act(async () =>
    fireEvent(page(), 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 800 } } }),
  );
  await keyboard('Show', 500);
  expect(page()).toHaveStyle({ paddingBottom: 300 });
  // Android has reported the top of its navigation bar here.
  await keyboard('Hide', 752);
  expect(page()).toHaveStyle({ paddingBottom: 0 });
});

test('a change of language redraws dates and keeps what was typed', async () => {
  await renderApp('/sessions');
  await startSession();
  await tap('back', 'new-session');
  const field = await screen.findByTestId('player-name');
  await act(() => activateLanguage('ja'));
  expect(field).toBeOnTheScreen();
  await tap('back');
  expect(screen.getAllByTestId('session-card')[0]).toHaveTextContent(/\d{4}年/);
});
