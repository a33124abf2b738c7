import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { PGlite } from '@electric-sql/pglite';
import { copyFirstMigrations } from '../src/backup/rowArchive';
import { openEmbedded } from '../src/db/embedded';
import { MIGRATIONS } from './testServer';

/** Opens a blank database with the tables of release 1.0, which had only the first migration. */
export async function openAsFirstRelease(blank: PGlite): ReturnType<typeof openEmbedded> {
  const firstOnly = await fs.mkdtemp(path.join(os.tmpdir(), 'pickleball-migrations-'));
  await copyFirstMigrations(MIGRATIONS, 1, firstOnly);
  return openEmbedded(blank, firstOnly).finally(() => fs.rm(firstOnly, { recursive: true }));
}
