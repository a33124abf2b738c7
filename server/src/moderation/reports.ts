import { and, count, eq, min, sql } from 'drizzle-orm';
import type {
  ModerationPage,
  NewReport,
  ReportedContent,
  ReportReason,
  Target,
} from '@pickleball/core/moderation/schema';
import type { Database } from '../db/database';
import { otherAuthorOf, withContent } from './content';
import { pageOf, ROWS_TO_READ } from './paging';
import { reports } from './tables';

/** A member counts once for each target, with the reason they gave last. */
export async function fileReport(
  db: Database,
  reporterId: string,
  { target, reason }: NewReport,
): Promise<void> {
  const { kind, id } = target;
  await db
    .insert(reports)
    .values({
      kind,
      targetId: id,
      reporterId,
      reason,
      authorId: await otherAuthorOf(db, reporterId, target),
      reviewId: kind === 'review' ? id : null,
      replaySlug: kind === 'replay' ? id : null,
    })
    .onConflictDoUpdate({ target: [reports.kind, reports.targetId, reports.reporterId], set: { reason } });
}

/** One item for each target, the longest waiting first. Reporters are not named. */
export async function listReported(db: Database, offset: number): Promise<ModerationPage<ReportedContent>> {
  const { kind, targetId, reason, createdAt } = reports;
  const rows = await db
    .select({
      kind,
      id: targetId,
      reportCount: count(),
      reasons: sql<ReportReason[]>`array_agg(distinct ${reason})`,
    })
    .from(reports)
    .groupBy(kind, targetId)
    .orderBy(min(createdAt), targetId)
    .limit(ROWS_TO_READ)
    .offset(offset);
  const { items, next } = pageOf(rows, offset);
  return { items: await withContent(db, items), next };
}

export async function closeReports(db: Database, { kind, id }: Target): Promise<void> {
  await db.delete(reports).where(and(eq(reports.kind, kind), eq(reports.targetId, id)));
}
