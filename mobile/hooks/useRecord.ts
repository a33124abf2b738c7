import type { Opened } from '@pickleball/core/replica/device';
import type { RecordBase } from '@pickleball/core/replica/recordKind';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { Records } from '@/slices/createRecords';
import type { AppStore } from '@/store';
import { useAppDispatch, useAppSelector, useAppStore } from './useStore';

/** Decides when a change to the record is drawn. Returns a function that stops it. */
export type Follow = (store: AppStore, id: string, redraw: () => void) => () => void;

const atOnce: Follow = (store, _id, redraw) => store.subscribe(redraw);

/** A stored match or session, or undefined while it loads. */
export function useRecord<Value extends RecordBase, Summary extends RecordBase>(
  records: Records<Value, Summary>,
  id: string,
  follow: Follow = atOnce,
): Opened<Value> | undefined {
  const dispatch = useAppDispatch();
  const owner = useAppSelector((state) => state.owner);
  const store = useAppStore();
  const opened = useSyncExternalStore(
    useCallback((redraw: () => void) => follow(store, id, redraw), [follow, store, id]),
    () => records.select(store.getState()).opened[id],
  );
  useEffect(() => {
    if (!opened) void dispatch(records.read(id));
  }, [dispatch, records, id, opened, owner]);
  return opened;
}
