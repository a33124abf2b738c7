import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { Provider } from '@pickleball/core/account/schema';
import { instant } from '../../db/columns';
import { userReference, users } from '../tables';

export const identities = pgTable(
  'identities',
  { provider: text().$type<Provider>().notNull(), subject: text().notNull(), userId: userReference() },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** A row outlives its account, nameless, so that the member's other devices can be told of the deletion. */
export const authTokens = pgTable(
  'auth_tokens',
  {
    hash: text().primaryKey(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** A row outlives its account, nameless, until Apple has confirmed the revocation. */
export const appleGrants = pgTable(
  'apple_grants',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: text().notNull(),
    refreshToken: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.clientId)],
);
