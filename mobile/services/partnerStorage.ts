import { partnerSchema, type Partner } from '@pickleball/core/schemas/partners';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Under the owner's prefix, so that it is erased with a deleted account's records. */
function keyOf(userId: string): string {
  return `${userId}/partners`;
}

/** Rejects when there is no readable list. */
export async function readPartners(userId: string): Promise<Partner[]> {
  return partnerSchema.array().parse(JSON.parse((await AsyncStorage.getItem(keyOf(userId))) ?? 'null'));
}

export function writePartners(userId: string, partners: Partner[]): Promise<void> {
  return AsyncStorage.setItem(keyOf(userId), JSON.stringify(partners));
}
