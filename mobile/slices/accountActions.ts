import type { Provider } from '@pickleball/core/account/schema';
import { t } from 'i18next';
import { z } from 'zod';
import { errorCode } from '@/lib/apiErrors';
import { deviceLanguage } from '@/lib/i18n';
import type { Credential } from '@/lib/identity/types';
import { showError } from '@/lib/toast';
import {
  changeUnrevokedTokens,
  DELETED_ACCOUNTS,
  eraseAccount,
  readUnrevokedTokens,
  writeAccount,
} from '@/services/account/accountStorage';
import type { StoredValue } from '@/services/storedValues';
import type { AppThunk } from '@/store';
import { accountApi } from './accountApi';
import { selectToken, selectUser, signedIn, signedOut } from './accountSlice';
import { preferencesChanged } from './preferencesSlice';
import { forgetOwner, keepRecordsOf } from './replicaActions';

const { exchangeCredential, revokeToken, deleteAccount: deleteOnServer } = accountApi.endpoints;
const DELETION = 'deletion';
const UNTRACKED = { track: false };

/** Apple gives the name only once, so it waits on the device in case that sign-in never reaches our server. */
function appleNameOf({ idToken }: Credential): StoredValue<string> {
  const claims = atob(idToken.split('.')[1]!.replace(/-/g, '+').replace(/_/g, '/'));
  return {
    key: `account.appleName.${(JSON.parse(claims) as { sub: string }).sub}`,
    scope: 'device',
    schema: z.string(),
    fallback: t('account.defaultName'),
    isPlainText: true,
  };
}

/** Rejects with the request's failure. */
export function signIn(provider: Provider, credential: Credential, nonce: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { values }) => {
    const appleName = provider === 'apple' ? appleNameOf(credential) : undefined;
    // Storage that is full or blocked must not stop the sign-in.
    if (appleName && credential.name) await values.write(appleName, credential.name).catch(() => undefined);
    const name = appleName && (await values.read(appleName));
    const { account, preferences } = getState();
    if (!account) dispatch(preferencesChanged({ guestLanguage: preferences.language }));
    // The language on show may be that of a member whose sign-in has expired.
    const locale = getState().preferences.guestLanguage ?? deviceLanguage();
    const request = { ...credential, provider, nonce, name, locale };
    const { user, token } = await dispatch(exchangeCredential.initiate(request, UNTRACKED)).unwrap();
    await Promise.all([
      writeAccount(values, user, token),
      appleName && values.write(appleName, undefined),
    ]).catch(() => showError(t('account.notRemembered')));
    dispatch(signedIn({ user, token }));
  };
}

const leaveAccount: AppThunk<Promise<void>> = async (dispatch, _getState, { values }) => {
  dispatch(signedOut());
  await eraseAccount(values).catch(() => showError(t('common.settingNotSaved')));
};

function revoke(token: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(revokeToken.initiate(token, UNTRACKED)).unwrap();
    await changeUnrevokedTokens((tokens) => tokens.filter((other) => other !== token));
  };
}

/** Those that fail wait for the next call. */
export const revokeSignedOutTokens: AppThunk<Promise<void>> = async (dispatch) => {
  const tokens = await readUnrevokedTokens().catch(() => []);
  await Promise.allSettled(tokens.map((token) => dispatch(revoke(token))));
};

/** Works offline. The token is then revoked once the server can be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    await Promise.allSettled([
      token && changeUnrevokedTokens((tokens) => [...tokens, token]),
      dispatch(leaveAccount),
    ]);
    if (token) await dispatch(revoke(token)).catch(() => {});
  };
}

/** Rejects with the request's failure, and then nothing is erased from the device. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { owner } = getState();
    const { error } = await dispatch(deleteOnServer.initiate(undefined, { fixedCacheKey: DELETION }));
    if (error && errorCode(error) !== 'account_deleted') return Promise.reject(error);
    await dispatch(leaveAccount);
    await dispatch(forgetOwner(owner)).catch(() => showError(t('common.notDeleted')));
  };
}

/** Signs out of an account that the server no longer has. Its records and drafts stay until the user has been asked. */
export const leaveDeletedAccount: AppThunk<Promise<void>> = async (dispatch, getState, { values }) => {
  const userId = selectUser(getState())?.id;
  if (!userId || deleteOnServer.select(DELETION)(getState()).isLoading) return;
  // Noted first, since every open tab clears out after a member who leaves.
  await values.update(DELETED_ACCOUNTS, (ids) => [...new Set([...ids, userId])]).catch(() => {});
  if (selectUser(getState())?.id === userId) await dispatch(leaveAccount);
};

/** Rejects when storage fails, and then the question stays open. */
export function settleDeletedAccount(userId: string, choice: 'keep' | 'erase'): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { values }) => {
    await dispatch(choice === 'keep' ? keepRecordsOf(userId) : forgetOwner(userId));
    await values.release(userId, choice);
    const others = (await values.read(DELETED_ACCOUNTS)).filter((id) => id !== userId);
    await values.write(DELETED_ACCOUNTS, others.length > 0 ? others : undefined);
  };
}
