import { and, count, desc, eq, gt, inArray, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, timestampSchema } from '@pickleball/core/common/schema';
import {
  VENUE_LIMITS,
  type ReviewFields,
  type ReviewPage,
  type VenueDetail,
} from '@pickleball/core/venues/schema';
import { onlyRow, type Database } from '../db/database';
import { ApiError } from '../http/errors';
import { attachMedia, releaseMedia } from '../media/attachments';
import { media } from '../media/tables';
import { notBlocked } from '../moderation/blocks';
import { reopenReviewReports } from '../moderation/reports';
import { publicUserColumns } from '../account/profile';
import { users } from '../account/tables';
import { keptIdOf, readVenue } from './readVenue';
import { reviews } from './tables';

const fieldColumns = { rating: reviews.rating, text: reviews.text, photoKeys: reviews.photoKeys };
const newestFirst = [desc(reviews.createdAt), desc(reviews.id)];
const isCurrent = not(reviews.superseded);
const averageRating = sql<number | null>`(avg(${reviews.rating}) filter (where ${isCurrent}))::float8`;

/** The time and id of the last review read, so a page still follows on when that review is gone. */
export const reviewCursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.string().transform(Number).pipe(timestampSchema), idSchema]));

function visibleAt(venueId: string, viewerId: string | undefined): SQL | undefined {
  return and(
    eq(reviews.venueId, venueId),
    eq(reviews.hidden, false),
    viewerId === undefined ? undefined : notBlocked(viewerId, reviews.userId),
  );
}

function writtenBy(userId: string, venueId: string | SQL): SQL | undefined {
  return and(eq(reviews.userId, userId), eq(reviews.venueId, venueId));
}

async function readOwnReview(
  db: Database,
  userId: string | undefined,
  venueId: string,
): Promise<Pick<VenueDetail, 'ownReview' | 'canDeleteReview'>> {
  if (userId === undefined) return { ownReview: null, canDeleteReview: false };
  const { hidden, deleted, superseded } = reviews;
  const written = await db
    .select({ fields: fieldColumns, hidden, deleted, superseded })
    .from(reviews)
    .where(writtenBy(userId, venueId));
  const current = written.find((review) => !review.superseded);
  return {
    ownReview: current?.hidden ? 'hidden' : (current?.fields ?? null),
    canDeleteReview: written.some((review) => !review.deleted),
  };
}

export async function readVenueDetail(
  db: Database,
  venueId: string,
  viewerId?: string,
): Promise<VenueDetail> {
  const venue = await readVenue(db, venueId);
  const isVisible = visibleAt(venue.id, viewerId);
  const [totals, withPhotos, own] = await Promise.all([
    db.select({ reviewCount: count(), averageRating }).from(reviews).where(isVisible),
    db
      .select({ photoKeys: reviews.photoKeys })
      .from(reviews)
      .where(and(isVisible, sql`cardinality(${reviews.photoKeys}) > 0`))
      .orderBy(...newestFirst)
      .limit(VENUE_LIMITS.photosPerSheet),
    readOwnReview(db, viewerId, venue.id),
  ]);
  const photoKeys = withPhotos.flatMap((review) => review.photoKeys).slice(0, VENUE_LIMITS.photosPerSheet);
  return { ...venue, ...onlyRow(totals), photoKeys, ...own };
}

export async function listReviews(
  db: Database,
  venueId: string,
  viewerId?: string,
  after?: z.output<typeof reviewCursorSchema>,
): Promise<ReviewPage> {
  const venue = await readVenue(db, venueId);
  const rows = await db
    .select({ id: reviews.id, ...fieldColumns, createdAt: reviews.createdAt, author: publicUserColumns })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId))
    .where(
      and(
        visibleAt(venue.id, viewerId),
        after &&
          sql`(${reviews.createdAt}, ${reviews.id}) < (${new Date(after[0]).toISOString()}, ${after[1]})`,
      ),
    )
    .orderBy(...newestFirst)
    .limit(VENUE_LIMITS.reviewsPerPage + 1);
  const page = rows.slice(0, VENUE_LIMITS.reviewsPerPage).map(({ createdAt, author, ...review }) => ({
    ...review,
    createdAt: createdAt.getTime(),
    author: viewerId === undefined ? null : author,
  }));
  const last = rows.length > page.length ? page.at(-1) : undefined;
  return { reviews: page, next: last ? `${last.createdAt}_${last.id}` : null };
}

/** A member has one review of a venue, so saving again changes it. Resolves to its id. */
export function saveReview(
  db: Database,
  userId: string,
  askedId: string,
  fields: ReviewFields,
): Promise<{ id: string }> {
  return db.transaction(async (tx) => {
    const { id: venueId } = await readVenue(tx, askedId, { hold: true });
    const [saved] = await tx
      .insert(reviews)
      .values({ ...fields, userId, venueId })
      .onConflictDoUpdate({
        target: [reviews.userId, reviews.venueId],
        targetWhere: isCurrent,
        set: fields,
        setWhere: eq(reviews.hidden, false),
      })
      .returning({ id: reviews.id });
    if (!saved)
      throw new ApiError(409, 'review_hidden', 'A moderator hid this review, so it cannot be changed');
    await attachMedia(tx, userId, `review:${venueId}`, fields.photoKeys);
    await reopenReviewReports(tx, userId, venueId, saved.id);
    return saved;
  });
}

/** A hidden review is emptied and its row stays, or writing it again would undo the moderator's decision. */
export function deleteReview(db: Database, userId: string, venueId: string): Promise<void> {
  const isOwn = writtenBy(userId, keptIdOf(venueId));
  return db.transaction(async (tx) => {
    await releasePhotos(tx, isOwn);
    await tx.delete(reviews).where(and(isOwn, not(reviews.hidden)));
    await tx.update(reviews).set({ deleted: true, text: '', photoKeys: [] }).where(isOwn);
  });
}

/** Locks reviews that are about to be deleted, and deletes their photos. */
export async function releasePhotos(tx: Database, which: SQL | undefined): Promise<void> {
  const rows = await tx.select({ photoKeys: reviews.photoKeys }).from(reviews).where(which).for('update');
  await releaseMedia(
    tx,
    rows.flatMap(({ photoKeys }) => photoKeys),
  );
}

/** A member who reviewed both venues keeps both reviews, and their newest visible one supersedes the other. */
export async function moveReviews(tx: Database, fromId: string, toId: string): Promise<void> {
  const { id, userId, venueId, hidden, createdAt, superseded, photoKeys } = reviews;
  const place = sql`row_number() over (partition by ${userId} order by ${hidden}, ${createdAt} desc)`;
  const ranked = tx
    .select({ id, place: place.as('place') })
    .from(reviews)
    .where(and(inArray(venueId, [fromId, toId]), isCurrent))
    .as('ranked');
  const older = tx.select({ id: ranked.id }).from(ranked).where(gt(ranked.place, 1));
  await tx.update(reviews).set({ superseded: true }).where(inArray(id, older));
  await tx.update(reviews).set({ venueId: toId }).where(eq(venueId, fromId));
  // Saving a review replaces the photos held for its venue, so a superseded one holds its own.
  await tx
    .update(media)
    .set({ holder: sql`'review:' || case when ${superseded} then ${id} else ${venueId} end` })
    .from(reviews)
    .where(and(eq(venueId, toId), sql`${media.key} = any(${photoKeys})`));
}
