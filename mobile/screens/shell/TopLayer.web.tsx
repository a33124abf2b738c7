import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Sheets and dialogs open outside the app's root element, where no z-index inside it reaches. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(children, document.body);
}
