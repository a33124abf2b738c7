import { CODE_LIFETIME_MS } from '@pickleball/core/relay/schema';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { RelayContext } from '@/screens/relay/RelayContext';
import { fitCourt, toScreen } from '@/components/court/courtView';
import { setParams } from '@/lib/navigation';
import { MatchScreen } from '@/screens/scoring/MatchScreen';
import { localRelay } from '@/services/relay/testing/localRelay';
import { matches, startMatch } from '@/slices/scoringSlice';
import { createApp } from '@/store';
import { renderScreen } from '@/testing/renderScreen';
import { AssistScreen } from '@/screens/assistant/AssistScreen';

jest.mock('expo-camera', () => ({
  CameraView: jest.requireActual('react-native').View,
  useCameraPermissions: jest.fn(),
}));
jest.mock('@/lib/navigation');
jest.mock('@/slices/configApi', () => ({ usePublicLink: () => (path) => `https://club.example${path}` }));
jest.mock('@/components/network/OfflineBanner', () => ({ OfflineBanner: () => null }));

const SETUP = { type: 'doubles', target: 11, bestOf: 1, scoring: 'sideout', firstServingTeam: 0 };
const BOX = { width: 300, height: 600 };

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.useRealTimers());

function AssistRoute() {
  const [params, changeParams] = useState({});
  jest.mocked(setParams).mockImplementation(changeParams);
  return <AssistScreen {...params} />;
}

/** Both phones in one tree, joined by the stand-in relay. */
async function openPhones(mode = 'analysis') {
  const store = createApp().store;
  const id = store.dispatch(startMatch({ setup: SETUP, mode, players: Array(4).fill({ name: '' }) }));
  await renderScreen(
    <RelayContext value={localRelay()}>
      <MatchScreen id={id} />
      <View testID="assistant-phone">
        <AssistRoute />
      </View>
    </RelayContext>,
    store,
  );
  return { log: () => store.dispatch(matches.held(id)).log };
}

const find = (testId, scope = screen) => scope.findByTestId(testId);
const press = async (testId) => {
  const button = await find(testId);
  await act(async () => fireEvent.press(button));
};
async function scan(result) {
  const camera = await find('camera');
  await act(async () => fireEvent(camera, 'barcodeScanned', result));
}
const phone = (testId) => within(screen.getByTestId(testId));

/** Lays out a phone's court and returns its tap. Only the court laid out last can be tapped. */
async function courtOn(testId, nearEnd = 0) {
  fireEvent(await find('court', phone(testId)), 'layout', { nativeEvent: { layout: BOX } });
  return (x, y, taps = 1) =>
    act(async () => {
      const touch = toScreen(fitCourt(BOX.width, BOX.height, nearEnd), { x, y });
      // Held still, so that a slow machine cannot part a double tap.
      const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
      for (let tap = 0; tap < taps; tap++)
        fireGestureHandler(
          getByGestureTestId('court-tap'),
          [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...touch })),
        );
      clock.mockImplementation(Date.now);
    });
}

function allowCamera(granted) {
  const request = async () => ({ granted });
  jest.mocked(useCameraPermissions).mockReturnValue([null, request]);
}

test('tap gestures record hits, and a double tap ends the rally', async () => {
  const { log } = await openPhones();
  await find('analysis-court');
  const tap = await courtOn('analysis-court');
  await tap(0.25, 0);
  await tap(0.75, 0.9);
  expect(screen.getByTestId('rally-caption')).toHaveTextContent('Shot 3: A1');
  await tap(0.5, -0.05, 2);
  expect(screen.getByLabelText('0-0-1')).toBeOnTheScreen();
  expect(log()).toMatchObject([{ winnerTeam: 1, endReason: 'out', shots: { length: 4 } }]);
});

test('a scanned invitation joins, taps count on its own side only, and removal sends it back to the code', async () => {
  allowCamera(true);
  const { log } = await openPhones('score');
  for (const button of ['match-menu', 'open-invite', 'switch-to-analysis']) await press(button);
  const code = (await find('invite-code')).props.children;

  await press('scan');
  await scan({ data: 'https://club.example/menu' });
  expect(screen.getByText(/not an invitation/)).toBeOnTheScreen();
  await scan({
    data: `https://club.example/assist?code=${code}`,
  });
  expect(await find('assistant-at-1')).toHaveTextContent(Platform.OS === 'ios' ? /iPhone/ : /Android/);

  const tap = await courtOn('assistant-phone', 1);
  await tap(0.5, 0.9);
  await tap(0.25, 0.1, 2);
  await waitFor(() => expect(log()).toHaveLength(1));
  expect(log()[0].shots).toMatchObject([{ kind: 'serve' }, { kind: 'land', x: 0.25, source: 'assistant' }]);
  expect(phone('assistant-phone').getByLabelText('1-0-2')).toBeOnTheScreen();

  await press('remove-assistant-1');
  expect(await screen.findByText(/link has ended/)).toBeOnTheScreen();
});

test('a denied camera leaves code entry', async () => {
  allowCamera(false);
  await openPhones();
  await press('scan');
  await find('no-camera');
  expect(screen.queryByTestId('scan')).toBeNull();
  fireEvent.changeText(screen.getByTestId('assist-code'), 'abcdef');
  await press('join');
  expect(await screen.findByText(/No match has this code/)).toBeOnTheScreen();
});

test('after ten minutes both phones say "Code expired"', async () => {
  await openPhones();
  await find('analysis-court');
  await press('match-menu');
  await find('open-invite');
  jest.useFakeTimers();
  await press('open-invite');
  fireEvent.changeText(screen.getByTestId('assist-code'), (await find('invite-code')).props.children);
  await act(async () => jest.advanceTimersByTime(CODE_LIFETIME_MS));
  await press('join');
  expect(screen.getByTestId('code-expired')).toHaveTextContent('Code expired');
  expect(await phone('assistant-phone').findByText('Code expired')).toBeOnTheScreen();
});
