import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { readStored } from './readStored';

const keyOf = (userId: string): string => `${userId}/announced`;
const idsSchema = z.array(z.string());

/** The invitations last announced, so that a dismissal which never reached the server announces nothing twice. */
export async function readAnnouncedIds(userId: string): Promise<string[]> {
  return (await readStored(keyOf(userId), idsSchema)) ?? [];
}

export function writeAnnouncedIds(userId: string, ids: string[]): Promise<void> {
  return AsyncStorage.setItem(keyOf(userId), JSON.stringify(ids));
}
