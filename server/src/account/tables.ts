import { sql, type NotNull } from 'drizzle-orm';
import { boolean, pgTable, text, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import type { Language } from '@pickleball/core/common/language';
import { instant } from '../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  displayName: text().notNull(),
  avatarKey: text(),
  avatarUrl: text().generatedAlwaysAs(sql`'/media/' || avatar_key`),
  locale: text().$type<Language>().notNull(),
  isModerator: boolean().notNull().default(false),
  /** By a moderator. */
  postingStopped: boolean().notNull().default(false),
  createdAt: instant().notNull().defaultNow(),
});
export type Member = typeof users.$inferSelect;

/** A column whose row is deleted with the account. Index it, or each deletion scans the table. */
export function userReference(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
