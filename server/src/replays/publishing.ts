import { randomBytes } from 'node:crypto';
import { and, eq, isNotNull, not } from 'drizzle-orm';
import { isPublishable, resultOf, snapshotOf } from '@pickleball/core/replays/snapshot';
import { fingerprintOf } from '@pickleball/core/replays/publicCopy';
import { unpackMatch } from '@pickleball/core/scoring/schema';
import { replayPath, type Publication } from '@pickleball/core/replays/schema';
import type { Database } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import { reopenReplayReports } from '../moderation/reports';
import { readStoredMatch } from '../replica/queries';
import { syncAccounts } from '../replica/tables';
import { isMatchHidden, isOfMatch } from './queries';
import { hiddenMatches, likes, replayImages, replays } from './tables';

const SLUG_BYTES = 8;

export async function readPublication(
  db: Database,
  ownerId: string,
  matchId: string,
  origin: string,
): Promise<Publication> {
  const { slug, title, hidden, snapshot } = replays;
  const [replay] = await db
    .select({ slug, title, hidden, isUp: isNotNull(snapshot).mapWith(Boolean) })
    .from(replays)
    .where(and(eq(replays.ownerId, ownerId), eq(replays.matchId, matchId)));
  if (replay?.hidden) return { status: 'hidden', canUnpublish: replay.isUp };
  if (!replay?.isUp) return { status: 'unpublished' };
  return {
    status: 'published',
    slug: replay.slug,
    title: replay.title,
    url: origin + replayPath(replay.slug),
  };
}

/** Publishes the server's own copy of the match. A second time keeps the link, the likes and the place in the feed. */
export function publish(db: Database, ownerId: string, matchId: string, title: string): Promise<void> {
  return db.transaction(async (tx) => {
    // Sync locks this row to delete a match, so a deletion cannot slip between the read and the write.
    await tx.select().from(syncAccounts).where(eq(syncAccounts.ownerId, ownerId)).for('share');
    const stored = await readStoredMatch(tx, ownerId, matchId);
    if (!stored) throw notFound('match');
    const match = unpackMatch(stored);
    if (!isPublishable(match))
      throw new ApiError(
        409,
        'match_not_finished',
        'Only a match that has ended, with a rally in it, is published',
      );
    const fingerprint = fingerprintOf(stored.log);
    if (await isMatchHidden(tx, ownerId, fingerprint)) throw hiddenByModerator();
    const content = { title, fingerprint, result: resultOf(match), snapshot: snapshotOf(match) };
    const [written] = await tx
      .insert(replays)
      // Hex, since chat apps drop a link's trailing hyphen or underscore.
      .values({ slug: randomBytes(SLUG_BYTES).toString('hex'), ownerId, matchId, ...content })
      .onConflictDoUpdate({
        target: [replays.ownerId, replays.matchId],
        set: content,
        setWhere: not(replays.hidden),
      })
      .returning({ slug: replays.slug });
    if (!written) throw hiddenByModerator();
    await reopenReplayReports(tx, ownerId, fingerprint, written.slug);
  });
}

function hiddenByModerator(): ApiError {
  return new ApiError(403, 'replay_hidden', 'A moderator has hidden this replay');
}

/** Hides or restores a replay with its owner's copies of the match under other ids, and returns their slugs. */
export async function setMatchHidden(tx: Database, slug: string, hidden: boolean): Promise<string[]> {
  const [replay] = await tx
    .select({ ownerId: replays.ownerId, fingerprint: replays.fingerprint })
    .from(replays)
    .where(eq(replays.slug, slug));
  if (!replay) throw notFound('replay');
  const { ownerId, fingerprint } = replay;
  // Publishing shares this row, so no copy can slip in unhidden.
  await tx.select().from(syncAccounts).where(eq(syncAccounts.ownerId, ownerId)).for('update');
  if (!hidden) await tx.delete(hiddenMatches).where(isOfMatch(hiddenMatches, ownerId, fingerprint));
  const copies = await tx
    .update(replays)
    .set({ hidden })
    .where(isOfMatch(replays, ownerId, fingerprint))
    .returning({ slug: replays.slug });
  return copies.map((copy) => copy.slug);
}

/** Takes the replay down with its likes. */
export function unpublish(db: Database, ownerId: string, by: 'matchId' | 'slug', key: string): Promise<void> {
  const ofMatch = and(eq(replays.ownerId, ownerId), eq(replays[by], key));
  return db.transaction(async (tx) => {
    await tx.delete(replays).where(and(ofMatch, not(replays.hidden)));
    // A hidden replay is emptied instead, so that publishing it afresh cannot undo the hiding.
    const [emptied] = await tx.update(replays).set({ snapshot: null }).where(ofMatch).returning();
    if (!emptied) return;
    for (const table of [likes, replayImages]) await tx.delete(table).where(eq(table.slug, emptied.slug));
  });
}
