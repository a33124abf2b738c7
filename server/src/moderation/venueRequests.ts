import { eq } from 'drizzle-orm';
import type { Decision, ModerationPage, WaitingVenue } from '@pickleball/core/moderation/schema';
import type { Database } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import { publicUserColumns } from '../account/profile';
import { users } from '../account/tables';
import { postNews } from '../notifications/inbox';
import { createVenue } from '../venues/changeVenues';
import { venueRequests } from '../venues/tables';
import { pageOf, ROWS_TO_READ } from './paging';

const NEWS_LIFETIME_MS = 30 * 86_400_000;

/** The longest waiting first. */
export async function listWaitingVenues(db: Database, offset: number): Promise<ModerationPage<WaitingVenue>> {
  const { id, name, lat, lng, address, indoor, note } = venueRequests;
  const rows = await db
    .select({ id, author: publicUserColumns, name, lat, lng, address, indoor, note })
    .from(venueRequests)
    .innerJoin(users, eq(users.id, venueRequests.userId))
    .where(eq(venueRequests.status, 'pending'))
    .orderBy(venueRequests.createdAt, id)
    .limit(ROWS_TO_READ)
    .offset(offset);
  return pageOf(rows, offset);
}

/** The first decision stands. Repeating it does nothing, and the other one is refused. */
export function decideVenueRequest(db: Database, id: string, decision: Decision): Promise<void> {
  return db.transaction(async (tx) => {
    const [request] = await tx.select().from(venueRequests).where(eq(venueRequests.id, id)).for('update');
    if (!request) throw notFound('venue request');
    if (request.status === decision) return;
    if (request.status !== 'pending')
      throw new ApiError(409, 'already_decided', `This request has already been ${request.status}`);
    await tx.update(venueRequests).set({ status: decision }).where(eq(venueRequests.id, id));
    const { name, userId } = request;
    const about = { subjectId: id, expiresAt: new Date(Date.now() + NEWS_LIFETIME_MS) };
    if (decision === 'rejected')
      return postNews(tx, [userId], { ...about, kind: 'venue_rejected', facts: { name } });
    const venueId = (await createVenue(tx, request)).id;
    await postNews(tx, [userId], { ...about, kind: 'venue_approved', facts: { name, venueId } });
  });
}
