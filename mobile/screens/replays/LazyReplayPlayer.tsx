import { lazy, Suspense, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ReplayPlayerProps } from './ReplayPlayer';

const ReplayPlayer = lazy(() => import('./ReplayPlayer'));

export function LazyReplayPlayer(props: ReplayPlayerProps): ReactElement {
  const loading = (
    <Screen {...props.header}>
      <Skeleton />
    </Screen>
  );
  return (
    <Suspense fallback={loading}>
      <ReplayPlayer {...props} />
    </Suspense>
  );
}
