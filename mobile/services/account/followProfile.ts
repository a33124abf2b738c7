import type { Language } from '@pickleball/core/common/language';
import { AppState } from 'react-native';
import { accountApi } from '@/slices/accountApi';
import { selectToken, selectUser } from '@/slices/accountSlice';
import { listen } from '@/slices/listeners';
import { preferencesChanged, selectLanguage } from '@/slices/preferencesSlice';
import type { AppStore, AppThunk, RootState } from '@/store';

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

let lastExchange = Promise.resolve();

/**
 * Sends a language that the account lacks, or else fetches what changed on other devices.
 * One at a time, so that a slow answer cannot undo a later choice.
 */
export function refreshProfile(): AppThunk<Promise<void>> {
  return (dispatch) => (lastExchange = lastExchange.then(() => dispatch(exchangeProfile)));
}

/** Null follows the device. It applies at once, and reaches the account when the server can be reached. */
export function chooseLanguage(language: Language | null): AppThunk {
  return (dispatch, getState) => {
    dispatch(preferencesChanged({ language, languageUnsavedFor: selectUser(getState())?.id ?? null }));
    void dispatch(refreshProfile());
  };
}

/** Call it after the stored account is restored: only a change in the account's language overrides the device's. */
export function followProfile({ dispatch, getState }: AppStore): void {
  listen({
    predicate: (_action, state, previous) => selectUser(state)?.locale !== selectUser(previous)?.locale,
    effect: () => {
      const state = getState();
      const language = selectUser(state)?.locale;
      if (language && language !== selectLanguage(state) && !hasUnsavedLanguage(state))
        dispatch(preferencesChanged({ language }));
    },
  });

  const refresh = (): void => void dispatch(refreshProfile());
  listen({
    predicate: (_action, state, previous) =>
      state.online && (!previous.online || selectToken(state) !== selectToken(previous)),
    effect: refresh,
  });
  AppState.addEventListener('change', (status) => status === 'active' && refresh());
  refresh();
}
