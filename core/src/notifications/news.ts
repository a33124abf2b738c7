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
