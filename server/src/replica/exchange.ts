import { eq } from 'drizzle-orm';
import { FORMAT } from '@pickleball/core/replica/formats';
import {
  referenceKey,
  SYNC_LIMITS,
  type SyncRequest,
  type SyncResponse,
} from '@pickleball/core/replica/schema';
import type { Database } from '../db/database';
import { lockAccount, readAccount } from './accounts';
import { readChanges, readHistory, versionOf } from './queries';
import { storeUploads } from './storeUploads';
import { syncAccounts, type SyncAccount } from './tables';

function lastToldTo({ devices }: SyncAccount, deviceId: string): number {
  return devices.find(([id]) => id === deviceId)?.[1] ?? 0;
}

function emptyAnswer({ identity, latest }: SyncAccount): SyncResponse {
  return {
    serverTime: Date.now(),
    format: FORMAT,
    identity,
    isRewound: false,
    receipts: [],
    changes: [],
    cursor: latest,
    latest,
  };
}

/** Stores a device's uploads and answers with the next changes that it lacks. */
export async function exchange(db: Database, ownerId: string, request: SyncRequest): Promise<SyncResponse> {
  const { deviceId, cursor, seen, history, uploads } = request;

  // Most requests are polls that find nothing, and those take no lock.
  const polled = uploads.length === 0 && !Array.isArray(history) && (await readAccount(db, ownerId));
  if (polled && [cursor, seen, lastToldTo(polled, deviceId)].every((number) => number === polled.latest))
    return emptyAnswer(polled);

  // On a nearly full disk the database refuses writes, but fetching must go on.
  const options = uploads.length === 0 ? ({ accessMode: 'read write' } as const) : undefined;
  return db.transaction(async (tx) => {
    const account = await lockAccount(tx, ownerId);
    if (seen > lastToldTo(account, deviceId) || cursor > account.latest)
      return { ...emptyAnswer(account), isRewound: true, cursor: 0 };

    const { receipts, latest, bytes, madeCopies } = await storeUploads(tx, account, request);
    const others = account.devices.filter(([id]) => id !== deviceId);
    await tx
      .update(syncAccounts)
      .set({
        latest,
        bytes,
        devices: [[deviceId, latest], ...others.slice(0, SYNC_LIMITS.devicesPerAccount - 1)],
      })
      .where(eq(syncAccounts.ownerId, ownerId));

    const hasNews = cursor < account.latest || madeCopies;
    const rows = hasNews && history !== 'newest' ? await readChanges(tx, ownerId, cursor) : [];
    const older = history && (hasNews || history !== 'newest') ? await readHistory(tx, ownerId, history) : [];
    const oldest = older.at(-1);
    const changes = new Map([...rows, ...older].map((row) => [referenceKey(row), row]));
    for (const receipt of receipts) if (!receipt.refusal) changes.delete(referenceKey(receipt));
    return {
      ...emptyAnswer({ ...account, latest }),
      receipts,
      changes: [...changes.values()].map(versionOf),
      cursor: rows.at(-1)?.sequence ?? latest,
      history: oldest && [oldest.updatedAt, oldest.sequence],
    };
  }, options);
}
