import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { databaseFolderIn } from '../src/db/embedded';
import { EmbeddedDatabase } from '../src/db/embeddedDatabase';

const ROOT = path.join(import.meta.dirname, '../..');

/** Creating a PGlite database takes seconds, so tests copy one that is made once per lock file. */
async function template(): Promise<string> {
  const lock = await fs.readFile(path.join(ROOT, 'package-lock.json'));
  const folder = path.join(ROOT, '.cache/pglite', createHash('sha256').update(lock).digest('hex'));
  if (existsSync(folder)) return folder;
  const draft = `${folder}-${randomUUID()}`;
  await fs.mkdir(draft, { recursive: true });
  const database = await PGlite.create(databaseFolderIn(draft));
  await database.exec('checkpoint');
  await fs.writeFile(path.join(draft, 'dump.tar'), (await database.dumpDataDir('none')).stream());
  await database.close();
  // Another worker may have finished first.
  await fs.rename(draft, folder).catch(() => fs.rm(draft, { recursive: true }));
  return folder;
}

export async function blankInMemory(): Promise<PGlite> {
  return new EmbeddedDatabase({
    loadDataDir: new Blob([await fs.readFile(path.join(await template(), 'dump.tar'))]),
  });
}

/** A new temporary DATA_DIR, which the caller removes. */
export async function blankDataDir(): Promise<string> {
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'pickleball-'));
  await fs.cp(databaseFolderIn(await template()), databaseFolderIn(dataDir), { recursive: true });
  return dataDir;
}
