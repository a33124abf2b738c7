import { z } from 'zod';

export interface PlanFacts {
  planId: string;
  title: string;
  startsAt: number;
}

/**
 * What each kind of news holds: facts, so that each device words it in its own language.
 * To add a kind, name it here, send it with the server's `postNews` and word it in the app's `newsText`.
 */
export interface NewsFacts {
  plan_invited: PlanFacts;
  plan_moved: PlanFacts;
  plan_cancelled: PlanFacts;
  plan_removed: PlanFacts;
  venue_approved: { name: string; venueId: string };
  venue_rejected: { name: string };
}
export type NewsKind = keyof NewsFacts;

/** It waits on the server until its reader has seen it. */
export type News<Kind extends NewsKind = NewsKind> = {
  [One in Kind]: NewsFacts[One] & {
    id: string;
    kind: One;
    /** The id of what it is about. */
    subjectId: string;
    /** Null when no member sent it, or their account is gone. */
    fromName: string | null;
    /** Whether one of the reader's devices has raised it. */
    announced: boolean;
  };
}[Kind];

export const NEWS_LIMITS = { unseenListed: 200, invitationsListed: 10 } as const;

/** A device's copy, which may know more than has reached the server. */
export type HeldNews = News & { seen: boolean };

const envelopeSchema = z.object({
  id: z.string(),
  kind: z.string(),
  announced: z.boolean(),
  seen: z.boolean(),
});
export const heldNewsSchema = z.custom<HeldNews>((value) => envelopeSchema.safeParse(value).success);

/** Keeps what this device did, so that a report which never reached the server raises nothing twice. */
export function mergeNews(held: HeldNews[], fetched: News[]): HeldNews[] {
  return fetched.map((news) => {
    const { announced = false, seen = false } = held.find(({ id }) => id === news.id) ?? {};
    return { ...news, seen, announced: news.announced || announced || seen };
  });
}

export function isUnseenPlanNews({ kind, seen }: HeldNews): boolean {
  return !seen && kind.startsWith('plan_');
}
