import { errorCode } from '@/lib/apiErrors';
import { goTo } from '@/lib/navigation';
import { createApp } from '@/store';
import { releaseStore } from '@/testing/releaseStore';
import { selectIsExpired, selectToken, signedIn } from './accountSlice';
import { baseApi } from './baseApi';

jest.mock('@/lib/navigation');

const { read, save, poll } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    read: build.query({ query: () => '/read' }),
    save: build.mutation({ query: () => ({ url: '/save', method: 'POST' }) }),
    poll: build.mutation({ query: () => '/poll', extraOptions: { background: true } }),
  }),
}).endpoints;

const account = (id, token = `token-${id}`) => ({ user: { id }, token });
const refusal = () => Response.json({ code: 'unauthorized', message: '' }, { status: 401 });

let store;
beforeEach(() => {
  jest.clearAllMocks();
  store = createApp().store;
  store.dispatch(signedIn(account('a')));
});
afterEach(() => releaseStore(store));

test("another user gets neither the first one's cache, late answers nor token", async () => {
  global.fetch = async (request) => Response.json(request.headers.get('authorization'));
  expect((await store.dispatch(read.initiate())).data).toBe('Bearer token-a');

  const pairs = new Set();
  store.subscribe(() => pairs.add(`${store.getState().owner} ${selectToken(store.getState())}`));
  global.fetch = async () => {
    store.dispatch(signedIn(account('b')));
    return Response.json('for a');
  };
  expect((await store.dispatch(save.initiate())).data).toBeUndefined();
  expect(read.select()(store.getState()).data).toBeUndefined();
  expect([...pairs]).toEqual(['b null', 'b token-b']);
});

test('a 401 keeps the owner, and opens sign-in once, only for what the user asked', async () => {
  global.fetch = async () => refusal();
  await store.dispatch(poll.initiate());
  expect([store.getState().owner, selectIsExpired(store.getState())]).toEqual(['a', true]);
  expect(goTo).not.toHaveBeenCalled();

  await Promise.all([store.dispatch(save.initiate()), store.dispatch(save.initiate())]);
  expect(goTo.mock.calls).toEqual([['/sign-in']]);
});

test('a late 401 for an old token leaves the new one alone', async () => {
  global.fetch = async () => {
    store.dispatch(signedIn(account('a', 'renewed')));
    return refusal();
  };
  await store.dispatch(save.initiate());
  expect(selectToken(store.getState())).toBe('renewed');
  expect(goTo).not.toHaveBeenCalled();
});

test("a timeout is told from a lost connection, although a phone's fetch fails alike for both", async () => {
  const failure = new Error('fetch failed');
  global.fetch = () => Promise.reject(failure);
  expect(errorCode((await store.dispatch(save.initiate())).error)).toBe('offline');

  global.fetch = ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(failure)));
  jest.useFakeTimers();
  const saving = store.dispatch(save.initiate());
  await jest.advanceTimersByTimeAsync(20_000);
  jest.useRealTimers();
  expect(errorCode((await saving).error)).toBe('timeout');
});
