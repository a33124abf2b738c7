import type { Language } from '@pickleball/core/common/language';
import { FontDisplay, isLoaded, loadAsync } from 'expo-font';
import { Platform } from 'react-native';

export const NUMERAL_FONT = 'BebasNeue';

/** Cut to the app's own strings at build time. The system font draws English, Indonesian and users' text. */
const SUBSETS: Partial<Record<Language, { regular: number; bold: number }>> = {
  ja: {
    regular: require('@/assets/generated/ja-regular.ttf'),
    bold: require('@/assets/generated/ja-bold.ttf'),
  },
  'zh-Hans': {
    regular: require('@/assets/generated/zh-Hans-regular.ttf'),
    bold: require('@/assets/generated/zh-Hans-bold.ttf'),
  },
  'zh-Hant': {
    regular: require('@/assets/generated/zh-Hant-regular.ttf'),
    bold: require('@/assets/generated/zh-Hant-bold.ttf'),
  },
  ko: {
    regular: require('@/assets/generated/ko-regular.ttf'),
    bold: require('@/assets/generated/ko-bold.ttf'),
  },
  th: {
    regular: require('@/assets/generated/th-regular.ttf'),
    bold: require('@/assets/generated/th-bold.ttf'),
  },
};

const familyName = (language: Language, bold: boolean): string =>
  `Noto-${language}-${bold ? 'bold' : 'regular'}`;

/** The bundled family for a language, or undefined where the system font serves. */
export function fontFamily(language: Language, bold: boolean): string | undefined {
  if (!SUBSETS[language]) return undefined;
  // Phones fall back to the system font by themselves.
  return familyName(language, bold) + (Platform.OS === 'web' ? ', system-ui, sans-serif' : '');
}

export function areFontsLoaded(language: Language): boolean {
  return !SUBSETS[language] || isLoaded(familyName(language, true));
}

/** Never fails: text is still readable in the system font. */
export async function loadLanguageFonts(language: Language): Promise<void> {
  const files = SUBSETS[language];
  if (files)
    await loadAsync({
      [familyName(language, false)]: { uri: files.regular, display: FontDisplay.SWAP },
      [familyName(language, true)]: { uri: files.bold, display: FontDisplay.SWAP },
    }).catch(() => undefined);
}

export function loadNumeralFont(): Promise<void> {
  return loadAsync({
    [NUMERAL_FONT]: require('@expo-google-fonts/bebas-neue/400Regular/BebasNeue_400Regular.ttf'),
  });
}
