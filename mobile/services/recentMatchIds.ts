import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { readStored } from './readStored';

/*
 * The matches that the Score tab needs at start-up, so that it need not read the whole history first.
 * This is only a hint, which the full listing corrects: losing it, as two tabs can, loses no match.
 */

const MOST_IDS = 30;
const idsSchema = z.array(z.string());
const keyOf = (owner: string): string => `${owner}/recent-matches`;

export function readRecentMatchIds(owner: string): Promise<string[] | undefined> {
  return readStored(keyOf(owner), idsSchema);
}

export async function writeRecentMatchIds(owner: string, ids: string[]): Promise<void> {
  await AsyncStorage.setItem(keyOf(owner), JSON.stringify(ids.slice(0, MOST_IDS))).catch(() => undefined);
}

export async function addRecentMatchId(owner: string, id: string): Promise<void> {
  const ids = await readRecentMatchIds(owner);
  if (ids && !ids.includes(id)) await writeRecentMatchIds(owner, [id, ...ids]);
}
