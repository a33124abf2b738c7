import { act, screen, waitFor } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { socketRelay } from '@/services/relay/socketRelay';
import { renderApp } from '@/testing/renderApp';

jest.mock('@/services/relay/socketRelay', () => {
  const real = jest.requireActual('@/services/relay/socketRelay').socketRelay('');
  const relay = { ...real, join: jest.fn(() => ({ close() {}, report() {} })) };
  return { socketRelay: () => relay };
});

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
  'assist?code=K7M2PQ': () => expectJoining('assistant', 'K7M2PQ'),
  'remote?code=K7M2PQ': () => expectJoining('remote', 'K7M2PQ'),
  [`display?code=${TOKEN}`]: () => expectJoining('display', TOKEN),
};

async function expectJoining(role, code) {
  await screen.findByTestId(role === 'display' ? 'relay-waiting' : 'assistant-join');
  await waitFor(() =>
    expect(socketRelay().join).toHaveBeenCalledWith(
      expect.objectContaining({ role, code }),
      expect.anything(),
    ),
  );
}

function launch(url) {
  requested = [];
  global.fetch = async (request) => {
    requested.push(new URL(request.url).pathname);
    return Response.json({ code: 'not_found', message: '' }, { status: 404 });
  };
  return renderApp(url);
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

describe.each(['https://club.example/', 'pickleball://'])('%s', (origin) => {
  test.each(Object.keys(LINKS))('%s launches the app on its screen', async (link) => {
    await launch(origin + link);
    await LINKS[link]();
  });

  test.each(Object.keys(LINKS))('%s opens its screen in the running app', async (link) => {
    await launch(null);
    await screen.findByTestId('new-match');
    const [, onLink] = ExpoLinking.addEventListener.mock.lastCall;
    await act(() => onLink({ url: origin + link }));
    await LINKS[link]();
  });
});
