import type { Language } from '@pickleball/core/common/language';
import { useEffect, useState } from 'react';
import { areFontsLoaded, loadLanguageFonts } from '@/lib/fonts';

/** Loads the fonts of a language other than the app's, and says when they can be used. */
export function useLanguageFont(language: Language): boolean {
  const [loaded, setLoaded] = useState(() => areFontsLoaded(language));
  useEffect(() => {
    void loadLanguageFonts(language).then(() => setLoaded(true));
  }, [language]);
  return loaded;
}
