import fs from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { ListedVenue } from '@pickleball/core/venues/listedVenue';
import type { Command } from '../commands/command';
import { createPacer } from '../db/pacing';
import { readVenues } from './csv/readVenues';
import { importVenues } from './importVenues';

const LARGEST_FILE_MB = 50;

const describe = ({ name, lat, lng }: ListedVenue): string => `${name} (${lat}, ${lng})`;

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
      const { added, updates, settled, unknown } = await importVenues(db, file.venues, pacer);
      const refusals = [
        ...file.refusals,
        ...unknown.map(
          (row) => `${describe(row)}: no venue has its venueId. It may have been merged or removed`,
        ),
      ];

      if (file.ignoredHeadings.length > 0) print(`Ignored columns: ${file.ignoredHeadings.join(', ')}`);
      for (const { before, after } of updates)
        if (describe(before) !== describe(after)) print(`${describe(before)} is now ${describe(after)}`);
      for (const row of settled)
        print(`${describe(row)} was changed or removed by a moderator, and stays so`);
      for (const refusal of refusals) print(refusal);
      const counts = [
        `${added} added`,
        updates.length > 0 && `${updates.length} updated`,
        settled.length > 0 && `${settled.length} left as a moderator set them`,
        `${file.venues.length - added - updates.length - settled.length - unknown.length} already there`,
        `${refusals.length} refused`,
      ];
      print(`${counts.filter(Boolean).join(', ')}.`);
      if (refusals.length > 0) throw new Error('Correct the refused rows and run it again.');
    },
  },
];
