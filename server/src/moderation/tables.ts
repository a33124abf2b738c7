import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { NewReport, Reportable } from '@pickleball/core/moderation/schema';
import { instant } from '../db/columns';
import { replays } from '../replays/tables';
import { userReference, users } from '../account/tables';
import { reviews, venues } from '../venues/tables';

export const blocks = pgTable(
  'blocks',
  { blockerId: userReference(), blockedId: userReference(), createdAt: instant().notNull().defaultNow() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);

/** The reports that wait for a moderator. One that has been dealt with is deleted. */
export const reports = pgTable(
  'reports',
  {
    kind: text().$type<Reportable['kind']>().notNull(),
    targetId: text().notNull(),
    reporterId: userReference(),
    reason: text().$type<NewReport['reason']>().notNull(),
    note: text().notNull().default(''),
    createdAt: instant().notNull().defaultNow(),
    /** Null for a venue. */
    authorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    // A report outlives a deleted review or replay, unlisted, and comes back if that is posted again.
    reviewId: uuid().references(() => reviews.id, { onDelete: 'set null' }),
    replaySlug: text().references(() => replays.slug, { onDelete: 'set null' }),
    /** The venue that is reported or reviewed. */
    venueId: uuid().references(() => venues.id, { onDelete: 'cascade' }),
    /** Of the replay's match. */
    fingerprint: text(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.targetId, table.reporterId] }),
    ...[table.reporterId, table.authorId, table.reviewId, table.replaySlug, table.venueId].map((column) =>
      index().on(column),
    ),
  ],
);
