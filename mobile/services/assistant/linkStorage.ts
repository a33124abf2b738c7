import { linkSchema, type Link } from '@pickleball/core/assistant/schema';
import { idSchema } from '@pickleball/core/common/schema';
import { newId } from '@/lib/ids';
import type { StoredValue, StoredValues } from '@/services/storedValues';

const DEVICE_KEY: StoredValue<string | undefined> = {
  key: 'assistant/key',
  scope: 'device',
  schema: idSchema,
  fallback: undefined,
};
export const ASSISTANT_LINK: StoredValue<Link | undefined> = {
  key: 'assistant/link',
  scope: 'device',
  schema: linkSchema,
  fallback: undefined,
};

/** Stored before it is first used, so that a reload in the middle of joining finds the seat its own. */
export async function deviceKey(values: StoredValues): Promise<string> {
  const key = (await values.read(DEVICE_KEY)) ?? newId();
  // A device that cannot store it can still assist until it is reloaded, and is told so when its link is not saved.
  await values.write(DEVICE_KEY, key).catch(() => undefined);
  return key;
}
