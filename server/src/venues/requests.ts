import { and, eq, ne } from 'drizzle-orm';
import { VENUE_LIMITS, type VenueRequestFields } from '@pickleball/core/venues/schema';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { venueRequests } from './tables';

/** Sending the same id again changes the request while it waits, and makes no second one. */
export async function requestVenue(db: Database, userId: string, fields: VenueRequestFields): Promise<void> {
  const limit = VENUE_LIMITS.pendingRequestsPerMember;
  const isOwnAndPending = and(eq(venueRequests.userId, userId), eq(venueRequests.status, 'pending'));
  if ((await db.$count(venueRequests, and(isOwnAndPending, ne(venueRequests.id, fields.id)))) >= limit)
    throw new ApiError(409, 'too_many_venue_requests', `A member has at most ${limit} requests waiting`);
  await db
    .insert(venueRequests)
    .values({ ...fields, userId })
    .onConflictDoUpdate({ target: venueRequests.id, set: fields, setWhere: isOwnAndPending });
}
