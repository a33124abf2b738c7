import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { userReference } from '../users/tables';

export const blocks = pgTable(
  'blocks',
  { blockerId: userReference(), blockedId: userReference(), createdAt: instant().notNull().defaultNow() },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);
