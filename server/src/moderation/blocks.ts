import { and, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { PublicUser } from '@pickleball/core/account/schema';
import type { Database } from '../db/database';
import { endPartnership, lockPair } from '../partners/queries';
import { publicUserColumns } from '../account/profile';
import { users } from '../account/tables';
import { blocks } from './tables';

function isBlock(blockerId: string | Column, blocked: string | Column): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blocked));
}

/** A condition that leaves out the rows whose author the viewer has blocked. */
export function notBlocked(viewerId: string | Column, authorId: Column): SQL {
  return sql`not exists (select 1 from ${blocks} where ${isBlock(viewerId, authorId)})`;
}

/** A condition that leaves out the rows in which either member has blocked the other. */
export function neitherBlocks(one: Column, other: Column): SQL {
  return sql`(${notBlocked(one, other)} and ${notBlocked(other, one)})`;
}

export async function hasBlocked(db: Database, blockerId: string, blockedId: string): Promise<boolean> {
  return (await db.$count(blocks, isBlock(blockerId, blockedId))) > 0;
}

export function listBlocked(db: Database, blockerId: string): Promise<PublicUser[]> {
  return db
    .select(publicUserColumns)
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt));
}

export function block(db: Database, blockerId: string, blockedId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockPair(tx, blockerId, blockedId);
    await tx.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    await endPartnership(tx, blockerId, blockedId);
  });
}

export async function unblock(db: Database, blockerId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(isBlock(blockerId, blockedId));
}
