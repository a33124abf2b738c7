import { randomUUID } from 'node:crypto';
import { and, eq, inArray, sql } from 'drizzle-orm';
import {
  referenceKey,
  SYNC_LIMITS,
  type Receipt,
  type Refusal,
  type SyncRequest,
  type Upload,
} from '@pickleball/core/replica/schema';
import { checkUpload, resolveUpload, type ServerRecord } from '@pickleball/core/replica/resolveUpload';
import { contentBytes } from '@pickleball/core/replica/formats';
import type { Database } from '../db/database';
import { removeReplaysOfMatches } from '../replays/queries';
import { versionOf } from './queries';
import { syncedRecords, type SyncAccount, type SyncedRecord } from './tables';

export interface Stored extends Pick<SyncAccount, 'latest' | 'bytes'> {
  receipts: Receipt[];
  madeCopies: boolean;
}

function refuse({ kind, id, updatedAt, base }: Upload, refusal: Refusal): Receipt {
  return { kind, id, updatedAt, base, refusal };
}

function costOf({ content }: ServerRecord): number {
  return SYNC_LIMITS.bytesPerRow + contentBytes(content);
}

/** Settles each upload by itself, so that a refused one holds up no other. The account must be locked. */
export async function storeUploads(
  tx: Database,
  { ownerId, latest, bytes }: SyncAccount,
  { deviceId, uploads }: SyncRequest,
): Promise<Stored> {
  const before = await readRows(tx, ownerId, uploads);
  const rows: SyncedRecord[] = [];
  const toRow = (record: ServerRecord, sequence: number): SyncedRecord => ({
    ...record,
    ownerId,
    sequence,
    content: record.content && JSON.stringify(record.content),
    bytes: costOf(record),
  });
  const now = Date.now();
  let madeCopies = false;

  const receipts = uploads.map((upload): Receipt => {
    const checked = checkUpload(upload);
    if (typeof checked === 'string') return refuse(upload, checked);
    const row = before.get(referenceKey(upload));
    const stored = row && {
      ...versionOf(row),
      kind: row.kind,
      authorId: row.authorId,
      lastUploads: row.lastUploads,
    };
    const { record, isTaken, copy } = resolveUpload(stored, checked, deviceId, now);
    const { kind, id, updatedAt, content } = record;

    if (record !== stored) {
      let next = latest;
      const written = [toRow(record, row?.updatedAt === updatedAt ? row.sequence : ++next)];
      if (copy) {
        const fields = { kind, id: randomUUID(), updatedAt: now, authorId: null, lastUploads: [] };
        written.push(toRow({ ...fields, content: copy }, ++next));
      }
      const growth = written.reduce((sum, added) => sum + added.bytes, 0) - (row?.bytes ?? 0);
      if (growth > 0 && bytes + growth > SYNC_LIMITS.bytesPerAccount) return refuse(upload, 'accountFull');
      rows.push(...written);
      bytes += growth;
      latest = next;
      madeCopies ||= written.length > 1;
    }
    const current = isTaken && updatedAt === upload.updatedAt ? undefined : { kind, id, updatedAt, content };
    return { kind, id, updatedAt: upload.updatedAt, base: isTaken ? updatedAt : upload.base, current };
  });

  await writeRows(tx, rows);
  const deletedIds = rows.filter(({ kind, content }) => kind === 'match' && !content).map(({ id }) => id);
  if (deletedIds.length > 0) await removeReplaysOfMatches(tx, ownerId, deletedIds);
  return { receipts, latest, bytes, madeCopies };
}

async function readRows(
  tx: Database,
  ownerId: string,
  uploads: Upload[],
): Promise<Map<string, SyncedRecord>> {
  if (uploads.length === 0) return new Map();
  const ids = uploads.map(({ id }) => id);
  const rows = await tx
    .select()
    .from(syncedRecords)
    .where(and(eq(syncedRecords.ownerId, ownerId), inArray(syncedRecords.id, ids)));
  return new Map(rows.map((row) => [referenceKey(row), row]));
}

async function writeRows(tx: Database, rows: SyncedRecord[]): Promise<void> {
  if (rows.length === 0) return;
  await tx
    .insert(syncedRecords)
    .values(rows)
    .onConflictDoUpdate({
      target: [syncedRecords.ownerId, syncedRecords.id, syncedRecords.kind],
      set: {
        sequence: sql`excluded.sequence`,
        updatedAt: sql`excluded.updated_at`,
        content: sql`excluded.content`,
        bytes: sql`excluded.bytes`,
        authorId: sql`excluded.author_id`,
        lastUploads: sql`excluded.last_uploads`,
      },
    });
}
