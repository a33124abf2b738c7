import { userSchema, type User } from '@pickleball/core/account/schema';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { readSecret, writeSecret } from '@/lib/secrets';
import { readStored } from '@/services/readStored';
import type { Account } from '@/slices/accountSlice';

const USER_KEY = 'account.user';
const TOKEN_KEY = 'account.token';
export const ACCOUNT_KEYS = [USER_KEY, TOKEN_KEY];

/** The token names its user, because the two keys are not written at the same instant. */
const storedTokenSchema = z.object({ userId: z.string(), token: z.string() });

/** A token that is missing or unreadable counts as expired, so the user's records still show. */
export async function readAccount(): Promise<Account | null> {
  const user = await readStored(USER_KEY, userSchema);
  if (!user) return null;
  const stored = await readStored(TOKEN_KEY, storedTokenSchema, readSecret);
  return { user, token: stored?.userId === user.id ? stored.token : null };
}

function writeUser(user: User): Promise<void> {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Never signs anyone in: another tab may have signed this user out since the request was sent. */
export async function updateStoredUser(user: User): Promise<void> {
  if ((await readStored(USER_KEY, userSchema))?.id === user.id) await writeUser(user);
}

export function eraseToken(): Promise<void> {
  return writeSecret(TOKEN_KEY, null);
}

export async function writeAccount(user: User, token: string): Promise<void> {
  await writeSecret(TOKEN_KEY, JSON.stringify({ userId: user.id, token }));
  await writeUser(user);
}

export async function eraseAccount(): Promise<void> {
  await Promise.all([AsyncStorage.removeItem(USER_KEY), eraseToken()]);
}
