import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { identities } from '../account/auth/tables';
import { onlyRow, type Database } from '../db/database';
import { notFound } from '../http/errors';
import { users } from '../account/tables';
import { knownOwners, syncAccounts, type SyncAccount } from './tables';

function hashOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export async function readAccount(db: Database, ownerId: string): Promise<SyncAccount | undefined> {
  return (await db.select().from(syncAccounts).where(eq(syncAccounts.ownerId, ownerId)))[0];
}

/** Holds the account's row until the transaction ends, making it first if need be. */
export async function lockAccount(tx: Database, ownerId: string): Promise<SyncAccount> {
  const lock = (): Promise<SyncAccount[]> =>
    tx.select().from(syncAccounts).where(eq(syncAccounts.ownerId, ownerId)).for('update');
  const [account] = await lock();
  if (account) return account;

  const [signIn] = await tx.select().from(identities).where(eq(identities.userId, ownerId));
  if (!signIn) throw notFound('account');
  const identity = hashOf(`${signIn.provider}:${signIn.subject}`);
  await tx.insert(syncAccounts).values({ ownerId, identity }).onConflictDoNothing();
  await tx
    .insert(knownOwners)
    .values({ hash: hashOf(ownerId) })
    .onConflictDoNothing();
  return onlyRow(await lock());
}

export async function wasDeleted(db: Database, userId: string): Promise<boolean> {
  const isKnown = (await db.$count(knownOwners, eq(knownOwners.hash, hashOf(userId)))) > 0;
  return isKnown && (await db.$count(users, eq(users.id, userId))) === 0;
}
