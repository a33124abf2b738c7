import type { Language } from '@pickleball/core/common/language';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Theme } from '@/constants/theme';

/** Tells the window around the app about its look and language. */
export function describeToHost(theme: Theme, _language: Language): void {
  void setBackgroundColorAsync(theme.page);
}

export function restartApp(renderAgain: () => void): void {
  renderAgain();
}

/** Enters or leaves full screen, where a browser offers it. */
export function fullScreenToggle(): (() => void) | undefined {
  return undefined;
}

/** Has the whole app stored for use with no connection, and says whether it could. A phone app already is. */
export async function cacheWholeApp(): Promise<boolean> {
  return true;
}
