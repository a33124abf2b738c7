import Ionicons from '@expo/vector-icons/Ionicons';
import type { Language } from '@pickleball/core/common/language';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { loadLanguageFonts } from '@/lib/fonts';
import { cacheWholeApp } from '@/lib/hostWindow';
// The one screen in the web entry.
import '@/screens/scoring/ScoreTab';
import { DeletedAccountQuestion } from '@/screens/account/DeletedAccountQuestion';
import { AppProviders } from '@/screens/shell/AppProviders';
import type { WiredApp } from '@/store';
import { Navigator } from './Navigator';
import type { Route } from './route';
import { STACK, TABS } from './routes';

const NEEDED_NEXT = [STACK.newMatch, STACK.match];
const NEEDED_OFFLINE = [STACK.history, TABS.sessions, STACK.newSession, STACK.session];

const loadAll = (routes: Route[]): Promise<unknown> =>
  Promise.allSettled(routes.map((route) => route.load()));

export function App({ store, startUp, startBackgroundWork }: WiredApp): ReactElement | null {
  const [stage, setStage] = useState<'starting' | 'ready' | 'drawn' | 'canScore'>('starting');
  const language = useTranslation().i18n.language as Language;

  useEffect(() => {
    // Each icon on the first screen would otherwise load the font by itself, and be drawn twice.
    Ionicons.loadFont().catch(() => undefined);
    void Promise.all([startUp(), TABS.score.load()]).finally(() => setStage('ready'));
  }, [startUp]);

  useEffect(() => {
    if (stage !== 'drawn') return;
    void hideAsync();
    const afterFirstScreen = setTimeout(async () => {
      startBackgroundWork();
      await loadAll(NEEDED_NEXT);
      setStage('canScore');
      // Sessions work with no connection, also where a browser will not store the app.
      if (!(await cacheWholeApp())) await loadAll(NEEDED_OFFLINE);
    });
    return () => clearTimeout(afterFirstScreen);
  }, [stage, startBackgroundWork]);

  // A language's fonts weigh nearly as much as the web entry, so a browser fetches the scoreboard first.
  useEffect(() => {
    if (stage === 'canScore') void loadLanguageFonts(language);
  }, [stage, language]);

  if (stage === 'starting') return null;
  return (
    <AppProviders store={store}>
      <Navigator onReady={() => setStage((reached) => (reached === 'ready' ? 'drawn' : reached))} />
      <DeletedAccountQuestion />
    </AppProviders>
  );
}
