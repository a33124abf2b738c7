import type { Opened } from '@pickleball/core/records/device';
import type { RecordBase } from '@pickleball/core/records/recordKind';
import { useEffect } from 'react';
import type { Records } from '@/slices/createRecords';
import { useAppDispatch, useAppSelector } from './useStore';

/** A stored match or session, or undefined while it loads. */
export function useRecord<Value extends RecordBase, Summary extends RecordBase>(
  records: Records<Value, Summary>,
  id: string,
): Opened<Value> | undefined {
  const dispatch = useAppDispatch();
  const owner = useAppSelector((state) => state.owner);
  const opened = useAppSelector((state) => records.select(state).opened[id]);
  useEffect(() => {
    if (!opened) void dispatch(records.read(id));
  }, [dispatch, records, id, opened, owner]);
  return opened;
}
