import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from '@/screens/shell/AppProviders';
import type { WiredApp } from '@/store';
import { loadFirstScreens } from './firstScreens';
import { Navigator } from './Navigator';

export function App({ store, startUp, startBackgroundWork }: WiredApp): ReactElement | null {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    void Promise.all([startUp(), loadFirstScreens()]).finally(() => {
      setReady(true);
      void hideAsync();
    });
  }, [startUp]);
  if (!isReady) return null;
  return (
    <AppProviders store={store}>
      <Navigator onReady={() => setTimeout(startBackgroundWork)} />
    </AppProviders>
  );
}
