import type { Language } from '@pickleball/core/schemas/language';
import { AppState } from 'react-native';
import { deviceLanguage } from '@/lib/i18n';
import { accountApi } from '@/slices/accountApi';
import { selectToken, selectUser } from '@/slices/accountSlice';
import { listen } from '@/slices/listeners';
import { preferencesChanged } from '@/slices/preferencesSlice';
import type { AppStore, AppThunk, RootState } from '@/store';

const { ownProfile, saveLanguage } = accountApi.endpoints;

const languageOf = ({ preferences }: RootState): Language => preferences.language ?? deviceLanguage();
const hasUnsavedLanguage = (state: RootState): boolean =>
  state.preferences.languageUnsavedFor === state.owner;

/** Sends a language that the account lacks, or else fetches what changed on other devices. */
export function refreshProfile(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectToken(getState())) return;
    if (!hasUnsavedLanguage(getState())) {
      await dispatch(ownProfile.initiate(undefined, { subscribe: false, forceRefetch: true }));
      return;
    }
    const { data } = await dispatch(
      saveLanguage.initiate({ locale: languageOf(getState()) }, { track: false }),
    );
    if (data?.locale === languageOf(getState())) dispatch(preferencesChanged({ languageUnsavedFor: null }));
  };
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
      if (language && language !== languageOf(state) && !hasUnsavedLanguage(state))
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
