import { and, eq, gt, inArray, lte, not, sql, type SQL } from 'drizzle-orm';
import { NEWS_LIMITS, type News, type NewsFacts, type NewsKind } from '@pickleball/core/notifications/news';
import { users } from '../account/tables';
import type { Database } from '../db/database';
import { neitherBlocks } from '../moderation/blocks';
import { news } from './tables';

interface Post<Kind extends NewsKind> {
  kind: Kind;
  facts: NewsFacts[Kind];
  subjectId: string;
  /** The member whom it names as its sender. */
  fromId?: string | null;
  /** When it stops being news, seen or not. */
  expiresAt: Date;
}

/** Replaces whatever these members have yet to see about the subject. Call it in the transaction that it reports. */
export async function postNews<Kind extends NewsKind>(
  tx: Database,
  userIds: string[],
  post: Post<Kind>,
): Promise<void> {
  if (userIds.length === 0) return;
  // Whoever missed the older news still believes what it corrected. An invitation corrected nothing.
  const expiresAt = sql`case when ${news.kind} = 'plan_invited' and excluded.kind = 'plan_invited'
    then excluded.expires_at else greatest(${news.expiresAt}, excluded.expires_at) end`;
  await tx
    .insert(news)
    .values(userIds.map((userId) => ({ ...post, userId })))
    .onConflictDoUpdate({
      target: [news.subjectId, news.userId],
      // With a new id, a device that reports on the older news cannot dismiss this.
      set: { fromId: null, ...post, expiresAt, id: sql`excluded.id`, announced: false },
    });
}

function isUnannounced(kind: NewsKind): SQL | undefined {
  return and(eq(news.kind, kind), eq(news.announced, false));
}

/** The members whom no device has told of it yet. */
export async function yetToHear(tx: Database, kind: NewsKind, subjectId: string): Promise<Set<string>> {
  const rows = await tx
    .select({ userId: news.userId })
    .from(news)
    .where(and(eq(news.subjectId, subjectId), isUnannounced(kind)));
  return new Set(rows.map(({ userId }) => userId));
}

/** The most pressing first. */
async function selectNews(db: Database, userId: string, limit: number, which?: SQL): Promise<News[]> {
  const { id, kind, subjectId, announced, facts } = news;
  const rows = await db
    .select({ id, kind, subjectId, announced, facts, fromName: users.displayName })
    .from(news)
    .leftJoin(users, eq(users.id, news.fromId))
    .where(
      and(
        eq(news.userId, userId),
        gt(news.expiresAt, new Date()),
        neitherBlocks(news.userId, news.fromId),
        which,
      ),
    )
    .orderBy(news.expiresAt, news.subjectId)
    .limit(limit);
  return rows.map(({ facts, ...envelope }) => ({ ...facts, ...envelope }) as News);
}

export function unseenNews(db: Database, userId: string): Promise<News[]> {
  return selectNews(db, userId, NEWS_LIMITS.unseenListed);
}

/** All that release 1.0 of the app asks for. */
export function waitingInvitations(db: Database, userId: string): Promise<News[]> {
  return selectNews(db, userId, NEWS_LIMITS.invitationsListed, isUnannounced('plan_invited'));
}

export async function markAnnounced(db: Database, userId: string, id: string): Promise<void> {
  await db
    .update(news)
    .set({ announced: true })
    .where(and(eq(news.userId, userId), eq(news.id, id)));
}

export async function markSeen(db: Database, userId: string, ids: string[]): Promise<void> {
  await db.delete(news).where(and(eq(news.userId, userId), inArray(news.id, ids)));
}

export async function markSubjectSeen(db: Database, userId: string, subjectId: string): Promise<void> {
  await db.delete(news).where(and(eq(news.userId, userId), eq(news.subjectId, subjectId)));
}

/** For a sender about to be deleted, whose blocks go with them and would stop hiding it. */
export async function dropBlockedNews(tx: Database, fromId: string): Promise<void> {
  await tx.delete(news).where(and(eq(news.fromId, fromId), not(neitherBlocks(news.userId, news.fromId))));
}

export async function sweepNews(db: Database): Promise<void> {
  await db.delete(news).where(lte(news.expiresAt, new Date()));
}
