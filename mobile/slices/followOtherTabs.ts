import type { RecordBase } from '@pickleball/core/replica/recordKind';
import { recordStore } from '@pickleball/core/replica/recordStore';
import { onStorageChange } from '@/lib/storageChanges';
import type { AppThunk, Wiring } from '@/store';
import type { Records } from './createRecords';

/** Another tab's first sync writes a whole history, which lists take in a few steps. */
const GATHER_MS = 50;

/** Follows other tabs, so the next tap here builds on their rallies. */
export function followOtherTabs<Value extends RecordBase, Summary extends RecordBase>(
  records: Records<Value, Summary>,
  { dispatch, services: { device } }: Wiring,
): void {
  const gathered = new Set<string>();

  const catchUp =
    (changedKey: string | null): AppThunk =>
    (dispatch, getState) => {
      const { opened, refreshed } = records.select(getState());
      if (changedKey === null) {
        for (const id of Object.keys(opened)) void dispatch(records.read(id));
        void dispatch(records.refresh(Object.keys(refreshed)));
        void dispatch(records.list());
        return;
      }
      const store = recordStore(device, records.kind, getState().owner);
      const id = changedKey.slice(changedKey.lastIndexOf('/') + 1);
      if (changedKey === store.recordKey(id) && opened[id]) void dispatch(records.read(id));
      if (changedKey !== store.recordKey(id) && changedKey !== store.summaryKey(id)) return;
      if (gathered.size === 0)
        setTimeout(() => {
          void dispatch(records.refresh([...gathered]));
          gathered.clear();
        }, GATHER_MS);
      gathered.add(id);
    };

  onStorageChange((key) => dispatch(catchUp(key)));
}
