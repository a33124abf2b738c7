import { planSchema, type Plan } from '@pickleball/core/schemas/plan';
import AsyncStorage from '@react-native-async-storage/async-storage';

const keyOf = (userId: string): string => `plans.seen.${userId}`;

/** Only a copy of what the server holds, so one that cannot be read counts as none. */
export async function readSeenPlans(userId: string): Promise<Plan[] | undefined> {
  try {
    return planSchema.array().parse(JSON.parse((await AsyncStorage.getItem(keyOf(userId))) ?? ''));
  } catch {
    return undefined;
  }
}

export function writeSeenPlans(userId: string, plans: Plan[]): Promise<void> {
  return AsyncStorage.setItem(keyOf(userId), JSON.stringify(plans));
}

export function eraseSeenPlans(userId: string): Promise<void> {
  return AsyncStorage.removeItem(keyOf(userId));
}
