import { isNotNull, not, sql } from 'drizzle-orm';
import { boolean, index, json, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { MatchResult, Snapshot } from '@pickleball/core/replays/snapshot';
import { bytea, instant } from '../db/columns';
import { userReference } from '../account/tables';

export const replays = pgTable(
  'replays',
  {
    slug: text().primaryKey(),
    ownerId: userReference(),
    matchId: uuid().notNull(),
    /** Knows the match under any other id. See `fingerprintOf`. */
    fingerprint: text().notNull().default(''),
    title: text().notNull(),
    /** By a moderator. */
    hidden: boolean().notNull().default(false),
    result: json().$type<MatchResult>().notNull(),
    /** Null once the owner has taken down a hidden replay, whose row stays so that the hiding does. */
    snapshot: json().$type<Snapshot>(),
    publishedAt: instant().notNull().defaultNow(),
  },
  (table) => [
    unique().on(table.ownerId, table.matchId),
    index()
      .on(table.publishedAt, table.slug)
      .where(sql`${not(table.hidden)} and ${isNotNull(table.snapshot)}`),
  ],
);

/** All that is kept of a hidden replay once its match is deleted, so that uploading it again cannot undo the hiding. */
export const hiddenMatches = pgTable(
  'hidden_matches',
  { ownerId: userReference(), fingerprint: text().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.fingerprint] })],
);

export const likes = pgTable(
  'likes',
  {
    slug: text()
      .notNull()
      .references(() => replays.slug, { onDelete: 'cascade' }),
    userId: userReference(),
  },
  (table) => [primaryKey({ columns: [table.slug, table.userId] }), index().on(table.userId)],
);

/** Each replay's link preview as last drawn. */
export const replayImages = pgTable('replay_images', {
  slug: text()
    .primaryKey()
    .references(() => replays.slug, { onDelete: 'cascade' }),
  /** A digest of what it shows. */
  version: text().notNull(),
  png: bytea().notNull(),
});
