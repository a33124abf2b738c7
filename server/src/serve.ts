import { buildApp } from './app';
import { answerCommands } from './commands/mailbox';
import type { Connection } from './db/database';
import type { Settings } from './settings';

const SHUTDOWN_MS = 10_000;
const IDLE_CHECK_MS = 100;

/** Serves until a signal, then finishes the requests in hand and closes the database. */
export async function serve(settings: Settings, connection: Connection, webRoot: string): Promise<void> {
  const app = buildApp(settings, connection, webRoot);
  if (connection.embedded) await answerCommands(app, connection);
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
