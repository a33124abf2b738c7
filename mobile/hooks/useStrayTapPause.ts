import { useEffect, useState } from 'react';

const PAUSE_MS = 700;

/** True for a moment after `since`, which is when the second half of a double tap would land. */
export function useStrayTapPause(since: number | undefined): boolean {
  const [endedFor, setEndedFor] = useState(() =>
    Math.abs(Date.now() - (since ?? 0)) < PAUSE_MS ? undefined : since,
  );
  useEffect(() => {
    const timer = setTimeout(() => setEndedFor(since), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [since]);
  return endedFor !== since;
}
