import fs from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { Venue } from '@pickleball/core/venues/schema';
import type { Command } from '../commands/command';
import { createPacer } from '../db/pacing';
import { readVenues } from './csv/readVenues';
import { importVenues } from './importVenues';

const LARGEST_FILE_MB = 50;

const describe = ({ name, lat, lng }: Venue): string => `${name} (${lat}, ${lng})`;

export const venueCommands: Command[] = [
  {
    name: 'import-venues',
    parameters: ['<file>', '[--encoding', '[NAME]]'],
    summary: 'Add or update the venues of a CSV file',
    async run({ db, print, resolvePath }, args) {
      const { values, positionals } = parseArgs({
        args,
        options: { encoding: { type: 'string' } },
        allowPositionals: true,
      });
      const [path, ...others] = positionals;
      if (path === undefined || others.length > 0) throw new Error('Name one file to import.');
      if ((await fs.stat(resolvePath(path))).size > LARGEST_FILE_MB * 1e6)
        throw new Error(
          `An import takes at most ${LARGEST_FILE_MB} MB. Split the file, or remove unused columns.`,
        );
      const pacer = createPacer();
      const file = await readVenues(await fs.readFile(resolvePath(path)), values.encoding, pacer);
      const { added, updates, settled } = await importVenues(db, file.venues, pacer);

      if (file.ignoredHeadings.length > 0) print(`Ignored columns: ${file.ignoredHeadings.join(', ')}`);
      for (const { before, after } of updates)
        if (describe(before) !== describe(after)) print(`${describe(before)} is now ${describe(after)}`);
      for (const refusal of file.refusals) print(refusal);
      const counts = [
        `${added} added`,
        updates.length > 0 && `${updates.length} updated`,
        settled > 0 && `${settled} left as a moderator set them`,
        `${file.venues.length - added - updates.length - settled} already there`,
        `${file.refusals.length} refused`,
      ];
      print(`${counts.filter(Boolean).join(', ')}.`);
      if (file.refusals.length > 0) throw new Error('Correct the refused rows and run it again.');
    },
  },
];
