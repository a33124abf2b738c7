import { planSchema, type Plan } from '@pickleball/core/plans/schema';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStored } from './readStored';

const keyOf = (userId: string): string => `${userId}/plans`;

/** Only a copy of what the server holds, so one that cannot be read counts as none. */
export function readSeenPlans(userId: string): Promise<Plan[] | undefined> {
  return readStored(keyOf(userId), planSchema.array());
}

export function writeSeenPlans(userId: string, plans: Plan[]): Promise<void> {
  return AsyncStorage.setItem(keyOf(userId), JSON.stringify(plans));
}

export function eraseSeenPlans(userId: string): Promise<void> {
  return AsyncStorage.removeItem(keyOf(userId));
}
