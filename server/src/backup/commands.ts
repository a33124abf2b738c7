import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { users } from '../account/tables';
import { messageOf, type Command } from '../commands/command';
import { connect } from '../db/connect';
import { withOpened } from '../db/database';
import { createWhole, databaseFolderIn, openFolder } from '../db/embedded';
import { lockDataDir } from '../db/lock';
import type { Settings } from '../settings';
import { unpackArchive } from './archive';
import { fillTables, layoutOf, withSnapshot } from './copyTables';
import { holdsDatabase, writeFolderArchive } from './folderArchive';
import { holdsRows, loadRows, writeRowArchive } from './rowArchive';

/** Either kind of backup becomes an embedded database. */
async function unpackDatabase(file: string, folder: string, migrations: string): Promise<void> {
  await unpackArchive(file, folder);
  if (holdsRows(folder)) await loadRows(folder, migrations);
  if (!holdsDatabase(folder)) throw new Error('it holds no database');
}

async function restorePostgres(settings: Settings, file: string, migrations: string): Promise<void> {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'pickleball-'));
  try {
    await unpackDatabase(file, folder, migrations);
    await withOpened(openFolder(folder, migrations), async (embedded) => {
      const layout = await layoutOf(embedded.db);
      await withOpened(connect(settings, migrations), ({ db }) =>
        withSnapshot(embedded.db, (snapshot) => fillTables(db, layout, snapshot)),
      );
    });
  } finally {
    await fs.rm(folder, { recursive: true });
  }
}

async function restoreDataDir(dataDir: string, file: string, migrations: string): Promise<void> {
  const folder = databaseFolderIn(dataDir);
  if (existsSync(folder)) throw new Error(`${folder} exists. Move it away, or choose a new DATA_DIR.`);
  const unlock = await lockDataDir(dataDir);
  await createWhole(folder, async (draft) => {
    await unpackDatabase(file, draft, migrations);
    await (await openFolder(draft, migrations)).close();
  }).finally(unlock);
}

export const backupCommands: Command[] = [
  {
    name: 'backup',
    parameters: ['<file>'],
    summary: 'Write the database, photos included, to a new .tar.gz file',
    async prepare({ settings: { DATABASE_URL, DATA_DIR } }) {
      // Opening would create one, and a job run from the wrong folder would back up nothing for months.
      if (!DATABASE_URL && !existsSync(databaseFolderIn(DATA_DIR)))
        throw new Error(`There is no database at ${databaseFolderIn(DATA_DIR)}. Check DATA_DIR.`);
    },
    async run({ db, disk, migrations, print, resolvePath }, [name = '']) {
      const file = resolvePath(name);
      if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
      await fs.access(path.dirname(file), fs.constants.W_OK);
      await (disk ? writeFolderArchive(disk, file) : writeRowArchive(db, migrations, file));
      print(`Wrote ${file}`);
    },
  },
  {
    name: 'restore',
    parameters: ['<file>'],
    summary: 'Fill a new DATA_DIR, or an empty PostgreSQL database, from a backup',
    async prepare({ settings, migrations, resolvePath }, [name = '']) {
      const file = resolvePath(name);
      const restoring = settings.DATABASE_URL
        ? restorePostgres(settings, file, migrations)
        : restoreDataDir(settings.DATA_DIR, file, migrations);
      await restoring.catch((error: unknown) => {
        throw new Error(`${file} could not be restored: ${messageOf(error)}`);
      });
    },
    async run({ db, print }) {
      print(`Restored. Members: ${await db.$count(users)}`);
    },
  },
];
