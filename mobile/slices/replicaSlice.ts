import { UNKNOWN_STATUS, type SyncStatus } from '@pickleball/core/replica/engine';
import { recordOf } from '@pickleball/core/replica/formats';
import type { RecordBase, RecordKind } from '@pickleball/core/replica/recordKind';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { t } from 'i18next';
import { showError } from '@/lib/toast';
import type { AppThunk } from '@/store';
import { ownerChanged } from './ownerSlice';

/** A new status whenever a record's state may have changed. Cards then ask for their own. */
export const replicaSlice = createSlice({
  name: 'replica',
  initialState: UNKNOWN_STATUS,
  reducers: { syncProgressed: (_status, action: PayloadAction<SyncStatus>) => action.payload },
  extraReducers: (builder) => builder.addCase(ownerChanged, () => UNKNOWN_STATUS),
});

export const { syncProgressed } = replicaSlice.actions;
export const { selectSlice: selectReplica } = replicaSlice;

/** The repository's matches or sessions, for screens to dispatch. The records themselves are not in Redux. */
export interface Records<Value extends RecordBase, Summary extends RecordBase> {
  kind: RecordKind<Value, Summary>;
  /** A record that has been read. */
  held(id: string): AppThunk<Value | undefined>;
  read(id: string): AppThunk<Promise<void>>;
  /** Returns the new record's id. */
  create(fields: Omit<Value, 'id' | 'createdAt' | 'updatedAt'>): AppThunk<string>;
  /** Changes a record that has been read. Returning the same object changes nothing. */
  update(id: string, change: (record: Value) => Value): AppThunk;
  remove(id: string): AppThunk<Promise<void>>;
}

export function createRecords<Value extends RecordBase, Summary extends RecordBase>(
  kind: RecordKind<Value, Summary>,
): Records<Value, Summary> {
  return {
    kind,
    held:
      (id) =>
      (_dispatch, _getState, { records }) =>
        recordOf(records.peek(kind, id)),
    read:
      (id) =>
      (_dispatch, _getState, { records }) =>
        records.open(kind.name, id),
    create:
      (fields) =>
      (_dispatch, _getState, { records }) =>
        records.create(kind, { ...fields, createdAt: Date.now() } as Value),
    update:
      (id, change) =>
      (_dispatch, _getState, { records }) =>
        records.update(kind, id, change),
    remove:
      (id) =>
      (_dispatch, _getState, { records }) =>
        records.remove(kind.name, id).catch(() => showError(t('common.notDeleted'))),
  };
}
