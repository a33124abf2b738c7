import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, ne } from 'drizzle-orm';
import { VENUE_LIMITS, type OwnVenueRequest, type VenueRequestFields } from '@pickleball/core/venues/schema';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { venueRequests } from './tables';

const REQUESTS_LISTED = 100;
const { id, name, lat, lng, address, indoor, note, status, userId: author } = venueRequests;

/** A retry makes no second request. Nor can it change the first, which a moderator may be reading. */
export async function requestVenue(db: Database, userId: string, fields: VenueRequestFields): Promise<void> {
  const limit = VENUE_LIMITS.pendingRequestsPerMember;
  if (
    (await db.$count(venueRequests, and(eq(author, userId), eq(status, 'pending'), ne(id, fields.id)))) >=
    limit
  )
    throw new ApiError(409, 'too_many_venue_requests', `A member has at most ${limit} requests waiting`);
  const sent = { ...fields, id: fields.id.toLowerCase(), userId };
  const inserted = await db.insert(venueRequests).values(sent).onConflictDoNothing().returning({ id });
  if (inserted.length > 0) return;
  const [stored] = await db
    .select({ id, name, lat, lng, address, indoor, note, userId: author })
    .from(venueRequests)
    .where(eq(id, fields.id));
  if (!isDeepStrictEqual(stored, sent))
    throw new ApiError(409, 'request_already_sent', 'A request with this id was sent, and cannot be changed');
}

/** The newest first. */
export function listOwnRequests(db: Database, userId: string): Promise<OwnVenueRequest[]> {
  return db
    .select({ id, name, address, status })
    .from(venueRequests)
    .where(eq(author, userId))
    .orderBy(desc(venueRequests.createdAt))
    .limit(REQUESTS_LISTED);
}
