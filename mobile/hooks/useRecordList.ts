import type { RecordBase } from '@pickleball/core/records/recordKind';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { Listing } from '@/services/recordStorage';
import type { Records } from '@/slices/createRecords';
import { useAppDispatch, useAppSelector } from './useStore';

export interface RecordList<Summary> extends Listing<Summary> {
  status: 'loading' | 'failed' | 'ready';
  hasUnsaved: boolean;
  retry(): void;
}

/** Summaries of the stored matches or sessions, newest first. A covered screen does no work until it shows again. */
export function useRecordList<Value extends RecordBase, Summary extends RecordBase>(
  records: Records<Value, Summary>,
): RecordList<Summary> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const owner = useAppSelector((state) => state.owner);
  const { listing, opened, unsavedIds } = useAppSelector(records.select, (a, b) => a === b || !isFocused);

  useEffect(() => {
    if (!listing) void dispatch(records.list());
  }, [dispatch, records, listing, owner]);

  return useMemo(() => {
    const stored = listing === null || listing === 'failed' ? { summaries: [], damagedIds: [] } : listing;
    const entries = Object.entries(opened);
    return {
      status: listing === null ? 'loading' : listing === 'failed' ? 'failed' : 'ready',
      summaries: [
        ...stored.summaries.filter(({ id }) => !opened[id]),
        ...entries.flatMap(([, entry]) =>
          entry.status === 'ready' ? [records.kind.summarize(entry.record)] : [],
        ),
      ].sort((a, b) => b.createdAt - a.createdAt),
      damagedIds: [
        ...stored.damagedIds.filter((id) => !opened[id]),
        ...entries.flatMap(([id, entry]) => (entry.status === 'damaged' ? [id] : [])),
      ],
      hasUnsaved: unsavedIds.length > 0,
      retry: () => void dispatch(records.list()),
    };
  }, [dispatch, records, listing, opened, unsavedIds]);
}
