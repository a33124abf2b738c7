import type { Language } from '@pickleball/core/common/language';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { loadLanguageFonts } from '@/lib/fonts';
import { cacheWholeApp } from '@/lib/hostWindow';
// The one screen in the web entry.
import '@/screens/scoring/ScoreTab';
import { AppProviders } from '@/screens/shell/AppProviders';
import type { WiredApp } from '@/store';
import { Navigator } from './Navigator';
import { STACK, TABS } from './routes';

const NEEDED_NEXT = [STACK.newMatch, STACK.match];
const NEEDED_OFFLINE = [STACK.history, TABS.sessions, STACK.newSession, STACK.session];

/** Scoring and sessions work with no connection, also where a browser will not store the app. */
async function loadAhead(): Promise<void> {
  await Promise.allSettled(NEEDED_NEXT.map((route) => route.load()));
  if (!(await cacheWholeApp())) await Promise.allSettled(NEEDED_OFFLINE.map((route) => route.load()));
}

export function App({ store, startUp, startBackgroundWork }: WiredApp): ReactElement | null {
  const [isReady, setReady] = useState(false);
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    void Promise.all([startUp(), TABS.score.load()]).finally(() => setReady(true));
  }, [startUp]);
  useEffect(() => {
    if (!isDrawn) return;
    void hideAsync();
    const afterFirstScreen = setTimeout(() => {
      startBackgroundWork();
      void loadAhead();
    });
    return () => clearTimeout(afterFirstScreen);
  }, [isDrawn, startBackgroundWork]);
  // A language's fonts weigh nearly as much as the web entry, so a browser fetches them after it.
  const language = useTranslation().i18n.language as Language;
  useEffect(() => {
    if (isDrawn) void loadLanguageFonts(language);
  }, [isDrawn, language]);
  if (!isReady) return null;
  return (
    <AppProviders store={store}>
      <Navigator onReady={() => setDrawn(true)} />
    </AppProviders>
  );
}
