import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { ReportReason, Target } from '@pickleball/core/moderation/schema';
import { instant } from '../db/columns';
import { replays } from '../replays/tables';
import { userReference } from '../account/tables';
import { reviews } from '../venues/tables';

export const blocks = pgTable(
  'blocks',
  { blockerId: userReference(), blockedId: userReference(), createdAt: instant().notNull().defaultNow() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);

/** The reports that wait for a moderator. One that has been dealt with is deleted. */
export const reports = pgTable(
  'reports',
  {
    kind: text().$type<Target['kind']>().notNull(),
    targetId: text().notNull(),
    reporterId: userReference(),
    reason: text().$type<ReportReason>().notNull(),
    createdAt: instant().notNull().defaultNow(),
    // These three make a report go when what it names is deleted.
    authorId: userReference(),
    reviewId: uuid().references(() => reviews.id, { onDelete: 'cascade' }),
    replaySlug: text().references(() => replays.slug, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.targetId, table.reporterId] }),
    ...[table.reporterId, table.authorId, table.reviewId, table.replaySlug].map((column) =>
      index().on(column),
    ),
  ],
);
