import type { UnknownAction } from '@reduxjs/toolkit';
import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
  type FetchBaseQueryMeta,
} from '@reduxjs/toolkit/query/react';
import { errorCode, localFailure } from '@/lib/apiErrors';
import { checkReachability } from '@/lib/reachability';
import { SERVER_URL } from '@/lib/serverAddress';
import type { Account } from '@/services/account/accountStorage';
import type { SignInPrompt } from '@/services/account/signInPrompt';
import { foundDeleted, tokenExpired } from './accountSlice';

export interface RequestOptions {
  /** For an endpoint's `extraOptions`. Nobody asked for this request, so a 401 opens no sign-in. */
  background?: boolean;
}

/** Spelled out, since the store's own type depends on this file. */
interface Caller {
  owner: string;
  account: Account | null;
  online: boolean;
}

const TIMEOUT_MS = 20_000;
const TIMED_OUT: FetchBaseQueryError = { status: 'TIMEOUT_ERROR', error: 'The request timed out' };
const UNASKED = new Set<unknown>(['reconnect', 'focus', 'poll']);

const send = fetchBaseQuery({
  baseUrl: SERVER_URL,
  timeout: TIMEOUT_MS,
  prepareHeaders: (headers, { getState }) => {
    const token = (getState() as Caller).account?.token;
    if (token && !headers.has('authorization')) headers.set('authorization', `Bearer ${token}`);
  },
});

const sendAsOwner: BaseQueryFn<
  string | FetchArgs,
  unknown,
  FetchBaseQueryError,
  RequestOptions,
  FetchBaseQueryMeta
> = async (args, api, options) => {
  const before = api.getState() as Caller;
  const sent = await send(args, api, {});
  // On phones an abort carries no reason, so a timeout fails like a lost connection.
  const hasTimedOut = sent.error && sent.meta?.request.signal.aborted && !api.signal.aborted;
  const result = hasTimedOut ? { error: TIMED_OUT } : sent;
  const after = api.getState() as Caller;
  if (after.owner !== before.owner) return { error: localFailure('account_changed') };

  const code = result.error && errorCode(result.error);
  if ((code === 'offline') === after.online && !api.signal.aborted) checkReachability();

  const token = before.account?.token;
  const isRenewed = Boolean(after.account?.token) && after.account?.token !== token;
  if (code === 'account_deleted') api.dispatch(foundDeleted());
  if (code === 'unauthorized' && !isRenewed) {
    if (after.account?.token) api.dispatch(tokenExpired());
    // A screen that reads without a token offers sign-in itself.
    const isAsked = api.type === 'mutation' || (Boolean(token) && !UNASKED.has(api.startReason));
    if (isAsked && !options?.background)
      void (api.extra as { signInPrompt: SignInPrompt }).signInPrompt.open();
  }
  return result;
};

/** Each feature adds its own with `baseApi.enhanceEndpoints({ addTagTypes }).injectEndpoints(...)`. */
export const baseApi = createApi({
  baseQuery: sendAsOwner,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

export function refetchShownQueries(): UnknownAction {
  return baseApi.internalActions.onOnline();
}
