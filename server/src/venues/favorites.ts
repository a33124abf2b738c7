import { and, eq, ne } from 'drizzle-orm';
import { VENUE_LIMITS, type Venue } from '@pickleball/core/venues/schema';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { readVenue } from './readVenue';
import { favorites, venueColumns, venues } from './tables';

export function listFavorites(db: Database, userId: string): Promise<Venue[]> {
  return db
    .select(venueColumns)
    .from(favorites)
    .innerJoin(venues, eq(venues.id, favorites.venueId))
    .where(eq(favorites.userId, userId));
}

export async function addFavorite(db: Database, userId: string, venueId: string): Promise<void> {
  await readVenue(db, venueId);
  const limit = VENUE_LIMITS.favoritesPerMember;
  if (
    (await db.$count(favorites, and(eq(favorites.userId, userId), ne(favorites.venueId, venueId)))) >= limit
  )
    throw new ApiError(409, 'too_many_favorites', `A member keeps at most ${limit} favorites`);
  await db.insert(favorites).values({ userId, venueId }).onConflictDoNothing();
}

export async function removeFavorite(db: Database, userId: string, venueId: string): Promise<void> {
  await db.delete(favorites).where(and(eq(favorites.userId, userId), eq(favorites.venueId, venueId)));
}
