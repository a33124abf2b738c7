import type { Language } from '@pickleball/core/common/language';
import { createQueue } from '@pickleball/core/common/queue';
import { GUEST } from '@pickleball/core/replica/device';
import { createAction, type Middleware } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { onStorageChange } from '@/lib/storageChanges';
import {
  ACCOUNT_KEYS,
  DELETED_ACCOUNTS,
  eraseToken,
  readAccount,
  type Account,
} from '@/services/account/accountStorage';
import type { AppThunk, RootState, Wiring } from '@/store';
import { leaveDeletedAccount, revokeSignedOutTokens } from './accountActions';
import { accountApi } from './accountApi';
import {
  foundDeleted,
  selectToken,
  selectUser,
  signedIn,
  signedOut,
  tokenExpired,
  userUpdated,
} from './accountSlice';
import { baseApi, refetchShownQueries } from './baseApi';
import { ownerChanged } from './ownerSlice';
import { preferencesChanged, selectLanguage } from './preferencesSlice';

/** Swaps the records and empties the server cache before anything hears of another user. */
export const followAccount: Middleware<object, { owner: string }> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    if (!signedIn.match(action) && !signedOut.match(action)) return next(action);
    const owner = action.payload?.user.id ?? GUEST;
    const isSameOwner = owner === getState().owner;
    if (!isSameOwner) {
      dispatch(ownerChanged(owner));
      dispatch(baseApi.util.resetApiState());
    }
    const result = next(action);
    // A renewed sign-in keeps the cache, so a form built on it keeps its draft.
    if (isSameOwner && action.payload?.token) dispatch(refetchShownQueries());
    return result;
  };

export function followOwner({ dispatch, getState, listen, services }: Wiring): void {
  // What cannot be erased stays under its owner's id, where nobody else is shown it.
  listen({
    actionCreator: ownerChanged,
    effect: ({ payload }) => services.values.changeOwner(payload, DELETED_ACCOUNTS).catch(() => {}),
  });
  listen({ actionCreator: foundDeleted, effect: () => dispatch(leaveDeletedAccount) });
  listen({
    actionCreator: signedOut,
    effect: () =>
      void dispatch(
        preferencesChanged({ language: getState().preferences.guestLanguage, languageUnsavedFor: null }),
      ),
  });
  // If this fails, the next launch meets the same refusal.
  listen({ actionCreator: tokenExpired, effect: () => eraseToken().catch(() => {}) });
}

/** Needs no connection. From then on, this tab follows whoever signs in or out in another. */
export async function restoreAccount({ dispatch, getState, services: { values } }: Wiring): Promise<void> {
  function adopt(stored: Account | null): void {
    const current = getState().account;
    if (!stored) return void (current && dispatch(signedOut()));
    const isSameSignIn = current?.user.id === stored.user.id && current.token === stored.token;
    dispatch(isSameSignIn ? userUpdated(stored.user) : signedIn(stored));
  }
  onStorageChange((key) => {
    if (key === null || ACCOUNT_KEYS.includes(key)) void readAccount(values).then(adopt);
  });
  const account = await readAccount(values);
  values.restoreOwner(account?.user.id ?? GUEST);
  adopt(account);
}

const { ownProfile, saveLanguage } = accountApi.endpoints;

const hasUnsavedLanguage = (state: RootState): boolean =>
  state.preferences.languageUnsavedFor === state.owner;

const exchangeProfile: AppThunk<Promise<void>> = async (dispatch, getState) => {
  if (!selectToken(getState())) return;
  if (!hasUnsavedLanguage(getState())) {
    await dispatch(ownProfile.initiate(undefined, { subscribe: false, forceRefetch: true }));
    return;
  }
  const { data } = await dispatch(
    saveLanguage.initiate({ locale: selectLanguage(getState()) }, { track: false }),
  );
  if (data?.locale === selectLanguage(getState())) dispatch(preferencesChanged({ languageUnsavedFor: null }));
};

/** Sends a language that the account lacks, or else fetches what changed on other devices. */
export const refreshProfile = createAction('account/refreshProfile');

/** Null follows the device. It applies at once, and reaches the account when the server can be reached. */
export function chooseLanguage(language: Language | null): AppThunk {
  return (dispatch, getState) => {
    dispatch(preferencesChanged({ language, languageUnsavedFor: selectUser(getState())?.id ?? null }));
    dispatch(refreshProfile());
  };
}

/** Call it after the stored account is restored: only a change in the account's language overrides the device's. */
export function followProfile({ dispatch, getState, listen }: Wiring): void {
  // One at a time, so that a slow answer cannot undo a later choice.
  const inTurn = createQueue();
  listen({ actionCreator: refreshProfile, effect: () => inTurn(() => dispatch(exchangeProfile)) });
  listen({
    predicate: (_action, state, previous) => selectUser(state)?.locale !== selectUser(previous)?.locale,
    effect: () => {
      const state = getState();
      const language = selectUser(state)?.locale;
      if (language && language !== selectLanguage(state) && !hasUnsavedLanguage(state))
        dispatch(preferencesChanged({ language }));
    },
  });

  function refresh(): void {
    dispatch(refreshProfile());
    void dispatch(revokeSignedOutTokens);
  }
  listen({
    predicate: (_action, state, previous) =>
      state.online && (!previous.online || selectToken(state) !== selectToken(previous)),
    effect: refresh,
  });
  AppState.addEventListener('change', (status) => status === 'active' && refresh());
  refresh();
}
