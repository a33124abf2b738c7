import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { goBack, goTo } from '@/lib/navigation';
import { foundDeleted, signedIn } from '@/slices/accountSlice';
import { currentRoute, renderApp } from '@/testing/renderApp';
import { tap } from '@/testing/steps';
import { USER } from '@/testing/user';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo/dom/internal', () => ({ WebView: 'WebView' }));
jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: async () => ({ granted: false }) }));

const expectModalOnlyOnAndroid = () =>
  expect(screen.UNSAFE_queryAllByType(Modal).length > 0).toBe(Platform.OS === 'android');

async function openWithExpiredSignIn(address) {
  const store = await renderApp();
  await act(async () => store.dispatch(signedIn({ user: USER, token: null })));
  await act(async () => goTo(address));
  return store;
}

async function addPlayers() {
  await tap('paste-toggle');
  fireEvent.changeText(await screen.findByTestId('paste-list'), 'Ana, Bo, Cy, Dee');
  await tap('add-pasted');
}

beforeEach(() => {
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
  return AsyncStorage.clear();
});

test('a dialog closes as its screen is replaced', async () => {
  await renderApp('/session/new');
  await addPlayers();
  fireEvent.changeText(screen.getByTestId('player-name'), 'Not added');
  await tap('start-session');
  expectModalOnlyOnAndroid();
  await tap('dialog-confirm');
  await screen.findByTestId('current-round');
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();
});

test('a deleted account is asked about above any screen, and its draft can be kept', async () => {
  const { dispatch } = await openWithExpiredSignIn('/session/new');
  await addPlayers();
  await act(async () => dispatch(foundDeleted()));
  await screen.findByText('Keep them');
  expectModalOnlyOnAndroid();
  await tap('dialog-cancel');
  expect(await screen.findAllByTestId('attendee')).toHaveLength(4);
});

test('sign-in opens over the venue picker, which is still there afterwards', async () => {
  await openWithExpiredSignIn('/plan/new');
  await tap('choose-venue', 'favorites-filter');
  await waitFor(() => expect(currentRoute()).toBe('signIn'));
  expectModalOnlyOnAndroid();
  await act(async () => goBack());
  expect(screen.getByTestId('venue-picker')).toBeOnTheScreen();
});
