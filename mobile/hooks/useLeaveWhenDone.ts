import { useEffect, useState } from 'react';
import type { Address } from '@/app/routes';
import { goBack } from '@/lib/navigation';

/** Goes back one render after a form is done, by when its `DiscardGuard` has let go. */
export function useLeaveWhenDone(fallback: Address): [isDone: boolean, finish: () => void] {
  const [isDone, setDone] = useState(false);
  useEffect(() => {
    if (isDone) goBack(fallback);
  }, [isDone, fallback]);
  return [isDone, () => setDone(true)];
}
