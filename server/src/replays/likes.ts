import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Likes } from '@pickleball/core/replays/schema';
import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import { holdPublicReplay } from './queries';
import { likes, replays } from './tables';

/** For a query on `replays`. Likes are counted, not tallied, so the count follows a liker's deleted account. */
export function likeColumns(
  db: Database,
  viewerId: string | undefined,
): { likeCount: SQL<number>; liked: SQL<boolean> } {
  const ofReplay = eq(likes.slug, replays.slug);
  // Counted too, since PostgreSQL answers an `exists` here by reading every like that the viewer ever gave.
  const own = db.$count(likes, and(ofReplay, viewerId ? eq(likes.userId, viewerId) : sql`false`));
  return { likeCount: db.$count(likes, ofReplay), liked: sql<boolean>`${own} > 0` };
}

/** Sets the like rather than toggling it, so a retry changes nothing. */
export function setLike(db: Database, userId: string, slug: string, liked: boolean): Promise<Likes> {
  return db.transaction(async (tx) => {
    if (!(await holdPublicReplay(tx, slug))) throw notFound('replay');
    if (liked) await tx.insert(likes).values({ slug, userId }).onConflictDoNothing();
    else await tx.delete(likes).where(and(eq(likes.slug, slug), eq(likes.userId, userId)));
    return { liked, likeCount: await tx.$count(likes, eq(likes.slug, slug)) };
  });
}
