import { eraseOwner } from '@pickleball/core/replica/device';
import type { KindName } from '@pickleball/core/replica/recordKind';
import { eraseOrphanedRecorders } from '@/services/recordingStorage';
import { stopSync } from '@/services/replica/activeSync';
import type { AppThunk } from '@/store';
import { matches } from './scoringSlice';
import { preferencesChanged } from './preferencesSlice';
import { sessions } from './sessionsSlice';

/** Uploads a record without waiting. True once the server holds it as this device shows it. */
export function syncRecordNow(kind: KindName, id: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { activeSync }) => {
    const sync = activeSync.current;
    if (!sync) return false;
    const records = kind === 'match' ? matches : sessions;
    if (!records.selectRecord(getState(), id)) await dispatch(records.read(id));
    sync.engine.noteChange({ kind, id });
    if (!(await sync.schedule.now())) return false;
    const record = records.selectRecord(getState(), id);
    return record !== undefined && (await sync.engine.stateOf({ kind, id }, record.updatedAt)) === 'synced';
  };
}

/** Erases a deleted account from the device. Whatever is stored for a member is under their id, or named here. */
export function forgetOwner(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { activeSync, device, values }) => {
    if (activeSync.current?.owner === userId) stopSync(activeSync);
    if (getState().preferences.languageUnsavedFor === userId)
      dispatch(preferencesChanged({ languageUnsavedFor: null }));
    await eraseOwner(device, userId);
    const keys = await device.storage.getAllKeys();
    await eraseOrphanedRecorders(values, (id) => keys.some((key) => key.endsWith(`/match/${id}`)));
  };
}
