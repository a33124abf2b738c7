import { and, avg, count, desc, eq, sql, type SQL } from 'drizzle-orm';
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
import { notBlocked } from '../moderation/blocks';
import { publicUserColumns } from '../account/profile';
import { users } from '../account/tables';
import { readVenue } from './readVenue';
import { reviews } from './tables';

const fieldColumns = { rating: reviews.rating, text: reviews.text, photoKeys: reviews.photoKeys };
const newestFirst = [desc(reviews.createdAt), desc(reviews.id)];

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

function writtenBy(userId: string, venueId: string): SQL | undefined {
  return and(eq(reviews.userId, userId), eq(reviews.venueId, venueId));
}

async function readOwnReview(
  db: Database,
  userId: string,
  venueId: string,
): Promise<VenueDetail['ownReview']> {
  const [own] = await db
    .select({ fields: fieldColumns, hidden: reviews.hidden })
    .from(reviews)
    .where(writtenBy(userId, venueId));
  if (!own) return null;
  return own.hidden ? 'hidden' : own.fields;
}

export async function readVenueDetail(
  db: Database,
  venueId: string,
  viewerId?: string,
): Promise<VenueDetail> {
  const isVisible = visibleAt(venueId, viewerId);
  const [venue, totals, withPhotos, ownReview] = await Promise.all([
    readVenue(db, venueId),
    db
      .select({ reviewCount: count(), averageRating: avg(reviews.rating).mapWith(Number) })
      .from(reviews)
      .where(isVisible),
    db
      .select({ photoKeys: reviews.photoKeys })
      .from(reviews)
      .where(and(isVisible, sql`cardinality(${reviews.photoKeys}) > 0`))
      .orderBy(...newestFirst)
      .limit(VENUE_LIMITS.photosPerSheet),
    viewerId === undefined ? null : readOwnReview(db, viewerId, venueId),
  ]);
  const photoKeys = withPhotos.flatMap((review) => review.photoKeys).slice(0, VENUE_LIMITS.photosPerSheet);
  return { ...venue, ...onlyRow(totals), photoKeys, ownReview };
}

export async function listReviews(
  db: Database,
  venueId: string,
  viewerId?: string,
  after?: z.output<typeof reviewCursorSchema>,
): Promise<ReviewPage> {
  await readVenue(db, venueId);
  const rows = await db
    .select({ id: reviews.id, ...fieldColumns, createdAt: reviews.createdAt, author: publicUserColumns })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.userId))
    .where(
      and(
        visibleAt(venueId, viewerId),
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
  venueId: string,
  fields: ReviewFields,
): Promise<{ id: string }> {
  return db.transaction(async (tx) => {
    await readVenue(tx, venueId);
    const [saved] = await tx
      .insert(reviews)
      .values({ ...fields, userId, venueId })
      .onConflictDoUpdate({
        target: [reviews.userId, reviews.venueId],
        set: fields,
        setWhere: eq(reviews.hidden, false),
      })
      .returning({ id: reviews.id });
    if (!saved)
      throw new ApiError(409, 'review_hidden', 'A moderator hid this review, so it cannot be changed');
    await attachMedia(tx, userId, `review:${venueId}`, fields.photoKeys);
    return saved;
  });
}

/** A hidden review stays, or deleting it and writing it again would undo the moderator's decision. */
export function deleteReview(db: Database, userId: string, venueId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const [deleted] = await tx
      .delete(reviews)
      .where(and(writtenBy(userId, venueId), eq(reviews.hidden, false)))
      .returning({ photoKeys: reviews.photoKeys });
    if (deleted) await releaseMedia(tx, deleted.photoKeys);
  });
}
