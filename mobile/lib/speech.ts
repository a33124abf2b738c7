import type { Language } from '@pickleball/core/common/language';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const VOICES: Record<Language, string> = {
  ja: 'ja-JP',
  en: 'en-US',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
  ko: 'ko-KR',
  th: 'th-TH',
  id: 'id-ID',
};

/** Cuts off the previous call, since utterances otherwise queue up behind quick taps. */
export function speak(text: string, language: Language): void {
  const voice = VOICES[language];
  // Android takes a bare language code.
  void Speech.stop()
    .then(() => Speech.speak(text, { language: Platform.OS === 'android' ? voice.slice(0, 2) : voice }))
    .catch(() => undefined);
}
