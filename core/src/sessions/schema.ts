import { z } from 'zod';
import { visibleName, type Session } from './session';
import { idSchema, intBetween, nameSchema, timestampSchema, zeroOrOneSchema } from '../common/schema';
import { LIMITS } from '../common/limits';
import { matchSetupSchema } from '../scoring/schema';

export const SESSION_FORMAT = 2;

export const sessionFormatSchema = z.enum(['rotating', 'fixed', 'singles']);

/** Player ids mean nothing outside their session. */
const playerIdSchema = z.string().min(1);
const teamSchema = z.array(playerIdSchema).min(1).max(2);
const scoreSchema = z.int().min(0).optional();
const courtSchema = intBetween(1, LIMITS.courtsPerSession);

const rosterEntrySchema = z.strictObject({
  id: playerIdSchema,
  name: z.string().min(1).overwrite(visibleName).pipe(nameSchema),
  userId: idSchema.optional(),
  active: z.boolean(),
  pairId: z.int().optional(),
});

const roundSchema = z.strictObject({
  number: z.int().min(1),
  courts: z.array(
    z.strictObject({
      court: courtSchema,
      teamA: teamSchema,
      teamB: teamSchema,
      scoreA: scoreSchema,
      scoreB: scoreSchema,
      retiredTeam: zeroOrOneSchema.optional(),
      matchId: idSchema.optional(),
      scoredAt: timestampSchema.optional(),
    }),
  ),
  resting: z.array(playerIdSchema),
  substitutions: z.array(z.strictObject({ out: playerIdSchema, in: playerIdSchema })).optional(),
});

/** A session as the device stores it. As in every record, `format` is the version of the stored form. */
export const storedSessionSchema = z.strictObject({
  format: z.literal(SESSION_FORMAT),
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  copyOf: idSchema.optional(),
  planId: idSchema.optional(),
  sessionFormat: sessionFormatSchema,
  courts: courtSchema,
  closedCourts: z.array(courtSchema).optional(),
  seed: z.int(),
  mixGroups: z.boolean(),
  target: matchSetupSchema.shape.target,
  scoring: matchSetupSchema.shape.scoring,
  roster: z.array(rosterEntrySchema),
  rounds: z.array(roundSchema).min(1),
  arrangedNext: roundSchema.optional(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export function packSession(session: Session): StoredSession {
  return { ...session, format: SESSION_FORMAT, sessionFormat: session.format };
}

export function unpackSession({ sessionFormat, ...stored }: StoredSession): Session {
  return { ...stored, format: sessionFormat };
}
