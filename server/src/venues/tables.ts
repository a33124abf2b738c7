import { not, sql, type NotNull } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import type { ReviewFields, VenueRequestStatus } from '@pickleball/core/venues/schema';
import { instant } from '../db/columns';
import { userReference } from '../account/tables';

/** Change rows only through `changeVenues.ts`, which keeps the search keys and `venueCells` in step. */
export const venues = pgTable(
  'venues',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull(),
    indoor: boolean().notNull(),
    courtsCount: integer(),
    fingerprint: text().notNull().unique(),
    searchText: text().notNull(),
    searchKeys: text().array().notNull(),
  },
  (table) => [
    index('venues_spot_index').using('gist', sql`point(${table.lng}, ${table.lat})`),
    index().using('gin', table.searchKeys),
  ],
);

/** Names at spots that a moderator has edited, merged or removed. An import passes over rows that bear one. */
export const settledVenues = pgTable('settled_venues', { fingerprint: text().primaryKey() });

/** Selects a `Venue`. */
export const venueColumns = {
  id: venues.id,
  name: venues.name,
  lat: venues.lat,
  lng: venues.lng,
  address: venues.address,
  indoor: venues.indoor,
  courtsCount: venues.courtsCount,
};

function venueReference(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => venues.id, { onDelete: 'cascade' });
}

/** Where links to a merged venue lead. */
export const mergedVenues = pgTable(
  'merged_venues',
  { id: uuid().primaryKey(), venueId: venueReference() },
  (table) => [index().on(table.venueId)],
);

/** The pins of the zoomed-out map, kept ready so that drawing it reads no more rows than it shows. */
export const venueCells = pgTable(
  'venue_cells',
  {
    zoom: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    count: integer().notNull(),
    south: doublePrecision().notNull(),
    north: doublePrecision().notNull(),
    west: doublePrecision().notNull(),
    east: doublePrecision().notNull(),
    /** Set while the cell holds one venue. */
    venueId: uuid(),
  },
  (table) => [primaryKey({ columns: [table.zoom, table.x, table.y] })],
);

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey().defaultRandom(),
    venueId: venueReference(),
    userId: userReference(),
    rating: integer().$type<ReviewFields['rating']>().notNull(),
    text: text().notNull(),
    photoKeys: text().array().notNull(),
    hidden: boolean().notNull().default(false),
    /** Emptied by its author while hidden. The row stays so that the hiding does. */
    deleted: boolean().notNull().default(false),
    /** Its author also reviewed a twin of this venue. It is still shown, but the other one is rated and edited. */
    superseded: boolean().notNull().default(false),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex().on(table.venueId, table.userId).where(not(table.superseded)),
    index().on(table.userId),
    index().on(table.venueId, table.createdAt, table.id),
  ],
);

export const favorites = pgTable(
  'favorites',
  { userId: userReference(), venueId: venueReference() },
  (table) => [primaryKey({ columns: [table.userId, table.venueId] })],
);

export const venueRequests = pgTable(
  'venue_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull().default(''),
    indoor: boolean().notNull().default(false),
    note: text().notNull(),
    status: text().$type<VenueRequestStatus>().notNull().default('pending'),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId), index().on(table.status, table.createdAt)],
);
