import type { ReactElement, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { HostingGate } from '@/screens/relay/HostingGate';
import type { AppStore } from '@/store';
import { AppTheme } from './AppTheme';
import { CrashBoundary } from './CrashBoundary';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

export function AppProviders({ store, children }: { store: AppStore; children: ReactNode }): ReactElement {
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppTheme>
          <CrashBoundary>
            <SheetHost>
              {children}
              <HostingGate />
            </SheetHost>
          </CrashBoundary>
          <ToastHost />
        </AppTheme>
      </SafeAreaProvider>
    </Provider>
  );
}
