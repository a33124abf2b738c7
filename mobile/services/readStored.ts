import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** For working state that can be started afresh. Undefined when it is missing or damaged. */
export async function readStored<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'));
  } catch {
    return undefined;
  }
}
