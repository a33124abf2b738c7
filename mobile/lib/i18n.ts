import './pluralRules';
import { pickLanguage, type Language } from '@pickleball/core/common/language';
import dayjs from 'dayjs';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import * as english from '@/locales/en';
import type { LanguagePack } from '@/locales/types';
import { deviceLocales } from './deviceLocales';
import { loadLanguageFonts } from './fonts';

const PACKS: Record<Language, () => Promise<LanguagePack>> = {
  en: async () => english,
  ja: () => import('@/locales/ja'),
  'zh-Hans': () => import('@/locales/zh-Hans'),
  'zh-Hant': () => import('@/locales/zh-Hant'),
  ko: () => import('@/locales/ko'),
  th: () => import('@/locales/th'),
  id: () => import('@/locales/id'),
};

dayjs.extend(localizedFormat);
void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english.catalogue } },
  initAsync: false,
  // Strings are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

let latestRequest: Language;

export function deviceLanguage(): Language {
  return pickLanguage(deviceLocales());
}

/** The likeliest language, before the stored choice has been read. A failure shows when it is activated. */
export function prefetchDeviceLanguage(): void {
  PACKS[deviceLanguage()]().catch(() => undefined);
}

export function currentLanguage(): Language {
  return i18next.language as Language;
}

/** Loads a language's strings, dates and fonts, then switches to it. */
export async function activateLanguage(language: Language): Promise<void> {
  latestRequest = language;
  // A browser draws in the system font and swaps in ours when it arrives, which a phone cannot do.
  const [pack] = await Promise.all([PACKS[language](), Platform.OS !== 'web' && loadLanguageFonts(language)]);
  if (latestRequest !== language) return;
  i18next.addResourceBundle(language, 'translation', pack.catalogue);
  dayjs.locale(pack.dateLocale);
  await i18next.changeLanguage(language);
}
