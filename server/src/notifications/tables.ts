import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { NewsFacts, NewsKind } from '@pickleball/core/notifications/news';
import { userReference, users } from '../account/tables';
import { instant } from '../db/columns';

/** What members have yet to see: the latest word on each subject. */
export const news = pgTable(
  'news',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    fromId: uuid().references(() => users.id, { onDelete: 'set null' }),
    subjectId: uuid().notNull(),
    kind: text().$type<NewsKind>().notNull(),
    facts: jsonb().$type<NewsFacts[NewsKind]>().notNull(),
    announced: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (table) => [unique().on(table.subjectId, table.userId), index().on(table.userId), index().on(table.fromId)],
);
