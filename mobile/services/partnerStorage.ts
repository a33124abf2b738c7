import { partnerSchema, type Partner } from '@pickleball/core/partners/schema';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStored } from './readStored';

const keyOf = (userId: string): string => `${userId}/partners`;

/** Rejects when there is no readable list. */
export async function readPartners(userId: string): Promise<Partner[]> {
  const partners = await readStored(keyOf(userId), partnerSchema.array());
  if (!partners) throw new Error('No partners are stored');
  return partners;
}

export function writePartners(userId: string, partners: Partner[]): Promise<void> {
  return AsyncStorage.setItem(keyOf(userId), JSON.stringify(partners));
}
