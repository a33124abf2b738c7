import type { Language } from '@pickleball/core/common/language';
import type { Theme } from '@/constants/theme';

export function describeToHost(theme: Theme, language: Language): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = theme.dark ? 'dark' : 'light';
  // Browsers otherwise wrap Korean in the middle of a word.
  document.body.style.wordBreak = language === 'ko' ? 'keep-all' : 'normal';
  document.body.style.background = theme.page;
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', theme.surface);
}

/** Only a reload fetches again a screen whose code failed to arrive. */
export function restartApp(): void {
  location.reload();
}

export function fullScreenToggle(): (() => void) | undefined {
  if (!document.fullscreenEnabled) return undefined;
  return () =>
    void (document.fullscreenElement
      ? document.exitFullscreen()
      : document.documentElement.requestFullscreen());
}

/** Browsers offer service workers only over HTTPS or on localhost, and some refuse them in a private window. */
export async function cacheWholeApp(): Promise<boolean> {
  return Boolean(await navigator.serviceWorker?.register('/sw.js').catch(() => undefined));
}
