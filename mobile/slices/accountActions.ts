import type { Provider } from '@pickleball/core/account/schema';
import { t } from 'i18next';
import type { Credential } from '@/lib/identity/types';
import { showError } from '@/lib/toast';
import { eraseAccount, writeAccount } from '@/services/account/accountStorage';
import { forgetAppleName, recallAppleName } from '@/services/account/appleName';
import type { AppThunk } from '@/store';
import { accountApi } from './accountApi';
import { selectToken, signedIn, signedOut } from './accountSlice';
import { selectLanguage } from './preferencesSlice';
import { forgetOwner } from './replicaActions';

const { exchangeCredential, revokeToken, deleteAccount: deleteOnServer } = accountApi.endpoints;
const UNTRACKED = { track: false };

/** Rejects with the request's failure. */
export function signIn(provider: Provider, credential: Credential, nonce: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isApple = provider === 'apple';
    const name = isApple ? ((await recallAppleName(credential)) ?? t('account.defaultName')) : undefined;
    const request = { ...credential, provider, nonce, name, locale: selectLanguage(getState()) };
    const { user, token } = await dispatch(exchangeCredential.initiate(request, UNTRACKED)).unwrap();
    await Promise.all([writeAccount(user, token), isApple && forgetAppleName(credential)]).catch(() =>
      showError(t('account.notRemembered')),
    );
    dispatch(signedIn({ user, token }));
  };
}

const leaveAccount: AppThunk<Promise<void>> = async (dispatch) => {
  dispatch(signedOut());
  await eraseAccount().catch(() => showError(t('common.settingNotSaved')));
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
