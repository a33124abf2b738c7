import path from 'node:path';
import { handToServer } from './commands/mailbox';
import { findCommand, helpText, messageOf, runCommand, type Outcome } from './commands/runCommand';
import { connect } from './db/connect';
import type { Connection } from './db/database';
import { DataDirInUse } from './db/lock';
import { serve } from './serve';
import { readSettings, type Settings } from './settings';

const MIGRATIONS = path.join(import.meta.dirname, 'migrations');
const WEB_ROOT = path.join(import.meta.dirname, '../web');

async function withConnection<Result>(
  settings: Settings,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const connection = await connect(settings, MIGRATIONS);
  return work(connection).finally(() => connection.close());
}

async function operate(settings: Settings, argv: string[]): Promise<Outcome> {
  await findCommand(argv).prepare?.(settings, argv.slice(1));
  const invocation = { argv, cwd: process.cwd() };
  try {
    return await withConnection(settings, (connection) => runCommand(connection, invocation));
  } catch (error) {
    if (!(error instanceof DataDirInUse)) throw error;
    return handToServer(settings.DATA_DIR, invocation);
  }
}

async function main(argv: string[]): Promise<void> {
  if (['help', '--help', '-h'].includes(argv[0] ?? '')) return console.log(helpText());
  const settings = readSettings(process.env);
  if (argv.length === 0)
    return withConnection(settings, (connection) => serve(settings, connection, WEB_ROOT));
  const { lines, error } = await operate(settings, argv);
  for (const line of lines) console.log(line);
  if (error !== null) throw new Error(error);
}

await main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
