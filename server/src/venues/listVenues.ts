import { and, arrayContains, not, sql, type SQL } from 'drizzle-orm';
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
 * Takes the venues of that very name, then the matches nearby and then any others, because sorting them all
 * would take longer as venues grow.
 */
async function matchingVenues(db: Database, search: Search, centre: Spot): Promise<Venue[]> {
  const isNamed = arrayContains(venues.searchKeys, [search.nameKey]);
  const isOtherMatch = and(
    arrayContains(venues.searchKeys, search.keys),
    ...search.words.map((word) => sql`strpos(${venues.searchText}, ${word}) > 0`),
    not(isNamed),
  );
  // A circle, so that whatever is nearby is nearer than whatever is not. The box around it is for the index.
  const isNearby = sql`(${liesIn(areaAround(centre, NEARBY_DEGREES / Math.cos(radians(centre.lat))))}
    and ${closenessTo(centre)} > cosd(${NEARBY_DEGREES}))`;
  const select = (...where: (SQL | undefined)[]): SQL =>
    sql`select id, name, lat, lng, address, indoor, courts_count as "courtsCount", ${closenessTo(centre)} as closeness
      from ${venues} where ${and(...where)}`;
  // Materialized hides the limit from the planner, which would bet on finding enough rows without the index.
  const { rows } = await db.execute<Venue & { closeness: number; named: boolean }>(sql`
    with named as materialized (${select(isNamed)}),
      nearby as materialized (${select(isOtherMatch, isNearby)} order by closeness desc limit ${ROWS}),
      elsewhere as materialized (${select(isOtherMatch, not(isNearby))})
    (select *, true as named from named order by closeness desc limit ${ROWS})
    union all select *, false from nearby
    union all (select *, false from elsewhere order by closeness desc limit ${ROWS}) limit ${ROWS}`);
  return nearestFirst(rows, centre)
    .sort((a, b) => Number(b.named) - Number(a.named))
    .map(({ closeness, named, ...venue }) => venue);
}

export async function listVenues(db: Database, { q, ...centre }: VenueListQuery): Promise<VenueList> {
  const search = parseSearch(q);
  if (q && search.words.length === 0) return { venues: [], hasMore: false };
  const found = await (q ? matchingVenues(db, search, centre) : nearestVenues(db, centre));
  return { venues: found.slice(0, VENUE_LIMITS.venuesPerList), hasMore: found.length === ROWS };
}
