import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn as google } from 'react-native-nitro-google-signin';
import { linking } from '@/app/linking';
import { goBack } from '@/lib/navigation';
import { readAccount } from '@/services/account/accountStorage';
import { createStoredValues } from '@/services/storedValues';
import { renderScreen } from '@/testing/renderScreen';
import { USER } from '@/testing/user';
import { SignInScreen } from './SignInScreen';

jest.mock('@/lib/navigation');
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: async () => {},
  },
}));

const PROVIDERS = {
  google: { webClientId: 'web-client', iosClientId: 'ios-client', authorizeUrl: 'https://google.example' },
  apple: { bundleId: 'org.club', servicesId: 'org.club.web', authorizeUrl: 'https://apple.example' },
};
const ID_TOKEN = `header.${Buffer.from('{"sub":"001.a"}').toString('base64url')}.signature`;
const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const onIos = Platform.OS === 'ios';

let sent;
let store;

async function open(providers = PROVIDERS) {
  global.fetch = async (request) => {
    if (request.url.endsWith('/api/config')) return Response.json({ providers });
    sent = { url: request.url, ...(await request.json()) };
    return Response.json({ token: 'our-token', user: USER });
  };
  store = await renderScreen(<SignInScreen />);
}

async function press(provider) {
  const button = await screen.findByTestId(`sign-in-${provider}`);
  await act(async () => fireEvent.press(button));
}

const signedIn = () => waitFor(() => expect(goBack).toHaveBeenCalledTimes(1));

function answerInBrowser(fields) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    const answer = { state: new URL(url).searchParams.get('state'), ...fields };
    return { type: 'success', url: `${returnUrl}#${encodeURIComponent(JSON.stringify(answer))}` };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  sent = undefined;
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_APPLE_TEAM_ID = 'TEAM';
});

test('Google gets the hashed nonce, and our token goes to the keychain alone', async () => {
  google.presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: ID_TOKEN } });
  await open();
  await press('google');
  await signedIn();
  expect(sent).toMatchObject({ url: 'http://localhost:8080/auth/google', idToken: ID_TOKEN, locale: 'en' });
  expect(google.configure).toHaveBeenCalledWith({
    webClientId: 'web-client',
    iosClientId: 'ios-client',
    nonce: sha256(sent.nonce),
  });
  expect(store.getState().owner).toBe(USER.id);
  expect(await readAccount(createStoredValues())).toEqual({ user: USER, token: 'our-token' });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'our-token',
  );
});

test("Apple's name and code reach the server: by its sheet on iOS, by the browser on Android", async () => {
  signInAsync.mockResolvedValue({
    identityToken: ID_TOKEN,
    authorizationCode: 'code',
    fullName: { givenName: '花子', familyName: '山田' },
  });
  answerInBrowser({
    id_token: ID_TOKEN,
    code: 'code',
    user: '{"name":{"firstName":"花子","lastName":"山田"}}',
  });
  await open();
  await press('apple');
  await signedIn();
  expect(sent).toMatchObject({ idToken: ID_TOKEN, code: 'code', name: '山田花子' });
  expect(sent.redirectUri).toBe(onIos ? undefined : 'http://localhost:8080/auth/return');
  const nonce = onIos
    ? signInAsync.mock.calls[0][0].nonce
    : new URL(openAuthSessionAsync.mock.calls[0][0]).searchParams.get('nonce');
  expect(nonce).toBe(sha256(sent.nonce));
});

test("iOS shows Apple's own button, which opens the browser in a build with no paid team", async () => {
  delete process.env.EXPO_PUBLIC_APPLE_TEAM_ID;
  answerInBrowser({ id_token: ID_TOKEN, code: 'code' });
  await open();
  expect((await screen.findByTestId('sign-in-apple')).type).toBe(
    onIos ? 'AppleAuthenticationButton' : 'View',
  );
  await press('apple');
  await signedIn();
  expect(signInAsync).not.toHaveBeenCalled();
});

test('backing out is no error, and a failure is shown', async () => {
  google.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
  answerInBrowser({ error: 'user_cancelled_authorize' });
  await open();
  for (const provider of ['google', 'apple']) {
    await press(provider);
    expect(screen.queryByTestId('sign-in-error')).toBeNull();
  }
  google.checkPlayServices.mockRejectedValueOnce(new Error('PLAY_SERVICES_NOT_AVAILABLE'));
  await press('google');
  expect(await screen.findByText(/could not be completed/)).toBeTruthy();
  expect(sent).toBeUndefined();
});

test("an answer to someone else's request is refused, and opens no screen", async () => {
  answerInBrowser({ id_token: ID_TOKEN, state: 'app.other' });
  await open({ google: null, apple: { ...PROVIDERS.apple, bundleId: null } });
  await press('apple');
  expect(await screen.findByTestId('sign-in-error')).toBeTruthy();
  expect(sent).toBeUndefined();
  expect(linking.filter('pickleball://sign-in-return#x')).toBe(false);
  expect(linking.filter('pickleball://invite/x')).toBe(true);
});

test('only what this platform and build can use is offered', async () => {
  delete process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  await open({ ...PROVIDERS, apple: { ...PROVIDERS.apple, servicesId: null } });
  expect(await screen.findByTestId(onIos ? 'sign-in-google-off' : 'sign-in-apple-off')).toBeTruthy();
  expect(screen.getByTestId(onIos ? 'sign-in-apple' : 'sign-in-google')).toBeEnabled();
});

test('a server with no provider says so', async () => {
  await open({ google: null, apple: null });
  expect(await screen.findByText(/not set up on this server/)).toBeTruthy();
});
