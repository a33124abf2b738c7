import { lt } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { userReference, users } from '../account/tables';

/** One row a pair, with the lower id first. */
export const partnerships = pgTable(
  'partnerships',
  { userA: userReference(), userB: userReference(), createdAt: instant().notNull().defaultNow() },
  (table) => [
    primaryKey({ columns: [table.userA, table.userB] }),
    index().on(table.userB),
    check('partnerships_order', lt(table.userA, table.userB)),
  ],
);

export const invites = pgTable(
  'invites',
  {
    tokenHash: text().primaryKey(),
    fromUser: userReference(),
    expiresAt: instant().notNull(),
    /** Outlives `usedBy`, so that deleting that account does not reopen the invite. */
    usedAt: instant(),
    usedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.fromUser), index().on(table.usedBy)],
);
