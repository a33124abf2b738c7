import { eq, inArray, isNull } from 'drizzle-orm';
import { scoreLine } from '@pickleball/core/replays/snapshot';
import type { ContentDetails, Target } from '@pickleball/core/moderation/schema';
import type { Database } from '../db/database';
import { ApiError, notFound } from '../http/errors';
import { replays } from '../replays/tables';
import { publicUserColumns } from '../account/profile';
import { users } from '../account/tables';
import { reviews, venues } from '../venues/tables';

type Reader = (db: Database, ids: string[]) => Promise<(ContentDetails & { id: string })[]>;

const authorColumns = { author: publicUserColumns, postingStopped: users.postingStopped };

const READERS: Record<Target['kind'], Reader> = {
  async review(db, ids) {
    const { id, text, photoKeys, hidden, deleted } = reviews;
    const rows = await db
      .select({ id, ...authorColumns, title: venues.name, text, photoKeys, hidden, deleted })
      .from(reviews)
      .innerJoin(users, eq(users.id, reviews.userId))
      .innerJoin(venues, eq(venues.id, reviews.venueId))
      .where(inArray(id, ids));
    // A hidden photo is served to nobody, moderators included.
    return rows.map((row) => (row.hidden ? { ...row, photoKeys: [] } : row));
  },
  async replay(db, ids) {
    const { slug, title, result, hidden } = replays;
    const deleted = isNull(replays.snapshot).mapWith(Boolean);
    const rows = await db
      .select({ id: slug, ...authorColumns, title, result, hidden, deleted })
      .from(replays)
      .innerJoin(users, eq(users.id, replays.ownerId))
      .where(inArray(slug, ids));
    return rows.map(({ result: { games }, ...row }) => ({ ...row, text: scoreLine(games), photoKeys: [] }));
  },
  async user(db, ids) {
    const rows = await db.select(authorColumns).from(users).where(inArray(users.id, ids));
    return rows.map((row) => ({
      ...row,
      id: row.author.id,
      title: '',
      text: '',
      photoKeys: [],
      hidden: false,
      deleted: false,
    }));
  },
};

/** Adds its content to each target, and drops any that has been deleted. */
export async function withContent<Item extends Target>(
  db: Database,
  items: Item[],
): Promise<(Item & ContentDetails)[]> {
  const found = new Map<string, ContentDetails>();
  for (const kind of new Set(items.map((item) => item.kind))) {
    const ids = items.filter((item) => item.kind === kind).map(({ id }) => id);
    for (const content of await READERS[kind](db, ids)) found.set(`${kind} ${content.id}`, content);
  }
  return items.flatMap((item) => {
    const content = found.get(`${item.kind} ${item.id}`);
    return content ? { ...item, ...content } : [];
  });
}

/** The author of something that this member can see and did not write. */
export async function otherAuthorOf(db: Database, memberId: string, target: Target): Promise<string> {
  const [content] = await withContent(db, [target]);
  if (!content || content.hidden) throw notFound(target.kind);
  if (content.author.id === memberId)
    throw new ApiError(409, 'own_content', 'Members cannot report or block themselves');
  return content.author.id;
}
