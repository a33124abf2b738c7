import type { Language } from '@pickleball/core/common/language';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { onUserGesture } from './userGesture';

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
  // Not awaited: every platform takes the two in order, and Safari must hear the second while the tap lasts.
  Speech.stop().catch(() => undefined);
  Speech.speak(text, {
    // Android takes a bare language code.
    language: Platform.OS === 'android' ? voice.slice(0, 2) : voice,
    // In a session of its own the voice lowers an iPhone's music. In the app's it would stop it.
    useApplicationAudioSession: false,
  });
}

/**
 * Safari stays silent until it has spoken once inside a tap, which a clock or a remote never does. So the next tap
 * speaks nothing. Returns a function that stops waiting for it.
 */
export function unlockSpeech(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const stopWaiting = onUserGesture(() => {
    stopWaiting();
    Speech.speak('');
  });
  return stopWaiting;
}
