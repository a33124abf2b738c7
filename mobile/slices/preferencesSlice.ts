import type { Language } from '@pickleball/core/common/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { activateLanguage, deviceLanguage } from '@/lib/i18n';
import { showError } from '@/lib/toast';
import { PREFERENCES, type Preferences } from '@/services/preferenceStorage';
import type { RootState, Wiring } from '@/store';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: PREFERENCES.fallback,
  reducers: {
    preferencesLoaded: (_state, action: PayloadAction<Preferences>) => action.payload,
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesLoaded, preferencesChanged } = preferencesSlice.actions;

export function selectLanguage({ preferences }: RootState): Language {
  return preferences.language ?? deviceLanguage();
}

export function applyLanguage(state: RootState): Promise<void> {
  return activateLanguage(selectLanguage(state)).catch(() => showError(t('common.languageNotLoaded')));
}

export function followPreferences({ listen, getState, services }: Wiring): void {
  listen({
    actionCreator: preferencesChanged,
    effect: ({ payload }) =>
      services.values
        .update(PREFERENCES, (stored) => ({ ...stored, ...payload }))
        .catch(() => showError(t('common.settingNotSaved'))),
  });
  listen({
    predicate: (_action, state, previous) => state.preferences.language !== previous.preferences.language,
    effect: () => applyLanguage(getState()),
  });
}
