import { randomUUID } from 'node:crypto';
import { onlyRow, type Database } from '../../db/database';
import { reviews, venueRequests } from '../../venues/tables';
import { addTestVenue } from '../../venues/testing/venues';

/** A review of a new venue, put straight into the database. */
export async function seedReview(db: Database, userId: string, hidden = false) {
  const venue = await addTestVenue(db);
  const row = { userId, venueId: venue.id, rating: 1 as const, text: randomUUID(), photoKeys: [], hidden };
  return onlyRow(await db.insert(reviews).values(row).returning());
}

export async function seedVenueRequest(db: Database, userId: string) {
  const row = { userId, name: `Hall ${randomUUID()}`, lat: 35, lng: 139, note: 'Open on Sundays' };
  return onlyRow(await db.insert(venueRequests).values(row).returning());
}
