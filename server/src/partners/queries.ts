import { and, asc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Partner } from '@pickleball/core/partners/schema';
import type { Database } from '../db/database';
import { publicUserColumns } from '../account/profile';
import { users } from '../account/tables';
import { partnerships } from './tables';

function pairOf(one: string, other: string): { userA: string; userB: string } {
  return one < other ? { userA: one, userB: other } : { userA: other, userB: one };
}

function isPair(one: string, other: string): SQL | undefined {
  const { userA, userB } = pairOf(one, other);
  return and(eq(partnerships.userA, userA), eq(partnerships.userB, userB));
}

async function selectPartners(db: Database, userId: string, which: SQL | undefined): Promise<Partner[]> {
  const { userA, userB, createdAt } = partnerships;
  const rows = await db
    .select({ ...publicUserColumns, since: createdAt })
    .from(partnerships)
    .innerJoin(users, eq(users.id, sql`case when ${eq(userA, userId)} then ${userB} else ${userA} end`))
    .where(which)
    .orderBy(asc(createdAt), asc(users.id));
  return rows.map((row) => ({ ...row, since: row.since.getTime() }));
}

/** The oldest partnership first. */
export function listPartners(db: Database, userId: string): Promise<Partner[]> {
  return selectPartners(db, userId, or(eq(partnerships.userA, userId), eq(partnerships.userB, userId)));
}

export async function partnerIdsOf(db: Database, userId: string): Promise<string[]> {
  return (await listPartners(db, userId)).map(({ id }) => id);
}

export async function findPartner(
  db: Database,
  userId: string,
  otherId: string,
): Promise<Partner | undefined> {
  return (await selectPartners(db, userId, isPair(userId, otherId)))[0];
}

/** Makes transactions about these two take turns, so that an invite cannot slip past a block. */
export async function lockPair(tx: Database, one: string, other: string): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, [one, other]))
    .orderBy(users.id)
    .for('no key update');
}

export async function startPartnership(db: Database, one: string, other: string): Promise<void> {
  await db.insert(partnerships).values(pairOf(one, other)).onConflictDoNothing();
}

export async function endPartnership(db: Database, one: string, other: string): Promise<void> {
  await db.delete(partnerships).where(isPair(one, other));
}
