import { z } from 'zod';
import { inviteeIdsOf } from './plan';
import { planFieldsSchema, planSchema, type Plan, type PlanFields } from './schema';

const USUAL_LENGTH_MS = 2 * 3_600_000;

/** An instant, or why what was typed names none. */
const pickedTimeSchema = z.union([z.number(), z.enum(['incomplete', 'skipped'])]);
export type PickedTime = z.infer<typeof pickedTimeSchema>;

/** A plan as it stands in the editor, where it need not be valid yet. */
export const planDraftSchema = planSchema
  .pick({ title: true, venue: true, placeText: true, note: true })
  .extend({
    startsAt: pickedTimeSchema,
    endsAt: pickedTimeSchema,
    /** The last length that made sense, which outlasts a half-typed time. */
    lengthMs: z.number(),
    inviteeIds: z.array(z.string()),
  });
export type PlanDraft = z.infer<typeof planDraftSchema>;

/** It starts at the next full hour. */
export function blankDraft(now: number): PlanDraft {
  const date = new Date(now);
  const startsAt = date.setHours(date.getHours() + 1, 0, 0, 0);
  const times = { startsAt, endsAt: startsAt + USUAL_LENGTH_MS, lengthMs: USUAL_LENGTH_MS };
  return { ...times, title: '', venue: null, placeText: '', note: '', inviteeIds: [] };
}

export function draftOf(plan: Plan): PlanDraft {
  const { title, startsAt, endsAt, venue, placeText, note } = plan;
  return {
    title,
    startsAt,
    endsAt,
    lengthMs: endsAt - startsAt,
    venue,
    placeText,
    note,
    inviteeIds: inviteeIdsOf(plan),
  };
}

/** As in a calendar, the end follows the start. */
export function changeDraft(draft: PlanDraft, changes: Partial<PlanDraft>): PlanDraft {
  const changed = { ...draft, ...changes };
  const { startsAt, endsAt } = changed;
  if (typeof startsAt !== 'number') return changed;
  if (changes.startsAt !== undefined) return { ...changed, endsAt: startsAt + draft.lengthMs };
  return typeof endsAt === 'number' && endsAt > startsAt
    ? { ...changed, lengthMs: endsAt - startsAt }
    : changed;
}

/** A week on by the local clock, whatever daylight saving does, or as many weeks as put it after `now`. */
export function planAgain(plan: Plan, now: number): PlanDraft {
  const start = new Date(plan.startsAt);
  const daysOn = (days: number): number => new Date(start).setDate(start.getDate() + days);
  let days = 7;
  while (daysOn(days) <= now) days += 7;
  return changeDraft(draftOf(plan), { startsAt: daysOn(days) });
}

export function parseDraft(draft: PlanDraft): z.ZodSafeParseResult<PlanFields> {
  const { venue, placeText } = draft;
  return planFieldsSchema.safeParse({ ...draft, venueId: venue?.id, placeText: venue ? '' : placeText });
}

/** Whether a save sets a start that has passed, which is more often a slip than meant. */
export function setsPastStart({ startsAt }: PlanFields, saved: Plan | undefined, now: number): boolean {
  return startsAt < now && startsAt !== saved?.startsAt;
}

/** The fields that only make sense together. */
const PARTS = [['title'], ['note'], ['startsAt', 'endsAt', 'lengthMs'], ['venue', 'placeText']] as const;

function changedFields(base: PlanDraft, draft: PlanDraft): (keyof PlanDraft)[] {
  const differs = (field: keyof PlanDraft): boolean =>
    field === 'venue' ? base.venue?.id !== draft.venue?.id : base[field] !== draft[field];
  return PARTS.filter((fields) => fields.some(differs)).flat();
}

function without(ids: string[], unwanted: string[]): string[] {
  return ids.filter((id) => !unwanted.includes(id));
}

export function isDraftChanged(base: PlanDraft, draft: PlanDraft): boolean {
  return (
    changedFields(base, draft).length > 0 ||
    draft.inviteeIds.length !== base.inviteeIds.length ||
    without(draft.inviteeIds, base.inviteeIds).length > 0
  );
}

/** Lays what the user changed since `base` over a plan that was edited elsewhere meanwhile. */
export function rebaseDraft(base: PlanDraft, draft: PlanDraft, latest: PlanDraft): PlanDraft {
  const kept = without(latest.inviteeIds, without(base.inviteeIds, draft.inviteeIds));
  return {
    ...latest,
    ...Object.fromEntries(changedFields(base, draft).map((field) => [field, draft[field]])),
    inviteeIds: [...new Set([...kept, ...without(draft.inviteeIds, base.inviteeIds)])],
  };
}
