import { randomUUID } from 'node:crypto';
import { eq, inArray, sql } from 'drizzle-orm';
import { fingerprintOf } from '@pickleball/core/venues/identity';
import { venueFieldsSchema, type Venue, type VenueFields } from '@pickleball/core/venues/schema';
import { searchEntryOf } from '@pickleball/core/venues/search';
import { onlyRow, type Database } from '../db/database';
import { jsonRows } from '../db/jsonRows';
import { addToCells, refreshCells } from './pins';
import { settledVenues, venueCells, venueColumns, venues } from './tables';

// In each of these, `db` may be a transaction.

function rowOf({ courtsCount, ...venue }: Venue): object {
  const { text, keys } = searchEntryOf(venue);
  return {
    ...venue,
    courts_count: courtsCount,
    fingerprint: fingerprintOf(venue),
    search_text: text,
    search_keys: keys,
  };
}

export function withCellsLocked<Result>(
  db: Database,
  change: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    // Two writers would otherwise lock the cells they share in different orders.
    await tx.execute(sql`lock table ${venueCells} in exclusive mode`);
    // The search index then merges its new keys often and briefly.
    await tx.execute(sql`set local gin_pending_list_limit = '64kB'`);
    return change(tx);
  });
}

/** Resolves to those that were not there yet. */
export function createVenues(db: Database, candidates: Omit<Venue, 'id'>[]): Promise<Venue[]> {
  const identified = candidates.map((venue) => ({ ...venue, id: randomUUID() }));
  return withCellsLocked(db, async (tx) => {
    const inserted = await tx
      .insert(venues)
      .select(jsonRows(venues, identified.map(rowOf)))
      .onConflictDoNothing()
      .returning({ id: venues.id });
    const ids = new Set(inserted.map(({ id }) => id));
    const created = identified.filter(({ id }) => ids.has(id));
    await addToCells(tx, created);
    return created;
  });
}

/** Resolves to the venue already there, if there is one. */
export async function createVenue(db: Database, fields: VenueFields): Promise<Venue> {
  const venue = venueFieldsSchema.parse(fields);
  await createVenues(db, [venue]);
  return onlyRow(
    await db
      .select(venueColumns)
      .from(venues)
      .where(eq(venues.fingerprint, fingerprintOf(venue))),
  );
}

/** Each keeps its id, and so its reviews, favorites and plans. */
export function updateVenues(db: Database, updated: Venue[]): Promise<void> {
  const byId = new Map(updated.map((venue) => [venue.id, venue]));
  return withCellsLocked(db, async (tx) => {
    const stored = await tx
      .select(venueColumns)
      .from(venues)
      .where(inArray(venues.id, [...byId.keys()]));
    const columns = sql`name, lat, lng, address, indoor, courts_count, fingerprint, search_text, search_keys`;
    await tx.execute(sql`
      update ${venues} set (${columns}) = (select ${columns} from (select updated.*) fields)
      from (${jsonRows(venues, updated.map(rowOf))}) updated where updated.id = ${venues.id}`);
    const moves = stored.flatMap((before) => {
      const after = byId.get(before.id)!;
      return after.lat === before.lat && after.lng === before.lng ? [] : [before, after];
    });
    await refreshCells(tx, moves);
  });
}

/** Its reviews and favorites go with it, so first move whatever is to be kept. */
export function deleteVenue(db: Database, id: string): Promise<void> {
  return withCellsLocked(db, async (tx) =>
    refreshCells(tx, await tx.delete(venues).where(eq(venues.id, id)).returning(venueColumns)),
  );
}

/** Records that a moderator has ruled on venues with these names and spots, so that an old list undoes nothing. */
export async function settleVenues(db: Database, settled: Venue[]): Promise<void> {
  await db
    .insert(settledVenues)
    .values(settled.map((venue) => ({ fingerprint: fingerprintOf(venue) })))
    .onConflictDoNothing();
}
