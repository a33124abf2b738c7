import { parseStored } from '@pickleball/core/replica/device';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** For state that can be started afresh, so never for a record. Undefined when it is missing or damaged. */
export async function readStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
  read: (key: string) => Promise<string | null> = (name) => AsyncStorage.getItem(name),
): Promise<Value | undefined> {
  return schema.safeParse(parseStored(await read(key).catch(() => null))).data;
}
