import type {
  ProfileChange,
  Provider,
  SignedIn,
  SignInRequest,
  User,
} from '@pickleball/core/schemas/account';
import type { Dispatch } from '@reduxjs/toolkit';
import { writeUser } from '@/services/account/accountStorage';
import { userUpdated } from './accountSlice';
import { baseApi } from './baseApi';

async function keepUser(
  _input: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: User }> },
): Promise<void> {
  try {
    const { data } = await queryFulfilled;
    dispatch(userUpdated(data));
    await writeUser(data);
  } catch {
    // The caller shows a failed request, and the stored copy is only a cache.
  }
}

const patchProfile = (body: ProfileChange) => ({ url: '/api/me', method: 'PATCH', body });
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
    deleteAccount: build.mutation<void, void>({ query: () => ({ url: '/api/me', method: 'DELETE' }) }),
  }),
});

export const { useChangeProfileMutation } = accountApi;
