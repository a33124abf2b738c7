import { and, eq, ne, sql } from 'drizzle-orm';
import { fingerprintOf } from '@pickleball/core/venues/identity';
import type { Venue } from '@pickleball/core/venues/schema';
import type { Database } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import { plans } from '../plans/tables';
import { deleteVenue, settleVenues, updateVenues, withCellsLocked } from '../venues/changeVenues';
import { copyFavorites } from '../venues/favorites';
import { moveReviews, releasePhotos } from '../venues/reviews';
import { mergedVenues, reviews, venueColumns, venues } from '../venues/tables';
import { closeReports, mergeVenueReports } from './reports';

/** Follows no merge, so that a decision about a twin that has gone never falls on the venue that was kept. */
async function lockVenue(tx: Database, id: string): Promise<Venue> {
  const [venue] = await tx.select(venueColumns).from(venues).where(eq(venues.id, id)).for('update');
  if (!venue) throw notFound('venue');
  return venue;
}

/** The plans meet where they did before, so nobody is asked to answer again. */
async function replaceInPlans(
  tx: Database,
  venueId: string,
  place: { venueId: string | null; placeText: string },
): Promise<void> {
  await tx
    .update(plans)
    .set({ ...place, revision: sql`${plans.revision} + 1` })
    .where(eq(plans.venueId, venueId));
}

export function editVenue(db: Database, edited: Venue): Promise<void> {
  return withCellsLocked(db, async (tx) => {
    const before = await lockVenue(tx, edited.id);
    const isTwin = and(eq(venues.fingerprint, fingerprintOf(edited)), ne(venues.id, edited.id));
    if ((await tx.$count(venues, isTwin)) > 0)
      throw new ApiError(409, 'venue_exists', 'Another venue has this name and spot. Merge the two instead');
    await updateVenues(tx, [edited]);
    await settleVenues(tx, [before, edited]);
    await closeReports(tx, { kind: 'venue', id: edited.id }, 'wrong');
  });
}

export function mergeVenue(db: Database, twinId: string, keptId: string): Promise<void> {
  return withCellsLocked(db, async (tx) => {
    if (twinId === keptId) throw new ApiError(400, 'invalid_request', 'A venue cannot be merged into itself');
    const isRetry = and(eq(mergedVenues.id, twinId), eq(mergedVenues.venueId, keptId));
    if ((await tx.$count(mergedVenues, isRetry)) > 0) return;
    const twin = await lockVenue(tx, twinId);
    await lockVenue(tx, keptId);
    await moveReviews(tx, twinId, keptId);
    await mergeVenueReports(tx, twinId, keptId);
    await copyFavorites(tx, twinId, keptId);
    await replaceInPlans(tx, twinId, { venueId: keptId, placeText: '' });
    await tx.update(mergedVenues).set({ venueId: keptId }).where(eq(mergedVenues.venueId, twinId));
    await tx.insert(mergedVenues).values({ id: twinId, venueId: keptId });
    await settleVenues(tx, [twin]);
    await deleteVenue(tx, twinId);
  });
}

export function removeVenue(db: Database, id: string): Promise<void> {
  return withCellsLocked(db, async (tx) => {
    const venue = await lockVenue(tx, id);
    await releasePhotos(tx, eq(reviews.venueId, id));
    await replaceInPlans(tx, id, { venueId: null, placeText: venue.name });
    await settleVenues(tx, [venue]);
    await deleteVenue(tx, id);
  });
}
