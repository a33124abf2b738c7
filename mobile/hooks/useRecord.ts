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

/** Opens a record as `useRecord` does, but redraws only when `select` gives another value. */
export function useRecordSelector<Value extends RecordBase, Summary extends RecordBase, Selected>(
  records: Records<Value, Summary>,
  id: string,
  select: (opened: Opened<Value> | undefined) => Selected,
  isEqual?: (a: Selected, b: Selected) => boolean,
): Selected {
  const dispatch = useAppDispatch();
  const owner = useAppSelector((state) => state.owner);
  const isRead = useAppSelector((state) => id in records.select(state).opened);
  useEffect(() => {
    if (!isRead) void dispatch(records.read(id));
  }, [dispatch, records, id, isRead, owner]);
  return useAppSelector((state) => select(records.select(state).opened[id]), isEqual);
}
