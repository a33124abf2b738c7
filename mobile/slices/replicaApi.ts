import { formerAccountSchema, syncResponseSchema, type SyncRequest } from '@pickleball/core/replica/schema';
import type { Transport } from '@pickleball/core/replica/engine';
import type { AppThunk } from '@/store';
import { selectToken } from './accountSlice';
import { baseApi } from './baseApi';

/** Long enough for a full batch over a poor mobile link. */
const TIMEOUT_MS = 60_000;

const { endpoints } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    postSync: build.mutation<unknown, { url: string; body: SyncRequest | { userId: string }; token: string }>(
      {
        query: ({ url, body, token }) => ({
          url,
          body,
          method: 'POST',
          timeout: TIMEOUT_MS,
          headers: { authorization: `Bearer ${token}` },
        }),
        extraOptions: { background: true },
      },
    ),
  }),
});

/** Sends with the current owner's token and never another's, whoever signs in meanwhile. */
export function createTransport(): AppThunk<Transport> {
  return (dispatch, getState) => {
    const { owner } = getState();
    async function post(url: string, body: SyncRequest | { userId: string }): Promise<unknown> {
      const token = getState().owner === owner && selectToken(getState());
      if (!token) throw new Error('The owner is not signed in');
      return dispatch(endpoints.postSync.initiate({ url, body, token }, { track: false })).unwrap();
    }
    return {
      exchange: async (request) => syncResponseSchema.parse(await post('/api/sync', request)),
      askAboutFormerAccount: async (userId) =>
        formerAccountSchema.parse(await post('/api/sync/former-account', { userId })),
    };
  };
}
