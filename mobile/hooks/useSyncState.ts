import { GUEST } from '@pickleball/core/replica/device';
import type { KindName, RecordBase } from '@pickleball/core/replica/recordKind';
import type { SyncState, SyncStatus } from '@pickleball/core/replica/engine';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectReplica } from '@/slices/replicaSlice';
import { useAppSelector, useAppStore, useServices } from './useStore';

/** Whether a record is only on this device, waiting, synced or refused. Undefined while that is looked up. */
export function useSyncState(kind: KindName, { id, updatedAt }: RecordBase): SyncState | 'local' | undefined {
  const { sync } = useServices();
  const store = useAppStore();
  const owner = useAppSelector((root) => root.owner);
  const [found, setFound] = useState<{ updatedAt: number; state: SyncState }>();

  // Nothing here redraws a card whose state stays the same, so leaving a long list costs no more than a short one.
  useFocusEffect(
    useCallback(() => {
      let answered: SyncStatus | undefined;
      async function lookUp(): Promise<void> {
        const status = selectReplica(store.getState());
        if (status === answered) return;
        answered = status;
        const state = await sync.stateOf({ kind, id }, updatedAt).catch(() => undefined);
        if (state && answered === status)
          setFound((last) => (shallowEqual(last, { updatedAt, state }) ? last : { updatedAt, state }));
      }
      void lookUp();
      const unsubscribe = store.subscribe(lookUp);
      return () => {
        answered = undefined;
        unsubscribe();
      };
    }, [store, sync, kind, id, updatedAt]),
  );

  if (owner === GUEST) return 'local';
  return found?.updatedAt === updatedAt ? found.state : undefined;
}
