import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { signedIn, signedOut } from '@/slices/accountSlice';
import { createApp } from '@/store';
import { renderScreen } from '@/testing/renderScreen';
import { InviteScreen } from './InviteScreen';
import { PartnersScreen } from './PartnersScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const TOKEN = 'a'.repeat(22);
const AYA = {
  id: randomUUID(),
  displayName: 'Aya',
  avatarUrl: null,
  locale: 'en',
  isModerator: false,
  createdAt: 1,
};
const KEN = { id: randomUUID(), displayName: 'Ken', avatarUrl: null, since: 1 };

function serve(answer) {
  global.fetch = async (request) => {
    const [body, status = 200] = await answer(new URL(request.url).pathname, request);
    return new Response(JSON.stringify(body), { status });
  };
}

function storeOfAya() {
  const store = createApp().store;
  store.dispatch(signedIn({ user: AYA, token: 'token' }));
  return store;
}

beforeEach(() => jest.useFakeTimers());

test("an invite goes to the phone's share sheet and clipboard, and a refused copy is shown", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  let url;
  serve(async (path, request) => {
    if (request.method === 'GET') return [path.startsWith('/api/invites/') ? { status: 'open' } : []];
    url = `https://club.example/invite/${(await request.json()).token}`;
    return [{ url, expiresAt: 1 }];
  });
  await renderScreen(<PartnersScreen />, storeOfAya());
  fireEvent.press(await screen.findByTestId('invite-partner'));

  fireEvent.press(await screen.findByTestId('share-invite'));
  expect(url).toMatch(/\/[A-Za-z\d]{22}$/);
  expect(share).toHaveBeenCalledWith({ message: `Be my pickleball partner: ${url}` });

  setStringAsync.mockResolvedValue(false);
  fireEvent.press(screen.getByTestId('copy-invite-link'));
  expect(await screen.findByText(/Could not copy/)).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(url);
});

test.each([
  ['a guest', () => createApp().store, [{ status: 'expired' }]],
  ['a member', storeOfAya, [{ code: 'invite_expired', message: '' }, 410]],
])('%s is told that an invite has expired', async (_who, makeStore, answer) => {
  serve((path) => (path === '/api/partners' ? [[]] : answer));
  await renderScreen(<InviteScreen token={TOKEN} />, makeStore());
  expect(await screen.findByText('This invite has expired')).toBeOnTheScreen();
});

test('accepting stores the new partner for offline use, until the member leaves', async () => {
  const stored = () => AsyncStorage.getItem(`${AYA.id}/partners`);
  serve((path) => [path === '/api/partners' ? [KEN] : KEN]);
  const store = await renderScreen(<InviteScreen token={TOKEN} />, storeOfAya());
  await screen.findByTestId('now-partners');
  await waitFor(async () => expect(await stored()).toContain(KEN.id));

  store.dispatch(signedOut());
  await waitFor(async () => expect(await stored()).toBeNull());
});
