import { recordOf } from '@pickleball/core/replica/formats';
import type { KindName, Opened, RecordBase } from '@pickleball/core/replica/recordKind';
import { lruMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import type { Records } from '@/slices/replicaSlice';
import { useServices } from './useStore';

/** Follows what `read` finds in the repository, and redraws only when that is another value. */
function useRepository<Found>(
  read: () => Found,
  isEqual: (a: Found, b: Found) => boolean = Object.is,
): Found {
  const last = useRef<{ found: Found }>(undefined);
  return useSyncExternalStore(useServices().records.subscribe, () => {
    const found = read();
    if (!last.current || !isEqual(last.current.found, found)) last.current = { found };
    return last.current.found;
  });
}

function useOpening<Value extends RecordBase, Summary extends RecordBase>(
  { kind }: Records<Value, Summary>,
  ids: readonly string[],
): void {
  const { records } = useServices();
  const unopened = useRepository(() => ids.filter((id) => !records.peek(kind, id)), shallowEqual);
  useEffect(() => unopened.forEach((id) => void records.open(kind.name, id)), [records, kind, unopened]);
}

/** Opens a record as `useRecord` does, but redraws only when `select` gives another value. */
export function useRecordSelector<Value extends RecordBase, Summary extends RecordBase, Selected>(
  of: Records<Value, Summary>,
  id: string,
  select: (opened: Opened<Value> | undefined) => Selected,
  isEqual?: (a: Selected, b: Selected) => boolean,
): Selected {
  const { records } = useServices();
  useOpening(of, [id]);
  // Selected once for each version, so that `select` may build an object.
  const selectOnce = useMemo(() => lruMemoize(select), [select]);
  return useRepository(() => selectOnce(records.peek(of.kind, id)), isEqual);
}

/** A stored match or session, or undefined while it loads. */
export function useRecord<Value extends RecordBase, Summary extends RecordBase>(
  of: Records<Value, Summary>,
  id: string,
): Opened<Value> | undefined {
  return useRecordSelector(of, id, (opened) => opened);
}

/** The summaries of those of `ids` that the device has, once all have loaded. */
export function useRecordSummaries<Value extends RecordBase, Summary extends RecordBase>(
  of: Records<Value, Summary>,
  ids: readonly string[],
): { summaries: Summary[]; isLoaded: boolean } {
  const { records } = useServices();
  useOpening(of, ids);
  const isLoaded = useRepository(() => ids.every((id) => records.peek(of.kind, id)));
  const found = useRepository(
    () => ids.map((id) => records.peek(of.kind, id)),
    (shown, next) => next.includes(undefined) || shallowEqual(shown, next),
  );
  const summaries = useMemo(
    () => found.flatMap((opened) => recordOf(opened) ?? []).map(of.kind.summarize),
    [found, of],
  );
  return { summaries, isLoaded };
}

/** Whether storage refused the record's last change, or with no id any record's. */
export function useIsUnsaved({ kind }: { kind: { name: KindName } }, id?: string): boolean {
  const { records } = useServices();
  return useRepository(() => records.isUnsaved(kind.name, id));
}
