import { bigserial, index, integer, pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { Device, InvitedRole, Seat } from '@pickleball/core/relay/schema';
import { bytea, instant } from '../db/columns';

/** One invitation each. A spent one stays until it is swept, so that its code reads as expired. */
export const seats = pgTable(
  'assist_sessions',
  {
    code: text().primaryKey(),
    /** A hash of the recorder's key. */
    room: text().notNull(),
    role: text().$type<InvitedRole>().notNull().default('assistant'),
    /** Null for a remote or a display, which follow the recorder from match to match. */
    matchId: uuid(),
    side: smallint().$type<Seat['side']>().notNull(),
    expiresAt: instant().notNull(),
    /** A hash of the second phone's key, for as long as it holds the seat. */
    holder: text('assistant'),
    /** The secret in a display's link. */
    pass: text(),
    device: text().$type<Device>(),
    usedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.room), index().on(table.usedAt), index().on(table.pass)],
);

/** Tries in the current minute, counted here so that more instances do not mean more guesses. */
export const tries = pgTable('assist_tries', {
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
