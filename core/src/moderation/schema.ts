import { z } from 'zod';
import type { PublicUser } from '../account/schema';
import { idSchema, intBetween } from '../common/schema';
import { replaySlugSchema } from '../replays/schema';

export const MODERATION_PAGE_SIZE = 20;
const MAX_OFFSET = 1_000_000;

export const REPORT_REASONS = ['spam', 'abuse', 'explicit', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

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

export const reportSchema = z.object({ target: targetSchema, reason: z.enum(REPORT_REASONS) });
export type NewReport = z.infer<typeof reportSchema>;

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
};

export type ReportedContent = Content & { reportCount: number; reasons: ReportReason[] };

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
