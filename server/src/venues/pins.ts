import { and, between, eq, or, sql } from 'drizzle-orm';
import type { Pin, Venue } from '@pickleball/core/venues/schema';
import { areaAround, middleOf, type MapView, type Spot } from '@pickleball/core/venues/geo';
import { cellOf, pinsOf } from '@pickleball/core/venues/pins';
import type { Database } from '../db/database';
import { jsonRows } from '../db/jsonRows';
import { degreesFrom, liesIn } from './spots';
import { venueCells, venueColumns, venues } from './tables';

/** From the next zoom on, a phone shows about 4 km, and pins are made from the venues themselves. */
const LAST_STORED_ZOOM = 13;
const ROWS_PER_VIEW = 1000;

/** At least the size of a cell at that zoom. */
const CELL_DEGREES = 0.011;

function cellRows(held: Venue[], zoom: number): object[] {
  return pinsOf(held, zoom).map(({ count, area, venue }) => ({
    zoom,
    ...cellOf(middleOf(area), zoom),
    count,
    ...area,
    venue_id: venue?.id,
  }));
}

/** Works out again the cells over spots that venues left or came to: the smallest from venues, each other from its quarters. */
export async function refreshCells(tx: Database, spots: Spot[]): Promise<void> {
  if (spots.length === 0) return;
  const isNear = or(...spots.map((spot) => liesIn(areaAround(spot, CELL_DEGREES))));
  const near = await tx.select(venueColumns).from(venues).where(isNear);
  for (let zoom = LAST_STORED_ZOOM; zoom >= 0; zoom--) {
    const stale = sql`select distinct zoom, x, y from (${jsonRows(
      venueCells,
      spots.map((spot) => ({ zoom, ...cellOf(spot, zoom) })),
    )}) cells`;
    const fresh =
      zoom === LAST_STORED_ZOOM
        ? sql`${jsonRows(venueCells, cellRows(near, zoom))} where (zoom, x, y) in (${stale})`
        : sql`select whole.*, sum(count), min(south), max(north), min(west), max(east),
              case when sum(count) = 1 then (array_agg(venue_id))[1] end
            from (${stale}) whole join ${venueCells} quarter on quarter.zoom = whole.zoom + 1
              and quarter.x in (2 * whole.x, 2 * whole.x + 1) and quarter.y in (2 * whole.y, 2 * whole.y + 1)
            group by 1, 2, 3`;
    await tx.delete(venueCells).where(sql`(zoom, x, y) in (${stale})`);
    await tx.insert(venueCells).select(fresh);
  }
}

export async function addToCells(tx: Database, added: Venue[]): Promise<void> {
  const cells = Array.from({ length: LAST_STORED_ZOOM + 1 }, (_, zoom) => cellRows(added, zoom)).flat();
  await tx
    .insert(venueCells)
    .select(jsonRows(venueCells, cells))
    .onConflictDoUpdate({
      target: [venueCells.zoom, venueCells.x, venueCells.y],
      set: {
        count: sql`${venueCells.count} + excluded.count`,
        south: sql`least(${venueCells.south}, excluded.south)`,
        north: sql`greatest(${venueCells.north}, excluded.north)`,
        west: sql`least(${venueCells.west}, excluded.west)`,
        east: sql`greatest(${venueCells.east}, excluded.east)`,
        venueId: null,
      },
    });
}

export async function readPins(db: Database, view: MapView): Promise<Pin[]> {
  if (view.zoom > LAST_STORED_ZOOM) {
    const inView = await db
      .select(venueColumns)
      .from(venues)
      .where(liesIn(view))
      .orderBy(degreesFrom(middleOf(view)))
      .limit(ROWS_PER_VIEW);
    return pinsOf(inView, view.zoom);
  }
  const first = cellOf({ lat: view.north, lng: view.west }, view.zoom);
  const last = cellOf({ lat: view.south, lng: view.east }, view.zoom);
  const { zoom, x, y, count, south, north, west, east, venueId } = venueCells;
  return db
    .select({ count, area: { south, north, west, east }, venue: venueColumns })
    .from(venueCells)
    .leftJoin(venues, eq(venues.id, venueId))
    .where(and(eq(zoom, view.zoom), between(x, first.x, last.x), between(y, first.y, last.y)))
    .limit(ROWS_PER_VIEW);
}
