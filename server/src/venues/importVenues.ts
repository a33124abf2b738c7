import { isDeepStrictEqual } from 'node:util';
import { gt, sql } from 'drizzle-orm';
import { CorrectableVenues, fingerprintOf, placeOf } from '@pickleball/core/venues/identity';
import { correctedBy, newVenueOf, type ListedVenue } from '@pickleball/core/venues/listedVenue';
import { cellOf } from '@pickleball/core/venues/pins';
import type { Venue } from '@pickleball/core/venues/schema';
import type { Database } from '../db/database';
import { createPacer, type Pacer } from '../db/pacing';
import { createVenues, updateVenues } from './changeVenues';
import { settledVenues, venueCells, venueColumns, venues } from './tables';

/** Its cells are about 40 km wide. */
const TOWN_ZOOM = 8;

type Update = { before: Venue; after: Venue };
type ImportPlan = {
  additions: Omit<Venue, 'id'>[];
  updates: Update[];
  /** Rows about a venue that a moderator has ruled on. */
  settled: ListedVenue[];
  /** Rows whose id no venue has. */
  unknown: ListedVenue[];
};

async function readAllVenues(db: Database, pacer: Pacer): Promise<Map<string, Venue>> {
  const byFingerprint = new Map<string, Venue>();
  let last = '';
  await pacer.inBatches(async (size) => {
    const rows = await db
      .select({ venue: venueColumns, fingerprint: venues.fingerprint })
      .from(venues)
      .where(gt(venues.fingerprint, last))
      .orderBy(venues.fingerprint)
      .limit(size);
    for (const { venue, fingerprint } of rows) byFingerprint.set((last = fingerprint), venue);
    return rows.length === size;
  });
  return byFingerprint;
}

async function planImport(db: Database, listed: ListedVenue[], pacer: Pacer): Promise<ImportPlan> {
  const rows = new Map<string, ListedVenue>();
  for (const row of listed) {
    await pacer.giveWay();
    const fingerprint = fingerprintOf(row);
    if (!rows.has(fingerprint)) rows.set(fingerprint, row);
  }
  const known = await readAllVenues(db, pacer);
  const settled = new Set((await db.select().from(settledVenues)).map(({ fingerprint }) => fingerprint));
  const settledPlaces = new CorrectableVenues();
  for (const fingerprint of settled) settledPlaces.add(placeOf(fingerprint));
  const listedIds = new Set(listed.map(({ id }) => id));
  const byId = new Map<string | undefined, Venue>();
  const correctable = new CorrectableVenues<Venue>();
  for (const [fingerprint, venue] of known) {
    await pacer.giveWay();
    if (listedIds.has(venue.id)) byId.set(venue.id, venue);
    else if (!rows.has(fingerprint)) correctable.add(venue);
  }

  const plan: ImportPlan = { additions: [], updates: [], settled: [], unknown: [] };
  // Neighbours share their stored pins, so a batch of them writes each pin once.
  const towns: Record<string, ImportPlan['additions']> = {};
  for (const [fingerprint, row] of rows) {
    await pacer.giveWay();
    const named = known.get(fingerprint) ?? byId.get(row.id);
    // An edit settles the new name and spot as well as the old, so no row is taken for a correction of either.
    if (named ? settled.has(fingerprintOf(named)) : settledPlaces.meantBy(row).length > 0) {
      plan.settled.push(row);
      continue;
    }
    const before = row.id ? named : (named ?? correctable.take(row));
    if (before) {
      const after = correctedBy(row, before);
      if (!isDeepStrictEqual(before, after)) plan.updates.push({ before, after });
    } else if (row.id) plan.unknown.push(row);
    else {
      const { x, y } = cellOf(row, TOWN_ZOOM);
      (towns[`${x} ${y}`] ??= []).push(newVenueOf(row));
    }
  }
  return { ...plan, additions: Object.values(towns).flat() };
}

/** Each batch is its own transaction, so a running server keeps answering. */
export async function importVenues(
  db: Database,
  listed: ListedVenue[],
  pacer = createPacer(),
): Promise<Omit<ImportPlan, 'additions'> & { added: number }> {
  const { additions, ...plan } = await planImport(db, listed, pacer);
  const unwritten = plan.updates.map(({ after }) => after);
  await pacer.inBatches(async (size) => {
    await updateVenues(db, unwritten.splice(0, size));
    return unwritten.length > 0;
  });
  let added = 0;
  await pacer.inBatches(async (size) => {
    added += (await createVenues(db, additions.splice(0, size))).length;
    return additions.length > 0;
  });
  // Searches need fresh statistics, and a small sample keeps the pause short.
  await db.transaction(async (tx) => {
    await tx.execute(sql`set local default_statistics_target = 5`);
    await tx.execute(sql`analyze ${venues}, ${venueCells}`);
  });
  return { ...plan, added };
}
