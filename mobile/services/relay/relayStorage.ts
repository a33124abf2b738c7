import { idSchema } from '@pickleball/core/common/schema';
import { heardTapsSchema, type HeardTaps } from '@pickleball/core/relay/remote';
import { newId } from '@/lib/ids';
import type { StoredValue, StoredValues } from '@/services/storedValues';

type StoredId = StoredValue<string | undefined>;

function storedId(key: string, scope: StoredId['scope']): StoredId {
  return { key, scope, schema: idSchema, fallback: undefined };
}

/** The secret by which this device gets its seats back. */
export const SEAT_KEY = storedId('assistant/key', 'device');
/** Names this device in the matches that it scores. */
export const RECORDER_ID = storedId('relay/recorder', 'device');

/** The match that remotes and displays are shown: the last one that was opened in play. */
export const SHOWN_MATCH_ID = storedId('relay/match', 'owner');
/** The secrets of the rooms that this device hosts from match to match. */
export const ROOM_KEYS = {
  remote: storedId('relay/remote', 'owner'),
  display: storedId('relay/display', 'owner'),
};

export const HEARD_TAPS: StoredValue<HeardTaps> = {
  key: 'relay/taps',
  scope: 'owner',
  schema: heardTapsSchema,
  fallback: [],
};

/** An id that has been read, made up on first use. A device that cannot store it keeps it until the app closes. */
export function ownId(values: StoredValues, stored: StoredId): string {
  const known = values.peek(stored)?.value;
  if (known) return known;
  const id = newId();
  values.write(stored, id).catch(() => undefined);
  return id;
}
