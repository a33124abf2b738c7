import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import type { Command } from '../commands/command';
import { users } from '../account/tables';
import { databaseFolderIn, restoreDataDir } from './embedded';

const ON_POSTGRES = 'With DATABASE_URL set, use pg_dump and pg_restore.';

export const backupCommands: Command[] = [
  {
    name: 'backup',
    parameters: ['<file>'],
    summary: 'Write the embedded database, photos included, to a new .tar.gz file',
    async prepare({ DATABASE_URL, DATA_DIR }) {
      // Opening would create one, and a job run from the wrong folder would back up nothing for months.
      if (!DATABASE_URL && !existsSync(databaseFolderIn(DATA_DIR)))
        throw new Error(`There is no database at ${databaseFolderIn(DATA_DIR)}. Check DATA_DIR.`);
    },
    async run({ embedded, print, resolvePath }, [file = '']) {
      if (!embedded) throw new Error(ON_POSTGRES);
      await embedded.exec('checkpoint');
      const dump = await embedded.dumpDataDir('gzip');
      await fs.writeFile(resolvePath(file), dump.stream(), { flag: 'wx', mode: 0o600, flush: true });
      print(`Wrote ${resolvePath(file)}`);
    },
  },
  {
    name: 'restore',
    parameters: ['<file>'],
    summary: 'Fill a DATA_DIR that has no database from a backup',
    async prepare(settings, [file = '']) {
      if (settings.DATABASE_URL) throw new Error(ON_POSTGRES);
      await restoreDataDir(settings.DATA_DIR, file);
    },
    async run({ db, print }) {
      print(`Restored. Members: ${await db.$count(users)}`);
    },
  },
];
