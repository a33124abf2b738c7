import { useEffect, useSyncExternalStore } from 'react';
import type { StoredValue } from '@/services/storedValues';
import { useAppSelector, useServices } from './useStore';

/** Follows a stored value, which is its fallback until it has loaded. */
export function useStoredValue<Value>(stored: StoredValue<Value>): { value: Value; isLoaded: boolean } {
  const { values } = useServices();
  const owner = useAppSelector((state) => state.owner);
  const held = useSyncExternalStore(values.subscribe, () => values.peek(stored));
  const isLoaded = held !== undefined;
  useEffect(() => {
    if (!isLoaded) void values.read(stored);
  }, [values, stored, isLoaded, owner]);
  return { value: held ? held.value : stored.fallback, isLoaded };
}
