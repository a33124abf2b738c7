import type { Listing } from '@pickleball/core/replica/listing';
import type { RecordBase } from '@pickleball/core/replica/recordKind';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Records } from '@/slices/replicaSlice';
import { useIsUnsaved } from './useRecord';
import { useAppSelector, useServices } from './useStore';

const PAGE_SIZE = 100;
const NOTHING: Listing<never> = { summaries: [], hasMore: false, unreadable: { damaged: 0, newer: 0 } };

export interface RecordList<Summary> extends Listing<Summary> {
  status: 'loading' | 'failed' | 'ready';
  hasUnsaved: boolean;
  showMore(): void;
  retry(): void;
}

/** Summaries of the newest matches or sessions. A covered screen does no work until it shows again. */
export function useRecordList<Value extends RecordBase, Summary extends RecordBase>(
  { kind }: Records<Value, Summary>,
  firstCount = PAGE_SIZE,
): RecordList<Summary> {
  const { records } = useServices();
  const owner = useAppSelector((state) => state.owner);
  const [wanted, setWanted] = useState({ count: firstCount });
  const [read, setRead] = useState<{ owner: string; listing: Listing<Summary> | undefined }>();

  useFocusEffect(
    useCallback(() => {
      let isWanted = true;
      let changes = 0;
      // One read at a time, and one more for all that changed during it.
      async function follow(): Promise<void> {
        if (changes++ > 0) return;
        while (isWanted && changes > 0) {
          const covered = changes;
          const listing = await records.list(kind, wanted.count).catch(() => undefined);
          if (isWanted && records.owner() === owner) setRead({ owner, listing });
          changes -= covered;
        }
      }
      void follow();
      const unsubscribe = records.subscribe(({ type }) => type !== 'opened' && void follow());
      return () => {
        isWanted = false;
        unsubscribe();
      };
    }, [records, kind, wanted, owner]),
  );

  const current = read?.owner === owner ? read : undefined;
  const listing = current?.listing ?? NOTHING;
  return {
    ...listing,
    status: !current ? 'loading' : current.listing ? 'ready' : 'failed',
    hasUnsaved: useIsUnsaved({ kind }),
    // Doubled, since each read starts from the top.
    showMore: () =>
      listing.hasMore && setWanted({ count: 2 * Math.max(firstCount, listing.summaries.length) }),
    retry: () => setWanted({ ...wanted }),
  };
}
