import type { Provider } from '@pickleball/core/account/schema';
import { t } from 'i18next';
import { z } from 'zod';
import type { Credential } from '@/lib/identity/types';
import { showError } from '@/lib/toast';
import { eraseAccount, writeAccount } from '@/services/account/accountStorage';
import type { StoredValue } from '@/services/storedValues';
import type { AppThunk } from '@/store';
import { accountApi } from './accountApi';
import { selectToken, signedIn, signedOut } from './accountSlice';
import { selectLanguage } from './preferencesSlice';
import { forgetOwner } from './replicaActions';

const { exchangeCredential, revokeToken, deleteAccount: deleteOnServer } = accountApi.endpoints;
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
    const request = { ...credential, provider, nonce, name, locale: selectLanguage(getState()) };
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

/** Works offline. The token is then gone from the device, and the server lets it expire. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    await dispatch(leaveAccount);
    if (token) await dispatch(revokeToken.initiate(token, UNTRACKED));
  };
}

/** Rejects with the request's failure, and then nothing is erased from the device. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { owner } = getState();
    await dispatch(deleteOnServer.initiate(undefined, UNTRACKED)).unwrap();
    await dispatch(leaveAccount);
    await dispatch(forgetOwner(owner)).catch(() => showError(t('common.notDeleted')));
  };
}
