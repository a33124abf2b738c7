import path from 'node:path';
import { backupCommands } from '../backup/commands';
import type { Connection } from '../db/database';
import { moderationCommands } from '../moderation/commands';
import { userCommands } from '../account/commands';
import { venueCommands } from '../venues/commands';
import { messageOf, type Command } from './command';

const COMMANDS = [...userCommands, ...moderationCommands, ...venueCommands, ...backupCommands];

export type Invocation = { argv: string[]; cwd: string };
export type Outcome = { lines: string[]; error: string | null };

function usageOf({ name, parameters }: Command): string {
  return [name, ...parameters].join(' ');
}

export function helpText(): string {
  const width = Math.max(...COMMANDS.map((command) => usageOf(command).length));
  return [
    'Usage: pickleball-scoreboard [command]',
    'With no command it starts the server. Settings come from the environment.',
    '',
    ...COMMANDS.map((command) => `  ${usageOf(command).padEnd(width)}  ${command.summary}`),
  ].join('\n');
}

export function findCommand([name, ...args]: string[]): Command {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (!command) throw new Error(`There is no command named ${name}.\n\n${helpText()}`);
  const required = command.parameters.filter((parameter) => !parameter.startsWith('['));
  if (args.length < required.length || args.length > command.parameters.length)
    throw new Error(`Usage: pickleball-scoreboard ${usageOf(command)}`);
  return command;
}

export async function runCommand(connection: Connection, { argv, cwd }: Invocation): Promise<Outcome> {
  const lines: string[] = [];
  try {
    await findCommand(argv).run(
      { ...connection, print: (line) => lines.push(line), resolvePath: (file) => path.resolve(cwd, file) },
      argv.slice(1),
    );
    return { lines, error: null };
  } catch (error) {
    return { lines, error: messageOf(error) };
  }
}
