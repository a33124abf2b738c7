import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AppStore } from '@/store';
import { AppTheme } from './AppTheme';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

export function AppProviders({ store, children }: { store: AppStore; children: ReactNode }): ReactElement {
  return (
    <Provider store={store}>
      <AppTheme>
        <SheetHost>{children}</SheetHost>
        <ToastHost />
      </AppTheme>
    </Provider>
  );
}
