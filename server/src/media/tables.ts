import { isNull } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../db/columns';
import { userReference } from '../account/tables';

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    uploaderId: userReference(),
    /** What shows the photo, or null until it is attached. */
    holder: text(),
    hidden: boolean().notNull().default(false),
    jpeg: bytea().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.uploaderId, table.holder),
    index().on(table.createdAt).where(isNull(table.holder)),
  ],
);
