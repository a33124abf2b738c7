import type { Settings } from '../settings';
import type { Connection } from './database';
import { openDataDir } from './embedded';
import { openPostgres } from './postgres';

/** Opens the database that the settings name, and brings its tables up to date. */
export function connect(settings: Settings, migrationsFolder: string): Promise<Connection> {
  return settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, migrationsFolder)
    : openDataDir(settings.DATA_DIR, migrationsFolder);
}
