import type { RecordBase } from '@pickleball/core/replica/recordKind';
import { recordStore } from '@pickleball/core/replica/recordStore';
import { onStorageChange } from '@/lib/storageChanges';
import { device } from '@/services/recordStorage';
import type { AppThunk } from '@/store';
import type { Records } from './createRecords';
import { listen } from './listeners';

/** Another tab's first sync writes a whole history, which lists take in a few steps. */
const GATHER_MS = 50;

/** Follows other tabs from the store's first action on, so the next tap here builds on their rallies. */
export function followOtherTabs<Value extends RecordBase, Summary extends RecordBase>(
  records: Records<Value, Summary>,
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

  listen({
    predicate: () => true,
    effect: (_action, { dispatch, unsubscribe }) => {
      unsubscribe();
      onStorageChange((key) => dispatch(catchUp(key)));
    },
  });
}
