import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { KindName } from '@pickleball/core/replica/recordKind';
import type { LastUpload } from '@pickleball/core/replica/resolveUpload';
import { userReference } from '../account/tables';

/** Locked by every upload, so an account's sequence numbers commit in order and a pull skips none. */
export const syncAccounts = pgTable('sync_accounts', {
  ownerId: userReference().primaryKey(),
  identity: text().notNull(),
  latest: bigint({ mode: 'number' }).notNull().default(0),
  bytes: bigint({ mode: 'number' }).notNull().default(0),
  /** The `latest` that each device was last told, most recent first. A restored backup remembers less. */
  devices: jsonb().$type<[deviceId: string, latest: number][]>().notNull().default([]),
});
export type SyncAccount = typeof syncAccounts.$inferSelect;

/** Matches and sessions, with a tombstone for each that was deleted. */
export const syncedRecords = pgTable(
  'synced_records',
  {
    ownerId: uuid()
      .notNull()
      .references(() => syncAccounts.ownerId, { onDelete: 'cascade' }),
    kind: text().$type<KindName>().notNull(),
    id: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    updatedAt: bigint({ mode: 'number' }).notNull(),
    /** JSON as text, since jsonb reorders keys and refuses some characters. Null for a tombstone. */
    content: text(),
    /** What the row counts against its account's limit. */
    bytes: integer().notNull(),
    authorId: uuid(),
    lastUploads: jsonb().$type<LastUpload[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id, table.kind] }),
    uniqueIndex().on(table.ownerId, table.sequence),
    index().on(table.ownerId, table.updatedAt, table.sequence),
  ],
);
export type SyncedRecord = typeof syncedRecords.$inferSelect;

/**
 * A hash of each user id that has ever synced, and nothing else. It outlives the account, which tells
 * an account that was deleted from one that a replaced database never knew.
 */
export const knownOwners = pgTable('known_owners', { hash: text().primaryKey() });
