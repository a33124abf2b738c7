import type { Recording } from '@pickleball/core/analysis/recording';
import { idSchema } from '@pickleball/core/common/schema';
import { recordingSchema } from '@pickleball/core/analysis/markSchema';
import { roomSeatSchema, type RoomSeat } from '@pickleball/core/relay/hostRoom';
import { z } from 'zod';
import type { StoredValue, StoredValues } from '@/services/storedValues';

/** What this phone holds about a match that it records. It is never synced. */
export interface Recorder {
  recording: Recording;
  /** The secret of the match's assistant room, from the first invitation on. */
  roomKey?: string;
  /** Stored, so that a recorder reloaded without a signal still knows whose marks it lacks. */
  seats: RoomSeat[];
}

const PREFIX = 'recording/';
export const RECORDINGS_KEPT = 5;

const storedSchema = z.object({
  savedAt: z.number(),
  recording: recordingSchema,
  roomKey: idSchema.optional(),
  seats: z.array(roomSeatSchema).default([]),
});

function recorderOf(matchId: string): StoredValue<(Recorder & { savedAt: number }) | undefined> {
  return { key: PREFIX + matchId, scope: 'device', schema: storedSchema, fallback: undefined };
}

export function readRecorder(values: StoredValues, matchId: string): Promise<Recorder | undefined> {
  return values.read(recorderOf(matchId));
}

export function writeRecorder(values: StoredValues, matchId: string, recorder: Recorder): Promise<void> {
  return values.write(recorderOf(matchId), { ...recorder, savedAt: Date.now() });
}

/** Keeps the latest few besides `matchId`'s. An older match loses only the marks of an unfinished rally. */
export async function pruneRecorders(values: StoredValues, matchId: string): Promise<void> {
  const others = (await values.keysAfter(PREFIX)).filter((id) => id !== matchId).map(recorderOf);
  if (others.length < RECORDINGS_KEPT) return;
  const dated = await Promise.all(
    others.map(async (stored) => ({ stored, savedAt: (await values.read(stored))?.savedAt ?? 0 })),
  );
  dated.sort((first, second) => second.savedAt - first.savedAt);
  for (const { stored } of dated.slice(RECORDINGS_KEPT - 1)) await values.write(stored, undefined);
}

/** These keys name no owner, so that an open rally outlives a guest's sign-in. They go once their match has. */
export async function eraseOrphanedRecorders(
  values: StoredValues,
  hasMatch: (id: string) => Promise<boolean>,
): Promise<void> {
  for (const matchId of await values.keysAfter(PREFIX))
    if (!(await hasMatch(matchId))) await values.write(recorderOf(matchId), undefined);
}
