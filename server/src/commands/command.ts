import type { Connection, Database } from '../db/database';
import type { Settings } from '../settings';

type CommandContext = {
  db: Database;
  embedded: Connection['embedded'];
  print(line: string): void;
  /** The command may run inside the server, so a file argument must be resolved with this. */
  resolvePath(file: string): string;
};

/** An operator's `pickleball-scoreboard <name> <parameters>`. It fails by throwing an Error that says why. */
export type Command = {
  name: string;
  /** Such as `['<file>', '[limit]']`. Their count is checked before `run`. */
  parameters: string[];
  summary: string;
  /** For work that must come before the database is opened. */
  prepare?(settings: Settings, args: string[]): Promise<void>;
  run(context: CommandContext, args: string[]): Promise<void>;
};
