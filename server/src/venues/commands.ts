import fs from 'node:fs/promises';
import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { sql } from 'drizzle-orm';
import type { Venue } from '@pickleball/core/schemas/venue';
import type { Command } from '../commands/command';
import type { Database } from '../db/database';
import { createVenues } from './createVenue';
import { readVenues } from './csv/readVenues';
import { venueCells, venues } from './tables';

/** Each batch is its own transaction, so a running server keeps answering. */
const ROWS_PER_BATCH = 500;

async function importVenues(db: Database, candidates: Omit<Venue, 'id'>[]): Promise<number> {
  let added = 0;
  for (let start = 0; start < candidates.length; start += ROWS_PER_BATCH) {
    added += (await createVenues(db, candidates.slice(start, start + ROWS_PER_BATCH))).length;
    await letRequestsRun();
  }
  // The embedded database has no autovacuum to merge the search index and renew the statistics.
  await db.execute(sql`vacuum analyze ${venues}, ${venueCells}`);
  return added;
}

export const venueCommands: Command[] = [
  {
    name: 'import-venues',
    parameters: ['<file>', '[--encoding', '[NAME]]'],
    summary: 'Add the venues of a CSV file to the map',
    async run({ db, print, resolvePath }, args) {
      const { values, positionals } = parseArgs({
        args,
        options: { encoding: { type: 'string' } },
        allowPositionals: true,
      });
      const [path, ...others] = positionals;
      if (path === undefined || others.length > 0) throw new Error('Name one file to import.');
      const file = readVenues(await fs.readFile(resolvePath(path)), values.encoding);
      const added = await importVenues(db, file.venues);
      if (file.ignoredHeadings.length > 0) print(`Ignored columns: ${file.ignoredHeadings.join(', ')}`);
      for (const refusal of file.refusals) print(refusal);
      print(`${added} added, ${file.venues.length - added} already there, ${file.refusals.length} refused.`);
      if (file.refusals.length > 0) throw new Error('Correct the refused rows and run it again.');
    },
  },
];
