import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Connection } from '../db/database';
import { stateOfHolder } from '../db/lock';
import { repeatWhileOpen } from '../http/repeat';
import type { App } from '../http/types';
import { runCommand, type Invocation, type Outcome } from './runCommand';

// Only one process may open the embedded database, so a command is handed to the running server as a file
// in DATA_DIR. Whoever can write there could already change the database, and no port is opened.
// A file goes from .waiting to .running, and is then replaced by .done.

const POLL_MS = 200;
const PICK_UP_MS = 30_000;

function mailboxIn(dataDir: string): string {
  return path.join(dataDir, 'commands');
}

async function writeWhole(file: string, content: Invocation | Outcome): Promise<void> {
  await fs.writeFile(`${file}.partial`, JSON.stringify(content));
  await fs.rename(`${file}.partial`, file);
}

export async function answerCommands(app: App, connection: Connection): Promise<void> {
  const mailbox = mailboxIn(app.settings.DATA_DIR);
  await fs.rm(mailbox, { recursive: true, force: true });
  await fs.mkdir(mailbox, { mode: 0o700 });
  repeatWhileOpen(app, POLL_MS, async () => {
    const waiting = (await fs.readdir(mailbox)).find((name) => name.endsWith('.waiting'));
    if (!waiting) return;
    const stem = path.join(mailbox, path.parse(waiting).name);
    await fs.rename(`${stem}.waiting`, `${stem}.running`);
    const invocation: Invocation = JSON.parse(await fs.readFile(`${stem}.running`, 'utf8'));
    await writeWhole(`${stem}.done`, await runCommand(connection, invocation));
    await fs.rm(`${stem}.running`, { force: true });
  });
}

export async function handToServer(dataDir: string, invocation: Invocation): Promise<Outcome> {
  const stem = path.join(mailboxIn(dataDir), randomUUID());
  const deadline = Date.now() + PICK_UP_MS;
  await fs.mkdir(mailboxIn(dataDir), { recursive: true, mode: 0o700 });
  await writeWhole(`${stem}.waiting`, invocation);
  while (!existsSync(`${stem}.done`)) {
    if (Date.now() > deadline && !existsSync(`${stem}.running`) && !existsSync(`${stem}.done`)) {
      await fs.rm(`${stem}.waiting`, { force: true });
      throw new Error('DATA_DIR is in use, but no server took the command. Try again.');
    }
    if ((await stateOfHolder(dataDir)) === 'dead')
      throw new Error('The server was killed before the command finished. Run it again.');
    await sleep(POLL_MS);
  }
  const outcome: Outcome = JSON.parse(await fs.readFile(`${stem}.done`, 'utf8'));
  await fs.rm(`${stem}.done`);
  return outcome;
}
