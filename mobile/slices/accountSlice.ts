import type { User } from '@pickleball/core/account/schema';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@/services/account/accountStorage';
import type { RootState } from '@/store';
import { ownerChanged } from './ownerSlice';

export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: {
    /** By the time a listener hears this or `signedOut`, `state.owner` has followed. */
    signedIn: (_account, action: PayloadAction<Account>) => action.payload,
    signedOut: () => null,
    tokenExpired: (account) => account && { ...account, token: null },
    userUpdated: (account, { payload }: PayloadAction<User>) =>
      account?.user.id === payload.id ? { ...account, user: payload } : account,
  },
  // No state may pair one user's token with another's records.
  extraReducers: (builder) =>
    builder.addCase(ownerChanged, (account, { payload }) => (account?.user.id === payload ? account : null)),
});

export const { signedIn, signedOut, tokenExpired, userUpdated } = accountSlice.actions;

/** The server has said that the signed-in account no longer exists. */
export const foundDeleted = createAction('account/foundDeleted');

export function selectUser(state: RootState): User | null {
  return state.account?.user ?? null;
}

/** Null for a guest, and after expiry. Background work runs only while there is one. */
export function selectToken(state: RootState): string | null {
  return state.account?.token ?? null;
}

export function selectIsExpired(state: RootState): boolean {
  return state.account?.token === null;
}
