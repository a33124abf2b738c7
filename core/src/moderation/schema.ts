import { z } from 'zod';
import type { PublicUser } from '../account/schema';
import { idSchema, intBetween, linesSchema } from '../common/schema';
import { replaySlugSchema } from '../replays/schema';
import { VENUE_LIMITS, type Venue } from '../venues/schema';

export const MODERATION_PAGE_SIZE = 20;
const MAX_OFFSET = 1_000_000;

export const REPORT_REASONS = ['spam', 'abuse', 'explicit', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const VENUE_REPORT_REASONS = ['wrong', 'closed', 'duplicate'] as const;
export type VenueReportReason = (typeof VENUE_REPORT_REASONS)[number];

const lowerCaseIdSchema = idSchema.toLowerCase();

/** What a moderator can hide. A replay's id is its slug. */
export const hideableSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('review'), id: lowerCaseIdSchema }),
  z.object({ kind: z.literal('replay'), id: replaySlugSchema }),
]);
export type Hideable = z.infer<typeof hideableSchema>;

/** What a member can report, or block the author of. */
export const targetSchema = z.discriminatedUnion('kind', [
  ...hideableSchema.options,
  z.object({ kind: z.literal('user'), id: lowerCaseIdSchema }),
]);
export type Target = z.infer<typeof targetSchema>;

export const reportableSchema = z.discriminatedUnion('kind', [
  ...targetSchema.options,
  z.object({ kind: z.literal('venue'), id: lowerCaseIdSchema }),
]);
export type Reportable = z.infer<typeof reportableSchema>;

export const reportSchema = z
  .object({
    target: reportableSchema,
    reason: z.enum([...REPORT_REASONS, ...VENUE_REPORT_REASONS]),
    note: linesSchema(VENUE_LIMITS.noteLength).optional(),
  })
  .refine(
    ({ target, reason }) => (target.kind === 'venue') === VENUE_REPORT_REASONS.some((one) => one === reason),
    {
      path: ['reason'],
      error: 'does not apply to this kind of target',
    },
  );
export type NewReport = z.infer<typeof reportSchema>;

export const mergeSchema = z.object({ keptId: lowerCaseIdSchema });

export const memberActionSchema = z.object({
  action: z.enum(['resetName', 'resetAvatar', 'stopPosting', 'allowPosting']),
});
export type MemberAction = z.infer<typeof memberActionSchema>['action'];

export const visibilitySchema = z.object({ hidden: z.boolean() });

export const decisionSchema = z.object({ status: z.enum(['approved', 'rejected']) });
export type Decision = z.infer<typeof decisionSchema>['status'];

export const offsetQuerySchema = z.object({
  offset: z.coerce.number().pipe(intBetween(0, MAX_OFFSET)).default(0),
});

/** `next` is the offset of the following page, or null on the last. */
export type ModerationPage<Item> = { items: Item[]; next: number | null };

/** A review, replay or member as a moderator reads it. */
export type Content = Target & ContentDetails;
export type ContentDetails = {
  author: PublicUser;
  /** The venue's name, or the replay's title. */
  title: string;
  text: string;
  photoKeys: string[];
  hidden: boolean;
  /** Its author deleted it while it was hidden. What is left only bars them from posting it again. */
  deleted: boolean;
  /** Whether a moderator has stopped its author from posting. */
  postingStopped: boolean;
};

/** All the waiting reports about one thing. */
export type ReportTally = { reportCount: number; reasons: NewReport['reason'][]; notes: string[] };
export type ReportedContent = Content & ReportTally;
export type ReportedVenue = Venue & ReportTally & { kind: 'venue' };
export type Reported = ReportedContent | ReportedVenue;

export type WaitingVenue = {
  id: string;
  author: PublicUser;
  name: string;
  lat: number;
  lng: number;
  address: string;
  indoor: boolean;
  note: string;
};
