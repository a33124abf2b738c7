import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Venue } from '@pickleball/core/venues/schema';
import { cellOf } from '@pickleball/core/venues/pins';
import type { Database } from '../db/database';
import { createVenues } from './createVenue';
import { venueCells, venues } from './tables';

/** Each batch is its own transaction, so a running server keeps answering. */
const ROWS_PER_BATCH = 500;
/** Its cells are about 40 km wide. */
const TOWN_ZOOM = 8;

/** Neighbours share their stored pins, so a batch of them writes each pin once. */
function byTown(candidates: Omit<Venue, 'id'>[]): Omit<Venue, 'id'>[] {
  return candidates
    .map((venue) => ({ venue, ...cellOf(venue, TOWN_ZOOM) }))
    .sort((a, b) => a.x - b.x || a.y - b.y)
    .map(({ venue }) => venue);
}

/** Resolves to how many were not there yet. */
export async function importVenues(db: Database, candidates: Omit<Venue, 'id'>[]): Promise<number> {
  const sorted = byTown(candidates);
  let added = 0;
  for (let start = 0; start < sorted.length; start += ROWS_PER_BATCH) {
    await letRequestsRun();
    added += (await createVenues(db, sorted.slice(start, start + ROWS_PER_BATCH))).length;
  }
  // The embedded database has no autovacuum to merge the search index and renew the statistics.
  await db.execute(sql`vacuum analyze ${venues}, ${venueCells}`);
  return added;
}
