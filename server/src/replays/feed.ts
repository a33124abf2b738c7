import { and, desc, eq, sql } from 'drizzle-orm';
import {
  FEED_PAGE_SIZE,
  type FeedCursor,
  type FeedPage,
  type PublicReplay,
} from '@pickleball/core/replays/schema';
import type { Database } from '../db/database';
import { notBlocked } from '../moderation/blocks';
import { users } from '../account/tables';
import { likeColumns } from './likes';
import { isPublic, isPublicAs } from './queries';
import { replays } from './tables';

/** The allow-list of what anyone may read of a replay and its owner. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives the row type from it.
function entryColumns(db: Database, viewerId: string | undefined) {
  return {
    slug: replays.slug,
    title: replays.title,
    ownerName: users.displayName,
    isOwn: sql<boolean>`${viewerId ? eq(replays.ownerId, viewerId) : sql`false`}`,
    publishedAt: sql`${replays.publishedAt}`.mapWith((instant: string) => new Date(instant).getTime()),
    result: replays.result,
    ...likeColumns(db, viewerId),
  };
}

export async function readFeed(
  db: Database,
  viewerId: string | undefined,
  after: FeedCursor,
): Promise<FeedPage> {
  const rows = await db
    .select(entryColumns(db, viewerId))
    .from(replays)
    .innerJoin(users, eq(users.id, replays.ownerId))
    .where(
      and(
        isPublic,
        viewerId ? notBlocked(viewerId, replays.ownerId) : undefined,
        after &&
          sql`(${replays.publishedAt}, ${replays.slug}) < (${new Date(after.publishedAt).toISOString()}, ${after.slug})`,
      ),
    )
    .orderBy(desc(replays.publishedAt), desc(replays.slug))
    .limit(FEED_PAGE_SIZE + 1);
  const entries = rows.slice(0, FEED_PAGE_SIZE);
  const last = rows.length > FEED_PAGE_SIZE ? entries.at(-1) : undefined;
  return { entries, next: last ? `${last.publishedAt}.${last.slug}` : null };
}

export async function readReplay(
  db: Database,
  viewerId: string | undefined,
  slug: string,
): Promise<PublicReplay | undefined> {
  const [row] = await db
    .select({ ...entryColumns(db, viewerId), snapshot: replays.snapshot })
    .from(replays)
    .innerJoin(users, eq(users.id, replays.ownerId))
    .where(isPublicAs(slug));
  return row?.snapshot ? { ...row, snapshot: row.snapshot } : undefined;
}
