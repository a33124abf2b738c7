import { z } from 'zod';
import { idSchema } from '../common/schema';
import { parseStored } from './device';
import { progressKey } from './layout';
import type { Repository } from './repository';
import { historyMarkSchema } from './schema';

const progressSchema = z.object({
  deviceId: idSchema,
  cursor: z.int().min(0),
  seen: z.int().min(0),
  /** Set by the server's first answer. */
  identity: z.string().optional(),
  /** While older records are still to be fetched, where they start. */
  history: historyMarkSchema.optional(),
});

/** How far a member's device has synced. */
export type Progress = z.infer<typeof progressSchema>;

export async function readProgress(records: Repository, owner: string): Promise<Progress | undefined> {
  const [text] = await (await records.disk()).read([progressKey(owner)]);
  return progressSchema.safeParse(parseStored(text)).data;
}

export function hasWholeHistory(progress: Progress | undefined): boolean {
  return progress?.identity !== undefined && !progress.history;
}
