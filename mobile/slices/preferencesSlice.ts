import type { Language } from '@pickleball/core/common/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { deviceLanguage } from '@/lib/i18n';
import { showError } from '@/lib/toast';
import { DEFAULT_PREFERENCES, writePreferences, type Preferences } from '@/services/preferenceStorage';
import type { RootState } from '@/store';
import { listen } from './listeners';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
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

let lastWrite = Promise.resolve();

listen({
  actionCreator: preferencesChanged,
  effect: ({ payload }) => {
    lastWrite = lastWrite
      .then(() => writePreferences(payload))
      .catch(() => showError(t('common.settingNotSaved')));
  },
});
