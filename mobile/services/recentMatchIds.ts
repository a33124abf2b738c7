import { parseStored } from '@pickleball/core/records/device';
import { z } from 'zod';
import { device } from './recordStorage';

/*
 * The matches that the Score tab needs at start-up, so that it need not read the whole history first.
 * This is only a hint, which the full listing corrects: losing it, as two tabs can, loses no match.
 */

const MOST_IDS = 30;
const idsSchema = z.array(z.string());
const keyOf = (owner: string): string => `${owner}/recent-matches`;

export async function readRecentMatchIds(owner: string): Promise<string[] | undefined> {
  return idsSchema.safeParse(parseStored(await device.storage.getItem(keyOf(owner)).catch(() => null))).data;
}

export async function writeRecentMatchIds(owner: string, ids: string[]): Promise<void> {
  await device.storage.setItem(keyOf(owner), JSON.stringify(ids.slice(0, MOST_IDS))).catch(() => undefined);
}

export async function addRecentMatchId(owner: string, id: string): Promise<void> {
  const ids = await readRecentMatchIds(owner);
  if (ids && !ids.includes(id)) await writeRecentMatchIds(owner, [id, ...ids]);
}
