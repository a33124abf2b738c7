import { and, eq, inArray, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { replays } from './tables';

/** The one test of whether the public may see a replay. The feed's index repeats it. */
export const isPublic: SQL = sql`${not(replays.hidden)} and ${isNotNull(replays.snapshot)}`;

export function isPublicAs(slug: string): SQL | undefined {
  return and(eq(replays.slug, slug), isPublic);
}

/** Keeps a public replay from being removed until the transaction ends. False when there is none. */
export async function holdPublicReplay(tx: Database, slug: string): Promise<boolean> {
  const held = await tx.select({ slug: replays.slug }).from(replays).where(isPublicAs(slug)).for('share');
  return held.length > 0;
}

/** Leaves nothing of deleted matches' replays, hidden or not. */
export async function removeReplaysOfMatches(
  db: Database,
  ownerId: string,
  matchIds: readonly string[],
): Promise<void> {
  await db.delete(replays).where(and(eq(replays.ownerId, ownerId), inArray(replays.matchId, matchIds)));
}
