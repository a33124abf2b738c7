import { and, between, eq, sql } from 'drizzle-orm';
import type { Pin, Venue } from '@pickleball/core/venues/schema';
import { middleOf, type MapView } from '@pickleball/core/venues/geo';
import { cellOf, pinsOf } from '@pickleball/core/venues/pins';
import type { Database } from '../db/database';
import { jsonRows } from '../db/jsonRows';
import { degreesFrom, liesIn } from './spots';
import { venueCells, venueColumns, venues } from './tables';

/** From the next zoom on, a phone shows about 4 km, and pins are made from the venues themselves. */
const LAST_STORED_ZOOM = 13;
const ROWS_PER_VIEW = 1000;

export async function addToCells(tx: Database, added: Venue[]): Promise<void> {
  const cells = Array.from({ length: LAST_STORED_ZOOM + 1 }, (_, zoom) =>
    pinsOf(added, zoom).map(({ count, area, venue }) => ({
      zoom,
      ...cellOf(middleOf(area), zoom),
      count,
      ...area,
      venue_id: venue?.id,
    })),
  ).flat();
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
