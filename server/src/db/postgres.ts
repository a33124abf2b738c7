import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { CASING, type Connection, type Database } from './database';

const CONNECT_TIMEOUT_MS = 10_000;

export async function openPostgres(
  url: string,
  poolSize: number,
  migrationsFolder: string,
): Promise<Connection> {
  const options = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  await migrateAlone(new pg.Client(options), migrationsFolder);

  const pool = new pg.Pool({ ...options, max: poolSize });
  // A lost connection fails its query and leaves the pool. Unheard, its error event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const db: Database = drizzle(pool, { casing: CASING });
  // Drizzle's own version never returns the connection when BEGIN fails, so restarts would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const single: Database = drizzle(client, { casing: CASING });
      return await single.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return { db, pool, disk: null, migrations: migrationsFolder, close: () => pool.end() };
}

/** Instances that start together take turns. The lock ends with the connection. */
async function migrateAlone(client: pg.Client, migrationsFolder: string): Promise<void> {
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
