import { GUEST } from '@pickleball/core/replica/device';
import type { KindName, RecordBase } from '@pickleball/core/replica/recordKind';
import type { SyncState } from '@pickleball/core/replica/engine';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { selectSync } from '@/slices/replicaSlice';
import { useAppSelector, useServices } from './useStore';

/** Whether a record is only on this device, waiting, synced or refused. Undefined while that is looked up. */
export function useSyncState(kind: KindName, { id, updatedAt }: RecordBase): SyncState | 'local' | undefined {
  const { sync } = useServices();
  const isFocused = useIsFocused();
  const owner = useAppSelector((root) => root.owner);
  const status = useAppSelector((root) => (isFocused ? selectSync(root) : null));
  const [found, setFound] = useState<{ updatedAt: number; state: SyncState }>();

  useEffect(() => {
    let isWanted = true;
    sync.stateOf({ kind, id }, updatedAt).then(
      (state) => isWanted && state && setFound({ updatedAt, state }),
      () => undefined,
    );
    return () => {
      isWanted = false;
    };
  }, [sync, kind, id, updatedAt, owner, status]);

  if (owner === GUEST) return 'local';
  return found?.updatedAt === updatedAt ? found.state : undefined;
}
