import { eq } from 'drizzle-orm';
import type { Venue } from '@pickleball/core/venues/schema';
import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import { venueColumns, venues } from './tables';

export async function readVenue(db: Database, id: string): Promise<Venue> {
  const [venue] = await db.select(venueColumns).from(venues).where(eq(venues.id, id));
  if (!venue) throw notFound('venue');
  return venue;
}
