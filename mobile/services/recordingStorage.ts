import type { Recording } from '@pickleball/core/analysis/recording';
import { keysAfter } from '@pickleball/core/replica/device';
import { idSchema } from '@pickleball/core/common/schema';
import { recordingSchema } from '@pickleball/core/analysis/markSchema';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { readStored } from './readStored';

/** What this phone holds about a match that it records. It is never synced. */
export interface Recorder {
  recording: Recording;
  /** The secret of the match's assistant room, from the first invitation on. */
  roomKey?: string;
}

const PREFIX = 'recording/';
export const RECORDINGS_KEPT = 5;

const storedSchema = z.object({
  savedAt: z.number(),
  recording: recordingSchema,
  roomKey: idSchema.optional(),
});

export function readRecorder(matchId: string): Promise<Recorder | undefined> {
  return readStored(PREFIX + matchId, storedSchema);
}

export function writeRecorder(matchId: string, recorder: Recorder): Promise<void> {
  return AsyncStorage.setItem(PREFIX + matchId, JSON.stringify({ ...recorder, savedAt: Date.now() }));
}

/** Keeps the latest few besides `matchId`'s. An older match loses only the marks of an unfinished rally. */
export async function pruneRecorders(matchId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(PREFIX) && key !== PREFIX + matchId,
  );
  if (keys.length < RECORDINGS_KEPT) return;
  const dated = await Promise.all(
    keys.map(async (key) => ({ key, savedAt: (await readStored(key, storedSchema))?.savedAt ?? 0 })),
  );
  dated.sort((first, second) => second.savedAt - first.savedAt);
  await AsyncStorage.multiRemove(dated.slice(RECORDINGS_KEPT - 1).map(({ key }) => key));
}

/** These keys name no owner, so that an open rally outlives a guest's sign-in. They go once their match has. */
export async function eraseOrphanedRecorders(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  for (const matchId of keysAfter(PREFIX, keys))
    if (!keys.some((key) => key.endsWith(`/match/${matchId}`)))
      await AsyncStorage.removeItem(PREFIX + matchId);
}
