import { eq, lt, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { assistTries } from './tables';

const WINDOW_MS = 60_000;

/** Counts first and answers after, so that tries sent together cannot all slip under the limit. */
export async function takeTry(db: Database, key: string, limit: number): Promise<boolean> {
  const now = new Date();
  const isStale = lt(assistTries.since, new Date(now.getTime() - WINDOW_MS));
  const rows = await db
    .insert(assistTries)
    .values({ key, count: 1, since: now })
    .onConflictDoUpdate({
      target: assistTries.key,
      set: {
        count: sql`case when ${isStale} then 1 else ${assistTries.count} + 1 end`,
        since: sql`case when ${isStale} then excluded.since else ${assistTries.since} end`,
      },
    })
    .returning({ count: assistTries.count });
  return onlyRow(rows).count <= limit;
}

export async function returnTry(db: Database, key: string): Promise<void> {
  await db
    .update(assistTries)
    .set({ count: sql`greatest(${assistTries.count} - 1, 0)` })
    .where(eq(assistTries.key, key));
}

export async function sweepTries(db: Database): Promise<void> {
  await db.delete(assistTries).where(lt(assistTries.since, new Date(Date.now() - WINDOW_MS)));
}
