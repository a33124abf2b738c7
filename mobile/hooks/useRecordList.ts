import type { RecordBase } from '@pickleball/core/replica/recordKind';
import type { Listing } from '@pickleball/core/replica/recordStore';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { Records } from '@/slices/createRecords';
import type { Extent } from '@/slices/recordsState';
import { useAppDispatch, useAppSelector } from './useStore';

export interface RecordList<Summary> extends Listing<Summary> {
  status: 'loading' | 'failed' | 'ready';
  hasUnsaved: boolean;
  retry(): void;
}

/** Whatever has been listed so far, newest first. A covered screen does no work until it shows again. */
export function useListedRecords<Value extends RecordBase, Summary extends RecordBase>(
  records: Records<Value, Summary>,
): { list: RecordList<Summary>; extent: Extent; listedOwner: string } {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { owner, extent, listing, refreshed, opened, unsavedIds } = useAppSelector(
    records.select,
    (a, b) => a === b || (!isFocused && a.owner === b.owner),
  );

  const list = useMemo((): RecordList<Summary> => {
    const stored = listing === 'failed' ? { summaries: [], damagedIds: [] } : listing;
    const isCurrent = (id: string): boolean => !opened[id] && !(id in refreshed);
    const entries = Object.entries(opened);
    return {
      status: extent === 'none' ? 'loading' : listing === 'failed' ? 'failed' : 'ready',
      summaries: [
        ...stored.summaries.filter(({ id }) => isCurrent(id)),
        ...Object.values(refreshed).flatMap((summary) => (summary && !opened[summary.id] ? [summary] : [])),
        ...entries.flatMap(([, entry]) =>
          entry.status === 'ready' ? [records.kind.summarize(entry.record)] : [],
        ),
      ].sort((a, b) => b.createdAt - a.createdAt || Number(!b.copyOf) - Number(!a.copyOf)),
      damagedIds: [
        ...stored.damagedIds.filter(isCurrent),
        ...entries.flatMap(([id, entry]) => (entry.status === 'damaged' ? [id] : [])),
      ],
      hasUnsaved: unsavedIds.length > 0,
      retry: () => void dispatch(records.list()),
    };
  }, [dispatch, records, extent, listing, refreshed, opened, unsavedIds]);

  return { list, extent, listedOwner: owner };
}

/** Summaries of all the stored matches or sessions, newest first. */
export function useRecordList<Value extends RecordBase, Summary extends RecordBase>(
  records: Records<Value, Summary>,
): RecordList<Summary> {
  const dispatch = useAppDispatch();
  const { list, extent, listedOwner } = useListedRecords(records);
  const isComplete = extent === 'all';

  useEffect(() => {
    if (!isComplete) void dispatch(records.list());
  }, [dispatch, records, isComplete, listedOwner]);

  return useMemo(() => (isComplete ? list : { ...list, status: 'loading' }), [isComplete, list]);
}
