import { desc, eq, sql } from 'drizzle-orm';
import type { Content, Hideable, ModerationPage } from '@pickleball/core/moderation/schema';
import { users } from '../account/tables';
import type { Database } from '../db/database';
import { notFound } from '../http/errors';
import { setMediaHidden } from '../media/attachments';
import { setMatchHidden } from '../replays/publishing';
import { replays } from '../replays/tables';
import { reviews } from '../venues/tables';
import { withContent } from './content';
import { pageOf, ROWS_TO_READ } from './paging';
import { closeReports } from './reports';

type Kind = Hideable['kind'];

/** Each returns the ids of all that it changed. */
const HIDERS: Record<Kind, (tx: Database, id: string, hidden: boolean) => Promise<string[]>> = {
  async review(tx, id, hidden) {
    const [review] = await tx
      .update(reviews)
      .set({ hidden })
      .where(eq(reviews.id, id))
      .returning({ photoKeys: reviews.photoKeys, deleted: reviews.deleted });
    if (!review) throw notFound('review');
    if (review.deleted && !hidden) await tx.delete(reviews).where(eq(reviews.id, id));
    await setMediaHidden(tx, review.photoKeys, hidden);
    return [id];
  },
  replay: setMatchHidden,
};

/** Hiding also closes the reports about it. */
export function setHidden(db: Database, target: Hideable, hidden: boolean): Promise<void> {
  return db.transaction(async (tx) => {
    const ids = await HIDERS[target.kind](tx, target.id, hidden);
    if (hidden) for (const id of ids) await closeReports(tx, { ...target, id });
  });
}

/** Members stopped from posting, then what is hidden, the most recently posted first. */
export async function listHidden(db: Database, offset: number): Promise<ModerationPage<Content>> {
  const hidden = db
    .select({
      kind: sql<Content['kind']>`'review'`.as('kind'),
      id: sql<string>`${reviews.id}::text`.as('id'),
      postedAt: reviews.createdAt,
    })
    .from(reviews)
    .where(eq(reviews.hidden, true))
    .unionAll(
      db
        .select({
          kind: sql<Content['kind']>`'replay'`.as('kind'),
          id: replays.slug,
          postedAt: replays.publishedAt,
        })
        .from(replays)
        .where(eq(replays.hidden, true)),
    )
    .unionAll(
      db
        .select({
          kind: sql<Content['kind']>`'user'`.as('kind'),
          id: sql<string>`${users.id}::text`.as('id'),
          postedAt: users.createdAt,
        })
        .from(users)
        .where(eq(users.postingStopped, true)),
    )
    .as('hidden');
  const rows = await db
    .select({ kind: hidden.kind, id: hidden.id })
    .from(hidden)
    .orderBy(desc(eq(hidden.kind, 'user')), desc(hidden.postedAt), desc(hidden.id))
    .limit(ROWS_TO_READ)
    .offset(offset);
  const { items, next } = pageOf(rows, offset);
  return { items: await withContent(db, items), next };
}
