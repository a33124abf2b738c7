import { and, eq, inArray, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { hiddenMatches, replays } from './tables';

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

/** Leaves nothing of deleted matches' replays but the fingerprints of hidden ones. */
export async function removeReplaysOfMatches(
  db: Database,
  ownerId: string,
  matchIds: readonly string[],
): Promise<void> {
  const { hidden, fingerprint } = replays;
  const removed = await db
    .delete(replays)
    .where(and(eq(replays.ownerId, ownerId), inArray(replays.matchId, matchIds)))
    .returning({ hidden, fingerprint });
  const kept = removed
    .filter((replay) => replay.hidden)
    .map((replay) => ({ ownerId, fingerprint: replay.fingerprint }));
  if (kept.length > 0) await db.insert(hiddenMatches).values(kept).onConflictDoNothing();
}

export function isOfMatch(
  table: typeof replays | typeof hiddenMatches,
  ownerId: string,
  fingerprint: string,
): SQL | undefined {
  return and(eq(table.ownerId, ownerId), eq(table.fingerprint, fingerprint));
}

/** Whether a moderator has hidden this member's replay of the match, under whatever id. */
export async function isMatchHidden(db: Database, ownerId: string, fingerprint: string): Promise<boolean> {
  return (
    (await db.$count(replays, and(isOfMatch(replays, ownerId, fingerprint), replays.hidden))) > 0 ||
    (await db.$count(hiddenMatches, isOfMatch(hiddenMatches, ownerId, fingerprint))) > 0
  );
}
