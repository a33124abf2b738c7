import { t } from 'i18next';
import { loadNumeralFont } from '@/lib/fonts';
import { activateLanguage } from '@/lib/i18n';
import { showError } from '@/lib/toast';
import '@/slices/keepLiveResults';
import { listen } from '@/slices/listeners';
import { preferencesLoaded, selectLanguage } from '@/slices/preferencesSlice';
import type { AppStore, RootState } from '@/store';
import { followProfile } from './account/followProfile';
import { restoreAccount } from './account/restoreAccount';
import { startNotifier } from './notifications/startNotifier';
import { readPreferences } from './preferenceStorage';
import { startSync } from '@/services/replica/startSync';
import { watchConnection } from './watchConnection';

const MAX_WAIT_FOR_FILES_MS = 1500;

function applyLanguage(state: RootState): Promise<void> {
  return activateLanguage(selectLanguage(state)).catch(() => showError(t('common.languageNotLoaded')));
}

listen({
  predicate: (_action, state, previous) => state.preferences.language !== previous.preferences.language,
  effect: (_action, { getState }) => applyLanguage(getState()),
});

/** Everything the first screen needs. A slow or missing font or language never keeps the app from opening. */
export async function startUp(store: AppStore): Promise<void> {
  const numerals = loadNumeralFont();
  const account = restoreAccount(store);
  store.dispatch(preferencesLoaded(await readPreferences()));
  await Promise.race([
    Promise.allSettled([numerals, applyLanguage(store.getState())]),
    new Promise((resolve) => setTimeout(resolve, MAX_WAIT_FOR_FILES_MS)),
  ]);
  await account;
}

/** Everything that can wait until the first screen is drawn. */
export function startBackgroundWork(store: AppStore): void {
  watchConnection(store);
  followProfile(store);
  startSync(store);
  startNotifier(store);
}
