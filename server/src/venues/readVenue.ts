import { eq, sql, type SQL } from 'drizzle-orm';
import type { Venue } from '@pickleball/core/venues/schema';
import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import { mergedVenues, venueColumns, venues } from './tables';

/** The id of the venue that this one was merged into, or else its own. */
export function keptIdOf(id: string): SQL {
  return sql`coalesce((select ${mergedVenues.venueId} from ${mergedVenues} where ${eq(mergedVenues.id, id)}), ${id}::uuid)`;
}

/** A merged venue's id gives the venue that was kept. `hold` delays a merge or removal until the transaction ends. */
export async function readVenue(db: Database, id: string, { hold = false } = {}): Promise<Venue> {
  const query = db
    .select(venueColumns)
    .from(venues)
    .where(eq(venues.id, keptIdOf(id)));
  const [venue] = await (hold ? query.for('key share') : query);
  if (!venue) throw notFound('venue');
  return venue;
}
