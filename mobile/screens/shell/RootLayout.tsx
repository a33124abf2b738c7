import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import { startBackgroundWork, startUp } from '@/services/startUp';
import { createStore } from '@/store';

const store = createStore();
void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    void startUp(store).finally(() => {
      setReady(true);
      void SplashScreen.hideAsync();
    });
  }, []);
  useEffect(() => {
    if (isReady) setTimeout(() => startBackgroundWork(store));
  }, [isReady]);
  if (!isReady) return null;
  return (
    <AppProviders store={store}>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
