import { buildApp } from './app';
import { answerCommands } from './commands/mailbox';
import type { Connection } from './db/database';
import { repeatWhileOpen } from './http/repeat';
import type { Settings } from './settings';

const SHUTDOWN_MS = 10_000;
const VACUUM_MS = 900_000;
const LOG_CHECK_MS = 2000;
const IDLE_CHECK_MS = 100;

/** Serves until a signal, then finishes the requests in hand and closes the database. */
export async function serve(settings: Settings, connection: Connection, webRoot: string): Promise<void> {
  const app = buildApp(settings, connection, webRoot);
  const { disk } = connection;
  if (disk) {
    await answerCommands(app, connection);
    repeatWhileOpen(app, VACUUM_MS, () => disk.vacuum());
    repeatWhileOpen(app, LOG_CHECK_MS, () => disk.shortenLog());
  }
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const address = await app.listen({ port: settings.PORT, host: settings.HOST });
  console.log(`Pickleball Scoreboard is at ${address}`);

  await stopped;
  app.log.info('shutting down');
  // A kept-alive connection would otherwise stay open after its last answer.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_MS).unref();
  await app.close();
}
