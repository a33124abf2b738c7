import { userSchema, type User } from '@pickleball/core/account/schema';
import { parseStored } from '@pickleball/core/replica/device';
import { z } from 'zod';
import { readSecret, writeSecret } from '@/lib/secrets';
import type { StoredValue, StoredValues } from '@/services/storedValues';

/** A user without a token is one whose sign-in expired. Their records stay on show until they sign out. */
export interface Account {
  user: User;
  token: string | null;
}

const USER: StoredValue<User | undefined> = {
  key: 'account.user',
  scope: 'device',
  schema: userSchema,
  fallback: undefined,
};
const TOKEN_KEY = 'account.token';
export const ACCOUNT_KEYS = [USER.key, TOKEN_KEY];

/** The token names its user, because the two keys are not written at the same instant. */
const storedTokenSchema = z.object({ userId: z.string(), token: z.string() });

/** A token that is missing or unreadable counts as expired, so the user's records still show. */
export async function readAccount(values: StoredValues): Promise<Account | null> {
  const user = await values.read(USER);
  if (!user) return null;
  const stored = storedTokenSchema.safeParse(parseStored(await readSecret(TOKEN_KEY).catch(() => null))).data;
  return { user, token: stored?.userId === user.id ? stored.token : null };
}

/** Never signs anyone in: another tab may have signed this user out since the request was sent. */
export function updateStoredUser(values: StoredValues, user: User): Promise<void> {
  return values.update(USER, (stored) => (stored?.id === user.id ? user : stored));
}

export function eraseToken(): Promise<void> {
  return writeSecret(TOKEN_KEY, null);
}

export async function writeAccount(values: StoredValues, user: User, token: string): Promise<void> {
  await writeSecret(TOKEN_KEY, JSON.stringify({ userId: user.id, token }));
  await values.write(USER, user);
}

export async function eraseAccount(values: StoredValues): Promise<void> {
  await Promise.all([values.write(USER, undefined), eraseToken()]);
}

const UNREVOKED_KEY = 'account.unrevoked';

/** Tokens that were signed out, of which the server has yet to hear. They still work, so they stay secret. */
export async function readUnrevokedTokens(): Promise<string[]> {
  return (await readSecret(UNREVOKED_KEY))?.split(' ') ?? [];
}

export async function changeUnrevokedTokens(change: (tokens: string[]) => string[]): Promise<void> {
  await writeSecret(UNREVOKED_KEY, change(await readUnrevokedTokens()).join(' ') || null);
}

/** Accounts that were deleted while signed in here, whose records wait for the user to keep or erase them. */
export const DELETED_ACCOUNTS: StoredValue<string[]> = {
  key: 'account.deleted',
  scope: 'device',
  schema: z.array(z.string()),
  fallback: [],
};
