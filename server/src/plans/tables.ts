import { gt } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { Attendance } from '@pickleball/core/plans/schema';
import { instant } from '../db/columns';
import { userReference, users } from '../account/tables';
import { venues } from '../venues/tables';

export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    title: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    venueId: uuid().references(() => venues.id, { onDelete: 'set null' }),
    placeText: text().notNull(),
    note: text().notNull(),
    cancelled: boolean().notNull().default(false),
    revision: integer().notNull().default(0),
    movedRevision: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.venueId),
    check('plans_order', gt(table.endsAt, table.startsAt)),
  ],
);

/** One row for everyone who can see a plan, its owner included. */
export const planInvites = pgTable(
  'plan_invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    userId: userReference(),
    status: text().$type<Attendance>().notNull().default('invited'),
    changedSinceAnswer: boolean().notNull().default(false),
    answerRevision: integer().notNull().default(0),
  },
  (table) => [unique().on(table.planId, table.userId), index().on(table.userId)],
);
