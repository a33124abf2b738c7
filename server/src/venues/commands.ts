import fs from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { Command } from '../commands/command';
import { readVenues } from './csv/readVenues';
import { importVenues } from './importVenues';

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
