import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { comparable } from '@pickleball/core/common/text';
import { venueFieldsSchema, type Venue, type VenueFields } from '@pickleball/core/venues/schema';
import { searchEntryOf } from '@pickleball/core/venues/search';
import { onlyRow, type Database } from '../db/database';
import { jsonRows } from '../db/jsonRows';
import { addToCells } from './pins';
import { venueCells, venueColumns, venues } from './tables';

/** The same name at the same spot, to about 11 metres, is the same venue. */
function fingerprintOf({ name, lat, lng }: Pick<Venue, 'name' | 'lat' | 'lng'>): string {
  return `${Math.round(lat * 1e4)} ${Math.round(lng * 1e4)} ${comparable(name)}`;
}

/** Resolves to those that were not there yet. */
export function createVenues(db: Database, candidates: Omit<Venue, 'id'>[]): Promise<Venue[]> {
  const identified = candidates.map((venue) => ({ ...venue, id: randomUUID() }));
  const rows = identified.map(({ courtsCount, ...venue }) => {
    const { text, keys } = searchEntryOf(venue);
    return {
      ...venue,
      courts_count: courtsCount,
      fingerprint: fingerprintOf(venue),
      search_text: text,
      search_keys: keys,
    };
  });
  return db.transaction(async (tx) => {
    // Two writers would otherwise lock the cells they share in different orders.
    await tx.execute(sql`lock table ${venueCells} in exclusive mode`);
    const inserted = await tx
      .insert(venues)
      .select(jsonRows(venues, rows))
      .onConflictDoNothing()
      .returning({ id: venues.id });
    const ids = new Set(inserted.map(({ id }) => id));
    const created = identified.filter(({ id }) => ids.has(id));
    await addToCells(tx, created);
    return created;
  });
}

/** Resolves to the venue already there, if there is one. `db` may be a transaction. */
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
