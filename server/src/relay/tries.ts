import { eq, lt, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { tries } from './tables';

const WINDOW_MS = 60_000;

/** Counts first and answers after, so that tries sent together cannot all slip under the limit. */
export async function takeTry(db: Database, key: string, limit: number): Promise<boolean> {
  const now = new Date();
  const isStale = lt(tries.since, new Date(now.getTime() - WINDOW_MS));
  const rows = await db
    .insert(tries)
    .values({ key, count: 1, since: now })
    .onConflictDoUpdate({
      target: tries.key,
      set: {
        count: sql`case when ${isStale} then 1 else ${tries.count} + 1 end`,
        since: sql`case when ${isStale} then excluded.since else ${tries.since} end`,
      },
    })
    .returning({ count: tries.count });
  return onlyRow(rows).count <= limit;
}

export async function returnTry(db: Database, key: string): Promise<void> {
  await db
    .update(tries)
    .set({ count: sql`greatest(${tries.count} - 1, 0)` })
    .where(eq(tries.key, key));
}

export async function sweepTries(db: Database): Promise<void> {
  await db.delete(tries).where(lt(tries.since, new Date(Date.now() - WINDOW_MS)));
}
