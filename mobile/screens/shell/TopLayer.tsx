import type { ReactNode } from 'react';

/** Draws its children above open sheets. On a phone, coming last in the tree does that. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return children;
}
