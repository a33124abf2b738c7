import { linkSchema, type Link } from '@pickleball/core/assistant/schema';
import { idSchema } from '@pickleball/core/common/schema';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '@/lib/ids';
import { readStored } from '@/services/readStored';

const DEVICE_KEY = 'assistant/key';
const LINK = 'assistant/link';

/** Stored before it is first used, so that a reload in the middle of joining finds the seat its own. */
export async function deviceKey(): Promise<string> {
  const key = (await readStored(DEVICE_KEY, idSchema)) ?? newId();
  // A device that cannot store it can still assist until it is reloaded, and is told so when its link is not saved.
  await AsyncStorage.setItem(DEVICE_KEY, JSON.stringify(key)).catch(() => undefined);
  return key;
}

export function readLink(): Promise<Link | undefined> {
  return readStored(LINK, linkSchema);
}

export function writeLink(link: Link | undefined): Promise<void> {
  return link ? AsyncStorage.setItem(LINK, JSON.stringify(link)) : AsyncStorage.removeItem(LINK);
}
