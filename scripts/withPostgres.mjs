import { spawnSync } from 'node:child_process';
import { setUp } from './lib/setUp.mjs';

// Runs a command, such as `npm test`, with TEST_DATABASE_URL at a throwaway PostgreSQL.
await setUp();
const { tsImport } = await import('tsx/esm/api');
const { startPostgresCluster } = await tsImport('../server/testing/postgresCluster.ts', import.meta.url);

// Ctrl-C ends the command, and this script goes on to remove the cluster.
process.on('SIGINT', () => {});
const cluster = await startPostgresCluster();
const [command, ...args] = process.argv.slice(2);
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
const { status, error } = spawnSync(command, args, { env, stdio: 'inherit' });
await cluster.remove();
if (error) throw error;
process.exitCode = status ?? 1;
