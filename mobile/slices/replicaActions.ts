import { recordOf, KINDS } from '@pickleball/core/replica/formats';
import { eraseOwner, inheritRecords, isOnDevice } from '@pickleball/core/replica/owners';
import type { KindName } from '@pickleball/core/replica/recordKind';
import { eraseOrphanedRecorders } from '@/services/recordingStorage';
import type { AppThunk } from '@/store';
import { selectReplica, syncProgressed } from './replicaSlice';

/** Uploads a record without waiting. True once the server holds it as this device shows it. */
export function syncRecordNow(kind: KindName, id: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { records, sync }) => {
    if (!(await sync.now())) return false;
    await records.open(kind, id);
    const record = recordOf(records.peek(KINDS[kind], id));
    return record !== undefined && (await sync.stateOf({ kind, id }, record.updatedAt)) === 'synced';
  };
}

/** Erases a deleted account from the device. Whatever is stored for a member is under their id, or named here. */
export function forgetOwner(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { records, sync, values }) => {
    if (records.owner() === userId) sync.stop();
    await eraseOwner(records, userId);
    await eraseOrphanedRecorders(values, (id) => isOnDevice(records, { kind: 'match', id }));
    const status = selectReplica(getState());
    dispatch(
      syncProgressed({ ...status, deletedOwners: status.deletedOwners.filter((id) => id !== userId) }),
    );
  };
}

/** Gives a deleted account's records to whoever uses the device now, and forgets the rest. Rejects if they did not fit. */
export function keepRecordsOf(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records, sync }) => {
    if (!(await inheritRecords(records, { from: userId, to: records.owner() })))
      throw new Error('The records could not be moved');
    await dispatch(forgetOwner(userId));
    void sync.now();
  };
}
