import { and, asc, eq, gt, lt, sql } from 'drizzle-orm';
import { storedMatchSchema, upgradeMatchFrom1, type StoredMatch } from '@pickleball/core/scoring/schema';
import { SYNC_LIMITS, type Version } from '@pickleball/core/replica/schema';
import type { Database } from '../db/database';
import { syncedRecords, type SyncedRecord } from './tables';

type VersionRow = Pick<SyncedRecord, 'kind' | 'id' | 'updatedAt' | 'content'>;

export function versionOf({ kind, id, updatedAt, content }: VersionRow): Version {
  return { kind, id, updatedAt, content: content === null ? null : JSON.parse(content) };
}

/** The member's match as last synced, or undefined if it never was or has been deleted. */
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
  if (!row?.content) return undefined;
  const { id, updatedAt, content } = versionOf(row);
  return storedMatchSchema.parse(upgradeMatchFrom1({ ...content, id, updatedAt }));
}

/** The next batch of an account's changes, in the order of its sequence. */
export function readChanges(
  db: Database,
  ownerId: string,
  cursor: number,
): Promise<(VersionRow & { sequence: number })[]> {
  const { kind, id, updatedAt, content, sequence, bytes } = syncedRecords;
  const bytesBefore = sql<number>`sum(${bytes}) over (order by ${sequence}) - ${bytes}`.as('bytes_before');
  const next = db
    .select({ kind, id, updatedAt, content, sequence, bytesBefore })
    .from(syncedRecords)
    .where(and(eq(syncedRecords.ownerId, ownerId), gt(sequence, cursor)))
    .orderBy(asc(sequence))
    .limit(SYNC_LIMITS.recordsPerBatch)
    .as('next');
  return db
    .select()
    .from(next)
    .where(lt(next.bytesBefore, SYNC_LIMITS.bytesPerBatch))
    .orderBy(asc(next.sequence));
}
