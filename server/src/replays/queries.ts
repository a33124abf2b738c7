import { and, eq, inArray, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { likes, replayImages, replays } from './tables';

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

/** Takes down the matches' replays, with their likes. Call it inside a transaction. */
export async function removeReplaysOfMatches(
  tx: Database,
  ownerId: string,
  matchIds: readonly string[],
): Promise<void> {
  if (matchIds.length === 0) return;
  const ofMatches = and(eq(replays.ownerId, ownerId), inArray(replays.matchId, matchIds));
  await tx.delete(replays).where(and(ofMatches, not(replays.hidden)));
  // A hidden replay is emptied instead, so that publishing it afresh cannot undo the hiding.
  const emptied = await tx
    .update(replays)
    .set({ snapshot: null })
    .where(ofMatches)
    .returning({ slug: replays.slug });
  if (emptied.length === 0) return;
  const slugs = emptied.map(({ slug }) => slug);
  for (const table of [likes, replayImages]) await tx.delete(table).where(inArray(table.slug, slugs));
}
