import { eq, sql } from 'drizzle-orm';
import { comparable } from '@pickleball/core/schemas/text';
import { venueFieldsSchema, type Venue, type VenueFields } from '@pickleball/core/schemas/venue';
import { searchEntryOf } from '@pickleball/core/venues/search';
import { onlyRow, type Database } from '../db/database';
import { addToCells } from './pins';
import { venueCells, venueColumns, venues } from './tables';

/** The same name at the same spot, to about 11 metres, is the same venue. */
function fingerprintOf({ name, lat, lng }: Omit<Venue, 'id'>): string {
  return `${Math.round(lat * 1e4)} ${Math.round(lng * 1e4)} ${comparable(name)}`;
}

/** Resolves to those that were not there yet. */
export function createVenues(db: Database, candidates: Omit<Venue, 'id'>[]): Promise<Venue[]> {
  const rows = candidates.map((venue) => {
    const { text, keys } = searchEntryOf(venue);
    return { ...venue, fingerprint: fingerprintOf(venue), searchText: text, searchKeys: keys };
  });
  return db.transaction(async (tx) => {
    // Two writers would otherwise lock the cells they share in different orders.
    await tx.execute(sql`lock table ${venueCells} in exclusive mode`);
    const created = await tx.insert(venues).values(rows).onConflictDoNothing().returning(venueColumns);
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
