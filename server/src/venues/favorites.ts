import { and, eq, ne, sql } from 'drizzle-orm';
import { VENUE_LIMITS, type Venue } from '@pickleball/core/venues/schema';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { keptIdOf, readVenue } from './readVenue';
import { favorites, venueColumns, venues } from './tables';

export function listFavorites(db: Database, userId: string): Promise<Venue[]> {
  return db
    .select(venueColumns)
    .from(favorites)
    .innerJoin(venues, eq(venues.id, favorites.venueId))
    .where(eq(favorites.userId, userId));
}

export async function addFavorite(db: Database, userId: string, askedId: string): Promise<void> {
  const { id: venueId } = await readVenue(db, askedId);
  const limit = VENUE_LIMITS.favoritesPerMember;
  if (
    (await db.$count(favorites, and(eq(favorites.userId, userId), ne(favorites.venueId, venueId)))) >= limit
  )
    throw new ApiError(409, 'too_many_favorites', `A member keeps at most ${limit} favorites`);
  await db.insert(favorites).values({ userId, venueId }).onConflictDoNothing();
}

export async function removeFavorite(db: Database, userId: string, venueId: string): Promise<void> {
  await db
    .delete(favorites)
    .where(and(eq(favorites.userId, userId), eq(favorites.venueId, keptIdOf(venueId))));
}

export async function copyFavorites(tx: Database, fromId: string, toId: string): Promise<void> {
  const copies = tx
    .select({ userId: favorites.userId, venueId: sql<string>`${toId}::uuid`.as('venue_id') })
    .from(favorites)
    .where(eq(favorites.venueId, fromId));
  await tx.insert(favorites).select(copies).onConflictDoNothing();
}
