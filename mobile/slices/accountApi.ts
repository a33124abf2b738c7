import type { ProfileChange, Provider, SignedIn, SignInRequest, User } from '@pickleball/core/account/schema';
import type { Dispatch } from '@reduxjs/toolkit';
import type { FetchArgs } from '@reduxjs/toolkit/query';
import { isUnanswered } from '@/lib/apiErrors';
import { updateStoredUser } from '@/services/account/accountStorage';
import type { RootState, Services } from '@/store';
import { selectUser, userUpdated } from './accountSlice';
import { baseApi } from './baseApi';

interface Lifecycle {
  dispatch: Dispatch;
  getState(): unknown;
  extra: unknown;
  queryFulfilled: Promise<{ data: User }>;
}

async function keepUser(
  change: ProfileChange | void,
  { dispatch, getState, extra, queryFulfilled }: Lifecycle,
): Promise<void> {
  const shownUser = (): User | null => selectUser(getState() as RootState);
  const before = shownUser();
  try {
    const { data } = await queryFulfilled;
    // A read that a save overtook is out of date.
    if (!change && shownUser() !== before) return;
    dispatch(userUpdated(data));
    await updateStoredUser((extra as Services).values, data);
  } catch {
    // The caller shows a failed request, and the stored copy is only a cache.
  }
}

const patchProfile = (body: ProfileChange): FetchArgs => ({ url: '/api/me', method: 'PATCH', body });
const background = { background: true };

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    exchangeCredential: build.mutation<SignedIn, SignInRequest & { provider: Provider }>({
      query: ({ provider, ...body }) => ({ url: `/auth/${provider}`, method: 'POST', body }),
    }),
    revokeToken: build.mutation<void, string>({
      query: (token) => ({
        url: '/auth/sign-out',
        method: 'POST',
        headers: { authorization: `Bearer ${token}` },
      }),
      extraOptions: background,
    }),
    ownProfile: build.query<User, void>({
      query: () => '/api/me',
      extraOptions: background,
      onQueryStarted: keepUser,
    }),
    changeProfile: build.mutation<User, ProfileChange>({ query: patchProfile, onQueryStarted: keepUser }),
    saveLanguage: build.mutation<User, ProfileChange>({
      query: patchProfile,
      extraOptions: background,
      onQueryStarted: keepUser,
    }),
    deleteAccount: build.mutation<unknown, void>({
      // If only the answer was lost, the second try is told that the account is deleted.
      async queryFn(_none, _api, _options, send) {
        const request = { url: '/api/me', method: 'DELETE' };
        const first = await send(request);
        return isUnanswered(first.error) ? send(request) : first;
      },
    }),
  }),
});

export const { useChangeProfileMutation, useLazyOwnProfileQuery } = accountApi;
