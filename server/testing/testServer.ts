import path from 'node:path';
import { eq } from 'drizzle-orm';
import type { ZodObject } from 'zod';
import { buildApp } from '../src/app';
import { runCommand } from '../src/commands/runCommand';
import type { Connection } from '../src/db/database';
import { openEmbedded } from '../src/db/embedded';
import { openPostgres } from '../src/db/postgres';
import { readSettings } from '../src/settings';
import { users } from '../src/account/tables';
import { blankInMemory } from './blankDatabase';
import { createClient } from './client';
import { startIdentityProvider } from './identityProvider';
import { QUIET_SETTINGS } from './serverProcess';
import { signIn } from './signIn';
import { createThrowawayDatabase } from './throwawayDatabase';

export const MIGRATIONS = path.join(import.meta.dirname, '../migrations');
/** The page's template stands in for the web build. */
const WEB_ROOT = path.join(import.meta.dirname, '../../mobile/public');

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

async function openThrowaway(): Promise<Connection> {
  if (!process.env.TEST_DATABASE_URL) return openEmbedded(await blankInMemory(), MIGRATIONS);
  const { url, drop } = await createThrowawayDatabase(process.env.TEST_DATABASE_URL);
  const connection = await openPostgres(url, 10, MIGRATIONS);
  return { ...connection, close: () => connection.close().finally(drop) };
}

/**
 * The real app in this process, on loopback. Its database is in memory, or a throwaway one at TEST_DATABASE_URL.
 * Servers given the same DATABASE_URL in `environment` share that instead.
 */
export async function startTestServer(environment: NodeJS.ProcessEnv = {}) {
  const provider = await startIdentityProvider();
  const settings = readSettings({ ...QUIET_SETTINGS, ...provider.settings, ...environment });
  const connection = settings.DATABASE_URL
    ? await openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, MIGRATIONS)
    : await openThrowaway();
  const app = buildApp(settings, connection, WEB_ROOT);
  const routes = new Set<string>();
  const queryNames = new Map<string, string[]>();
  app.addHook('onRoute', ({ method, url, schema }) => {
    for (const verb of [method].flat().filter((name) => name !== 'HEAD')) {
      routes.add(`${verb} ${url}`);
      queryNames.set(`${verb} ${url}`, Object.keys((schema?.querystring as ZodObject)?.shape ?? {}));
    }
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    app,
    db: connection.db,
    url,
    provider,
    routes,
    queryNames,
    guest: createClient(url),
    signIn: (name?: string, subject?: string) => signIn(url, provider, name, subject),
    async signInModerator(name = 'Moderator') {
      const member = await signIn(url, provider, name);
      await connection.db.update(users).set({ isModerator: true }).where(eq(users.id, member.id));
      return member;
    },
    /** Resolves to what the operator's command printed, or rejects with its error. */
    async runCommand(...argv: string[]) {
      const { lines, error } = await runCommand(connection, { argv, cwd: process.cwd() });
      if (error !== null) throw new Error(error);
      return lines.join('\n');
    },
    async close() {
      await app.close();
      await Promise.all([connection.close(), provider.close()]);
    },
  };
}
