import path from 'node:path';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Linking } from 'react-native';
import { socketRelay } from '@/services/assistant/socketRelay';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `pickleball://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('@/services/assistant/socketRelay', () => {
  const relay = { join: jest.fn(() => ({ close() {}, report() {} })) };
  return { socketRelay: () => relay };
});
jest.mock('@/services/startUp', () => ({
  ...jest.requireActual('@/services/startUp'),
  startBackgroundWork() {},
}));

const TOKEN = 'a'.repeat(22);
let requested;

const LINKS = {
  async [`invite/${TOKEN}`]() {
    await screen.findByTestId('invite');
    await waitFor(() => expect(requested).toContainEqual(expect.stringContaining(TOKEN)));
  },
  async 'replay/abcdefghij'() {
    await screen.findByTestId('replay-gone');
    expect(requested).toContain('/api/replays/abcdefghij');
  },
  async 'assist?code=K7M2PQ'() {
    await screen.findByTestId('assistant-join');
    await waitFor(() =>
      expect(socketRelay().join).toHaveBeenCalledWith(
        expect.objectContaining({ code: 'K7M2PQ' }),
        expect.anything(),
      ),
    );
  },
};

function launch(url) {
  requested = [];
  global.fetch = async (request) => {
    requested.push(new URL(request.url).pathname);
    return Response.json({ code: 'not_found', message: '' }, { status: 404 });
  };
  ExpoLinking.getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  render(<ExpoRoot context={getMockContext(path.join(__dirname, '../../app'))} />);
}

// Set once, since the app's one store keeps timers from test to test.
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

describe.each(['https://club.example/', 'pickleball://'])('%s', (origin) => {
  test.each(Object.keys(LINKS))('%s launches the app on its screen', async (link) => {
    launch(origin + link);
    await LINKS[link]();
  });

  test.each(Object.keys(LINKS))('%s opens its screen in the running app', async (link) => {
    launch(null);
    await screen.findByTestId('new-match');
    const [, onLink] = ExpoLinking.addEventListener.mock.lastCall;
    await act(() => onLink({ url: origin + link }));
    await LINKS[link]();
  });
});
