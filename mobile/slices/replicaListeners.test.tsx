import { randomUUID } from 'node:crypto';
import { DOUBLES } from '@pickleball/core/scoring/testing/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { MatchScreen } from '@/screens/scoring/MatchScreen';
import { ScoreTab } from '@/screens/scoring/ScoreTab';
import { signedIn, signedOut } from '@/slices/accountSlice';
import { matches, scoreRally, startMatch } from '@/slices/scoringSlice';
import { forgetOwner, syncRecordNow } from '@/slices/replicaActions';
import { createApp } from '@/store';
import { renderScreen } from '@/testing/renderScreen';
import { startSync } from './replicaListeners';

// These cover the app's wiring on a phone. The engine's own tests run against the real server.

const { store, wiring } = createApp();
const { records, sync } = wiring.services;
const NEW_MATCH = { setup: DOUBLES, mode: 'score', players: ['Mika', '', '', ''].map((name) => ({ name })) };
const newAccount = () => ({ user: { id: randomUUID() }, token: randomUUID() });

let requests;
let answer;

beforeAll(() => startSync(wiring));
beforeEach(() => {
  requests = [];
  answer = { status: 200, refusal: undefined };
  store.dispatch(signedOut());
  global.fetch = async (request) => {
    const { uploads } = await request.json();
    requests.push({ token: request.headers.get('authorization').split(' ')[1], uploads });
    const { status, refusal } = answer;
    const receipts = uploads.map(({ kind, id, updatedAt }) => ({
      kind,
      id,
      updatedAt,
      base: updatedAt,
      refusal,
    }));
    const body = { serverTime: Date.now(), identity: requests[0].token, isRewound: false, receipts };
    const refused = { code: 'unauthorized', message: '' };
    return Response.json(status === 200 ? { ...body, changes: [], cursor: 0, latest: 0 } : refused, {
      status,
    });
  };
});
afterEach(sync.stop);

const signIn = (account) => act(async () => void store.dispatch(signedIn(account)));
const syncNow = (id) => act(() => store.dispatch(syncRecordNow('match', id)));

test('the match on screen stays there through sign-in, and is uploaded when the app is left', async () => {
  const id = store.dispatch(startMatch(NEW_MATCH));
  await renderScreen(<MatchScreen id={id} />, store);
  const panel = screen.getByTestId('panel-a');
  const account = newAccount();
  await signIn(account);
  expect(screen.getByTestId('panel-a')).toBe(panel);
  expect(await syncNow(id)).toBe(true);

  requests = [];
  const now = jest.spyOn(sync, 'now');
  fireEvent.press(panel);
  expect(requests).toEqual([]);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(now).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(requests[0]?.uploads[0].content.log).toHaveLength(1));
  expect(await AsyncStorage.getItem(`guest/match/${id}`)).toBeNull();

  await act(async () => store.dispatch(signedOut()));
  await act(() => store.dispatch(forgetOwner(account.user.id)));
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(account.user.id))).toEqual([]);
});

test('a refused match names the cause, and an expired token only pauses sync', async () => {
  const account = newAccount();
  await signIn(account);
  const id = store.dispatch(startMatch(NEW_MATCH));
  await renderScreen(<ScoreTab />, store);
  answer.refusal = 'accountFull';
  expect(await syncNow(id)).toBe(false);
  expect(await screen.findByText(/reached its 50 MB limit/)).toBeOnTheScreen();

  answer = { status: 401 };
  await act(async () => store.dispatch(scoreRally(id, { winnerTeam: 0 })));
  expect(await syncNow(id)).toBe(false);
  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText(/Sync is paused/)).toBeOnTheScreen();

  answer = { status: 200 };
  await signIn({ ...account, token: 'renewed' });
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(screen.queryByText(/Sync is paused/)).toBeNull();
});

test('a match that storage had no room for is hidden from the next member, and back for its owner', async () => {
  const [first, second] = [newAccount(), newAccount()];
  answer.status = 503;
  await signIn(first);
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('Storage is full'));
  const id = store.dispatch(startMatch(NEW_MATCH));
  await waitFor(() => expect(records.isUnsaved('match', id)).toBe(true));

  await signIn(second);
  expect(await syncNow(id)).toBe(false);
  expect(store.dispatch(matches.held(id))).toBeUndefined();
  expect(requests.filter(({ token }) => token === second.token).flatMap(({ uploads }) => uploads)).toEqual(
    [],
  );

  answer.status = 200;
  await signIn(first);
  expect(await syncNow(id)).toBe(true);
  AsyncStorage.multiSet.mockImplementation(write);
  expect(await records.whenSaved('match', id)).toBe(true);
});
