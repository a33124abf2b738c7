import { and, count, eq, inArray, isNotNull, isNull, min, or, sql, type SQL } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import type { ModerationPage, NewReport, Reportable, Reported } from '@pickleball/core/moderation/schema';
import type { Member } from '../account/tables';
import type { Database } from '../db/database';
import { refuseIfStopped } from '../http/guards';
import { replays } from '../replays/tables';
import { readVenue } from '../venues/readVenue';
import { reviews, venueColumns, venues } from '../venues/tables';
import { otherAuthorOf, withContent } from './content';
import { pageOf, ROWS_TO_READ } from './paging';
import { reports } from './tables';

const NOTES_SHOWN = 20;

async function referencesTo(
  db: Database,
  reporterId: string,
  { kind, id }: Reportable,
): Promise<Partial<PgInsertValue<typeof reports>>> {
  if (kind === 'venue') {
    const venue = await readVenue(db, id);
    return { targetId: venue.id, venueId: venue.id };
  }
  const authorId = await otherAuthorOf(db, reporterId, { kind, id });
  if (kind === 'user') return { authorId };
  return kind === 'review'
    ? { authorId, reviewId: id, venueId: sql`(select venue_id from ${reviews} where id = ${id})` }
    : { authorId, replaySlug: id, fingerprint: sql`(select fingerprint from ${replays} where slug = ${id})` };
}

/** A member counts once for each target, with the reason and note they gave last. */
export async function fileReport(
  db: Database,
  reporter: Member,
  { target, reason, note = '' }: NewReport,
): Promise<void> {
  if (note !== '') refuseIfStopped(reporter);
  const references = await referencesTo(db, reporter.id, target);
  await db
    .insert(reports)
    .values({ kind: target.kind, targetId: target.id, reporterId: reporter.id, reason, note, ...references })
    .onConflictDoUpdate({
      target: [reports.kind, reports.targetId, reports.reporterId],
      set: { reason, note },
    });
}

/** One item for each target, the longest waiting first. Reporters are not named. */
export async function listReported(db: Database, offset: number): Promise<ModerationPage<Reported>> {
  const { kind, targetId, reason, note, createdAt } = reports;
  const rows = await db
    .select({
      kind,
      id: targetId,
      reportCount: count(),
      reasons: sql<Reported['reasons']>`array_agg(distinct ${reason})`,
      notes: sql<string[]>`(array_remove(array_agg(distinct ${note}), ''))[1:${NOTES_SHOWN}]`,
    })
    .from(reports)
    .where(or(inArray(kind, ['user', 'venue']), isNotNull(reports.reviewId), isNotNull(reports.replaySlug)))
    .groupBy(kind, targetId)
    .orderBy(min(createdAt), targetId)
    .limit(ROWS_TO_READ)
    .offset(offset);
  const { items, next } = pageOf(rows, offset);
  const content = await withContent(
    db,
    items.flatMap(({ kind, ...item }) => (kind === 'venue' ? [] : { ...item, kind })),
  );
  const venueIds = items.filter(({ kind }) => kind === 'venue').map(({ id }) => id);
  const places = await db.select(venueColumns).from(venues).where(inArray(venues.id, venueIds));
  return {
    items: items.flatMap<Reported>((item) => {
      const venue = places.find(({ id }) => id === item.id);
      return venue ? { ...item, ...venue, kind: 'venue' } : (content.find(({ id }) => id === item.id) ?? []);
    }),
    next,
  };
}

function isAbout({ kind, id }: Reportable, reason?: NewReport['reason']): SQL | undefined {
  return and(eq(reports.kind, kind), eq(reports.targetId, id), reason && eq(reports.reason, reason));
}

export async function closeReports(
  db: Database,
  target: Reportable,
  reason?: NewReport['reason'],
): Promise<void> {
  await db.delete(reports).where(isAbout(target, reason));
}

/** A member who has reported the new target too still counts once. */
async function moveReports(
  tx: Database,
  which: SQL | undefined,
  to: Partial<typeof reports.$inferSelect>,
): Promise<void> {
  const moved = await tx.delete(reports).where(which).returning();
  if (moved.length === 0) return;
  await tx
    .insert(reports)
    .values(moved.map((report) => ({ ...report, ...to })))
    .onConflictDoNothing();
}

function isAboutReviewOf(venueId: string): SQL | undefined {
  return and(eq(reports.kind, 'review'), eq(reports.venueId, venueId));
}

export function reopenReviewReports(
  tx: Database,
  authorId: string,
  venueId: string,
  reviewId: string,
): Promise<void> {
  const ofDeleted = and(eq(reports.authorId, authorId), isAboutReviewOf(venueId), isNull(reports.reviewId));
  return moveReports(tx, ofDeleted, { targetId: reviewId, reviewId });
}

export function reopenReplayReports(
  tx: Database,
  authorId: string,
  fingerprint: string,
  slug: string,
): Promise<void> {
  const ofDeleted = and(
    eq(reports.authorId, authorId),
    eq(reports.fingerprint, fingerprint),
    isNull(reports.replaySlug),
  );
  return moveReports(tx, ofDeleted, { targetId: slug, replaySlug: slug });
}

/** A merge answers "duplicate" and drops the twin's details, but a place that has closed is closed under either name. */
export async function mergeVenueReports(tx: Database, twinId: string, keptId: string): Promise<void> {
  await tx.update(reports).set({ venueId: keptId }).where(isAboutReviewOf(twinId));
  await moveReports(tx, isAbout({ kind: 'venue', id: twinId }, 'closed'), {
    targetId: keptId,
    venueId: keptId,
  });
  await closeReports(tx, { kind: 'venue', id: keptId }, 'duplicate');
}
