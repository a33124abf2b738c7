import { and, arrayContains, sql, type SQL } from 'drizzle-orm';
import {
  VENUE_LIMITS,
  type Venue,
  type VenueList,
  type VenueListQuery,
} from '@pickleball/core/venues/schema';
import { areaAround, nearestFirst, radians, type Spot } from '@pickleball/core/venues/geo';
import { parseSearch, type Search } from '@pickleball/core/venues/search';
import type { Database } from '../db/database';
import { closenessTo, degreesFrom, liesIn } from './spots';
import { venueColumns, venues } from './tables';

/** One more than a list shows, to learn whether there are more. */
const ROWS = VENUE_LIMITS.venuesPerList + 1;
/** About 15 km. */
const NEARBY_DEGREES = 0.15;

async function nearestVenues(db: Database, centre: Spot): Promise<Venue[]> {
  // The index takes degrees for distance, so more are read than are kept.
  const found = await db
    .select(venueColumns)
    .from(venues)
    .orderBy(degreesFrom(centre))
    .limit(3 * ROWS);
  return nearestFirst(found, centre).slice(0, ROWS);
}

/**
 * Takes the venues of that very name, and then the nearest matches. Those far away are read only when too few
 * are nearby, because sorting them all takes longer as venues grow.
 */
async function matchingVenues(db: Database, search: Search, centre: Spot): Promise<Venue[]> {
  const isNamed = arrayContains(venues.searchKeys, [search.nameKey]);
  const isMatch = and(
    arrayContains(venues.searchKeys, search.keys),
    ...search.words
      .filter((word) => !search.keys.includes(word))
      .map((word) => sql`strpos(${venues.searchText}, ${word}) > 0`),
  );
  // A circle, so that whatever is nearby is nearer than whatever is not. The box around it is for the index.
  const isNearby = sql`(${liesIn(areaAround(centre, NEARBY_DEGREES / Math.cos(radians(centre.lat))))}
    and ${closenessTo(centre)} > cosd(${NEARBY_DEGREES}))`;
  // The offset hides the limit from the planner, which would bet on finding enough rows without the index.
  const nearest = (...where: (SQL | undefined)[]): SQL =>
    sql`(select * from (
      select id, name, lat, lng, address, indoor, courts_count as "courtsCount" from ${venues}
      where ${and(...where)} offset 0
    ) ${venues} order by ${closenessTo(centre)} desc limit ${ROWS})`;
  const isEnoughNearby = sql`(select count(*) from nearby) = ${ROWS}`;
  const { rows } = await db.execute<Venue & { named: boolean }>(sql`
    with nearby as materialized ${nearest(isMatch, isNearby)}
    select *, true as named from ${nearest(isNamed)} named
    union all select *, false from nearby where ${isEnoughNearby}
    union all select *, false from ${nearest(isMatch)} anywhere where not ${isEnoughNearby}`);
  const sorted = nearestFirst(rows, centre).sort((a, b) => Number(b.named) - Number(a.named));
  return [...new Map(sorted.map(({ named, ...venue }) => [venue.id, venue])).values()].slice(0, ROWS);
}

export async function listVenues(db: Database, { q, ...centre }: VenueListQuery): Promise<VenueList> {
  const search = parseSearch(q);
  if (q && search.words.length === 0) return { venues: [], hasMore: false };
  const found = await (q ? matchingVenues(db, search, centre) : nearestVenues(db, centre));
  return { venues: found.slice(0, VENUE_LIMITS.venuesPerList), hasMore: found.length === ROWS };
}
