import { z } from 'zod';
import { publicUserSchema } from '../account/schema';
import { idSchema, intBetween, lineSchema, linesSchema, timestampSchema } from '../common/schema';
import { LIMITS } from '../common/limits';
import { VENUE_LIMITS } from '../venues/schema';

export const PLAN_LIMITS = {
  titleLength: LIMITS.titleLength,
  placeLength: VENUE_LIMITS.addressLength,
  noteLength: VENUE_LIMITS.noteLength,
  /** With the owner, everyone fits in one session. */
  invitees: LIMITS.playersPerSession - 1,
  upcomingPerOwner: 100,
  upcomingListed: 200,
  pastListed: 30,
} as const;

export const ANSWERS = ['attending', 'maybe', 'declined'] as const;
export type Answer = (typeof ANSWERS)[number];

const revisionSchema = intBetween(0, 1_000_000_000);

export const answerSchema = z.object({
  status: z.enum(ANSWERS),
  /** The plan's `revision` on the screen that was tapped. The answer is refused if the plan has moved since. */
  seenRevision: revisionSchema.optional(),
  /** Above every `answerRevision` seen or sent, so that an answer which arrives late cannot undo a later one. */
  answerRevision: revisionSchema.optional(),
});
export type AnswerRequest = z.infer<typeof answerSchema>;

/** `invited` is for anyone who has not answered, the owner included. */
export const ATTENDANCES = [...ANSWERS, 'invited'] as const;
export type Attendance = (typeof ATTENDANCES)[number];

export const planFieldsSchema = z
  .object({
    title: lineSchema(1, PLAN_LIMITS.titleLength),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    venueId: idSchema.nullable().default(null),
    placeText: lineSchema(0, PLAN_LIMITS.placeLength).default(''),
    note: linesSchema(PLAN_LIMITS.noteLength).default(''),
    inviteeIds: z.array(idSchema.toLowerCase()).max(PLAN_LIMITS.invitees).default([]),
    /** The `revision` that the edit began from. It is refused if the plan has been edited since. */
    seenRevision: revisionSchema.optional(),
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, { path: ['endsAt'], error: 'must be after the start' })
  .refine(({ venueId, placeText }) => venueId === null || placeText === '', {
    path: ['placeText'],
    error: 'must be empty when a venue is given',
  });
export type PlanFields = z.output<typeof planFieldsSchema>;

const personSchema = publicUserSchema.extend({
  status: z.enum(ATTENDANCES),
  changedSinceAnswer: z.boolean().default(false),
});
type Person = z.infer<typeof personSchema>;

/** A large club's stored plans hold 16,000 of these, too many to put through the schema at every launch. */
function isWholePerson(person: Person | null): boolean {
  return (
    typeof person?.id === 'string' &&
    typeof person.displayName === 'string' &&
    (person.avatarUrl === null || typeof person.avatarUrl === 'string') &&
    ATTENDANCES.includes(person.status) &&
    typeof person.changedSinceAnswer === 'boolean'
  );
}

/** A plan as the server sends it and the device keeps it. */
export const planSchema = z.object({
  id: idSchema,
  /** Null once the organiser's account is deleted, which cancels the plan. */
  ownerId: idSchema.nullable(),
  title: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  venue: z.object({ id: idSchema, name: z.string(), address: z.string() }).nullable(),
  placeText: z.string(),
  note: z.string(),
  cancelled: z.boolean(),
  /** Whether the time or place has changed since the reader answered. */
  changedSinceAnswer: z.boolean().default(false),
  /** Rises with each edit, so that a calendar prefers the newer of two copies. */
  revision: z.int(),
  /** The revision that last changed the time or place, or 0. */
  movedRevision: z.int().default(0),
  /** Rises with each of the reader's answers. */
  answerRevision: z.int().default(0),
  /** The owner first. */
  people: z
    .custom<Person[]>((people) => Array.isArray(people) && people.every(isWholePerson))
    .or(z.array(personSchema)),
});
export type Plan = z.infer<typeof planSchema>;
