import { bigserial, index, integer, pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { Device, Seat } from '@pickleball/core/assistant/schema';
import { bytea, instant } from '../db/columns';

/** One invitation each. A spent one stays until it is swept, so that its code reads as expired. */
export const assistSessions = pgTable(
  'assist_sessions',
  {
    code: text().primaryKey(),
    /** A hash of the recorder's key. */
    room: text().notNull(),
    matchId: uuid().notNull(),
    side: smallint().$type<Seat['side']>().notNull(),
    expiresAt: instant().notNull(),
    /** A hash of the assistant's key, for as long as it holds the seat. */
    assistant: text(),
    device: text().$type<Device>(),
    usedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.room), index().on(table.usedAt)],
);

/** Tries in the current minute, counted here so that more instances do not mean more guesses. */
export const assistTries = pgTable('assist_tries', {
  key: text().primaryKey(),
  count: integer().notNull(),
  since: instant().notNull(),
});

/** Where socket.io's PostgreSQL adapter puts a message too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytea(),
});
