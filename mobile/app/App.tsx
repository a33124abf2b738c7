import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from '@/screens/shell/AppProviders';
import { startBackgroundWork, startUp } from '@/services/startUp';
import type { AppStore } from '@/store';
import { loadFirstScreens } from './firstScreens';
import { Navigator } from './Navigator';

export function App({ store }: { store: AppStore }): ReactElement | null {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    void Promise.all([startUp(store), loadFirstScreens()]).finally(() => {
      setReady(true);
      void hideAsync();
    });
  }, [store]);
  if (!isReady) return null;
  return (
    <AppProviders store={store}>
      <Navigator onReady={() => setTimeout(() => startBackgroundWork(store))} />
    </AppProviders>
  );
}
