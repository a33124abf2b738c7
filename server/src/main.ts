import path from 'node:path';
import { messageOf } from './commands/command';
import { handToServer } from './commands/mailbox';
import { findCommand, helpText, runCommand, type Outcome } from './commands/runCommand';
import { connect } from './db/connect';
import { withOpened } from './db/database';
import { DataDirInUse } from './db/lock';
import { serve } from './serve';
import { readSettings, type Settings } from './settings';

const MIGRATIONS = path.join(import.meta.dirname, 'migrations');
const WEB_ROOT = path.join(import.meta.dirname, '../web');

async function operate(settings: Settings, argv: string[]): Promise<Outcome> {
  // `npm start` runs in the repository, and names the folder that it was typed in.
  const cwd = (process.env.npm_lifecycle_event === 'start' && process.env.INIT_CWD) || process.cwd();
  const resolvePath = (file: string): string => path.resolve(cwd, file);
  await findCommand(argv).prepare?.({ settings, migrations: MIGRATIONS, resolvePath }, argv.slice(1));
  const invocation = { argv, cwd };
  try {
    return await withOpened(connect(settings, MIGRATIONS), (connection) =>
      runCommand(connection, invocation),
    );
  } catch (error) {
    if (!(error instanceof DataDirInUse)) throw error;
    return handToServer(settings.DATA_DIR, invocation);
  }
}

async function main(argv: string[]): Promise<void> {
  if (['help', '--help', '-h'].includes(argv[0] ?? '')) return console.log(helpText());
  const settings = readSettings(process.env);
  if (argv.length === 0)
    return withOpened(connect(settings, MIGRATIONS), (connection) => serve(settings, connection, WEB_ROOT));
  const { lines, error } = await operate(settings, argv);
  for (const line of lines) console.log(line);
  if (error !== null) throw new Error(error);
}

await main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
