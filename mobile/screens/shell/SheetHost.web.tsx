import type { ReactNode } from 'react';

/** On the web, sheets are dialogs and gestures need no root. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
