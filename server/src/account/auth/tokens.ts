import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { isStorageFull, type Database } from '../../db/database';
import { users, type Member } from '../tables';
import { authTokens } from './tables';

const DAY_MS = 86_400_000;
/** Counted from the last day of use. */
const LIFETIME_MS = 90 * DAY_MS;

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function issueToken(db: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.delete(authTokens).where(and(eq(authTokens.userId, userId), lt(authTokens.expiresAt, new Date())));
  await db
    .insert(authTokens)
    .values({ hash: hashOf(token), userId, expiresAt: new Date(Date.now() + LIFETIME_MS) });
  return token;
}

export async function memberOfToken(db: Database, token: string): Promise<Member | null> {
  const isToken = eq(authTokens.hash, hashOf(token));
  const [found] = await db
    .select({ member: users, expiresAt: authTokens.expiresAt })
    .from(authTokens)
    .innerJoin(users, eq(users.id, authTokens.userId))
    .where(and(isToken, gt(authTokens.expiresAt, new Date())));
  if (!found) return null;
  const renewed = new Date(Date.now() + LIFETIME_MS);
  if (renewed.getTime() - found.expiresAt.getTime() > DAY_MS)
    await db
      .update(authTokens)
      .set({ expiresAt: renewed })
      .where(isToken)
      .catch((error: unknown) => {
        if (!isStorageFull(error)) throw error;
      });
  return found.member;
}

export async function isOfDeletedAccount(db: Database, token: string): Promise<boolean> {
  return (
    (await db.$count(authTokens, and(eq(authTokens.hash, hashOf(token)), isNull(authTokens.userId)))) > 0
  );
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  await db.delete(authTokens).where(eq(authTokens.hash, hashOf(token)));
}
