import { and, arrayContains, sql, type SQL } from 'drizzle-orm';
import {
  VENUE_LIMITS,
  type Venue,
  type VenueList,
  type VenueListQuery,
} from '@pickleball/core/schemas/venue';
import { areaAround, nearestFirst, type Spot } from '@pickleball/core/venues/geo';
import { parseSearch, type Search } from '@pickleball/core/venues/search';
import type { Database } from '../db/database';
import { degreesFrom, liesIn } from './spots';
import { venueColumns, venues } from './tables';

/** One more than a list shows, to learn whether there are more. */
const ROWS = VENUE_LIMITS.venuesPerList + 1;
/** About 15 km. */
const NEARBY_DEGREES = 0.15;

function nearestVenues(db: Database, centre: Spot): Promise<Venue[]> {
  return db.select(venueColumns).from(venues).orderBy(degreesFrom(centre)).limit(ROWS);
}

/** Takes the matches nearby and then any others, because sorting them all would take longer as venues grow. */
async function matchingVenues(db: Database, { words, keys }: Search, centre: Spot): Promise<Venue[]> {
  const isMatch = and(
    arrayContains(venues.searchKeys, keys),
    ...words.map((word) => sql`strpos(${venues.searchText}, ${word}) > 0`),
  );
  const isNearby = liesIn(areaAround(centre, NEARBY_DEGREES));
  const select = (where: SQL): SQL =>
    sql`select id, name, lat, lng, address, indoor, courts_count as "courtsCount" from ${venues} where ${isMatch} and ${where}`;
  // Materialized hides the limit from the planner, which would bet on finding enough rows without the index.
  const { rows } = await db.execute<Venue>(sql`
    with nearby as materialized (${select(isNearby)} order by ${degreesFrom(centre)} limit ${ROWS}),
      elsewhere as materialized (${select(sql`not ${isNearby}`)})
    select * from nearby union all select * from elsewhere limit ${ROWS}`);
  return rows;
}

export async function listVenues(db: Database, { q, ...centre }: VenueListQuery): Promise<VenueList> {
  const search = parseSearch(q);
  const found = await (search.words.length > 0
    ? matchingVenues(db, search, centre)
    : nearestVenues(db, centre));
  return {
    venues: nearestFirst(found, centre).slice(0, VENUE_LIMITS.venuesPerList),
    hasMore: found.length === ROWS,
  };
}
