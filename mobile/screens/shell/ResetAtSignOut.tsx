import { GUEST } from '@pickleball/core/replica/device';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useAppSelector } from '@/hooks/useStore';

/**
 * Mounts its children afresh when a member leaves, since a mounted screen keeps its typed text and each query's
 * last answer. A guest who signs in keeps the screen as it is.
 */
export function ResetAtSignOut({ children }: { children: ReactNode }): ReactElement {
  const owner = useAppSelector((state) => state.owner);
  const [shown, setShown] = useState({ owner, departures: 0 });
  if (shown.owner !== owner)
    setShown({ owner, departures: shown.departures + (shown.owner === GUEST ? 0 : 1) });
  return <Fragment key={shown.departures}>{children}</Fragment>;
}
