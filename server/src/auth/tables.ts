import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { Provider } from '@pickleball/core/schemas/account';
import { instant } from '../db/columns';
import { userReference } from '../users/tables';

export const identities = pgTable(
  'identities',
  { provider: text().$type<Provider>().notNull(), subject: text().notNull(), userId: userReference() },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const authTokens = pgTable(
  'auth_tokens',
  { hash: text().primaryKey(), userId: userReference(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);
