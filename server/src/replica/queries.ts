import { and, asc, eq, gt, lt, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { openVersion, recordOf } from '@pickleball/core/replica/formats';
import type { Match } from '@pickleball/core/scoring/match';
import { packMatch, type StoredMatch } from '@pickleball/core/scoring/schema';
import { SYNC_LIMITS, type SyncRequest, type Version } from '@pickleball/core/replica/schema';
import type { Database } from '../db/database';
import { syncedRecords, type SyncedRecord } from './tables';

type VersionRow = Pick<SyncedRecord, 'kind' | 'id' | 'updatedAt' | 'content'>;

export function versionOf({ kind, id, updatedAt, content }: VersionRow): Version {
  return { kind, id, updatedAt, content: content === null ? null : JSON.parse(content) };
}

/** The member's match as last synced, or undefined if it never was, has been deleted or cannot be read. */
export async function readStoredMatch(
  db: Database,
  ownerId: string,
  matchId: string,
): Promise<StoredMatch | undefined> {
  const [row] = await db
    .select()
    .from(syncedRecords)
    .where(
      and(eq(syncedRecords.ownerId, ownerId), eq(syncedRecords.id, matchId), eq(syncedRecords.kind, 'match')),
    );
  const match = row && (recordOf(openVersion(versionOf(row))) as Match | undefined);
  return match && packMatch(match);
}

type Batch = Promise<(VersionRow & { sequence: number })[]>;
type Ordered = Record<'updatedAt' | 'sequence', AnyColumn>;

function readBatch(
  db: Database,
  ownerId: string,
  where: SQL | undefined,
  orderOf: (row: Ordered) => SQL,
): Batch {
  const { kind, id, updatedAt, content, sequence, bytes } = syncedRecords;
  const order = orderOf(syncedRecords);
  const bytesBefore = sql<number>`sum(${bytes}) over (order by ${order}) - ${bytes}`.as('bytes_before');
  const next = db
    .select({ kind, id, updatedAt, content, sequence, bytesBefore })
    .from(syncedRecords)
    .where(and(eq(syncedRecords.ownerId, ownerId), where))
    .orderBy(order)
    .limit(SYNC_LIMITS.recordsPerBatch)
    .as('next');
  return db.select().from(next).where(lt(next.bytesBefore, SYNC_LIMITS.bytesPerBatch)).orderBy(orderOf(next));
}

/** The next batch of an account's changes, in the order of its sequence. */
export function readChanges(db: Database, ownerId: string, cursor: number): Batch {
  return readBatch(db, ownerId, gt(syncedRecords.sequence, cursor), ({ sequence }) => asc(sequence));
}

/** The records that come before a mark, newest first. One that changes meanwhile is also among the changes. */
export function readHistory(db: Database, ownerId: string, mark: NonNullable<SyncRequest['history']>): Batch {
  const { updatedAt, sequence } = syncedRecords;
  const isOlder = mark === 'newest' ? undefined : sql`(${updatedAt}, ${sequence}) < (${mark[0]}, ${mark[1]})`;
  return readBatch(db, ownerId, isOlder, (row) => sql`${row.updatedAt} desc, ${row.sequence} desc`);
}
