import { DrizzleQueryError } from 'drizzle-orm';
import { isStorageFull, STORAGE_FULL, type Connection } from '../db/database';
import type { Settings } from '../settings';

type Caller = {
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
  prepare?(context: Caller & { settings: Settings; migrations: string }, args: string[]): Promise<void>;
  run(context: Caller & Connection & { print(line: string): void }, args: string[]): Promise<void>;
};

const FILE_PROBLEMS: Record<string, (file: string) => string> = {
  ENOENT: (file) => `There is no file or folder at ${file}.`,
  EEXIST: (file) => `${file} already exists.`,
  EISDIR: (file) => `${file} is a folder, not a file.`,
  ENOTDIR: (file) => `Part of ${file} is a file, not a folder.`,
  EACCES: (file) => `This user may not open ${file}.`,
  EROFS: (file) => `${file} is on a disk that cannot be written.`,
  ENOSPC: () => 'The disk is full.',
};

export function messageOf(error: unknown): string {
  if (isStorageFull(error)) return STORAGE_FULL;
  if (error instanceof DrizzleQueryError) return messageOf(error.cause);
  if (error instanceof AggregateError) return error.errors.map(messageOf).join('; ');
  if (!(error instanceof Error)) return String(error);
  const { code = '', path = 'That' } = error as NodeJS.ErrnoException;
  return FILE_PROBLEMS[code]?.(path) ?? error.message;
}
