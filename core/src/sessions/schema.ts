import { z } from 'zod';
import type { Session } from './session';
import { idSchema, intBetween, nameSchema, timestampSchema } from '../common/schema';
import { LIMITS } from '../common/limits';
import { matchSetupSchema } from '../scoring/schema';

export const sessionFormatSchema = z.enum(['rotating', 'fixed', 'singles']);

/** Player ids mean nothing outside their session. */
const playerIdSchema = z.string().min(1);
const teamSchema = z.array(playerIdSchema).min(1).max(2);
const scoreSchema = z.int().min(0).optional();

const roundSchema = z.object({
  number: z.int().min(1),
  courts: z.array(
    z.object({
      court: intBetween(1, LIMITS.courtsPerSession),
      teamA: teamSchema,
      teamB: teamSchema,
      scoreA: scoreSchema,
      scoreB: scoreSchema,
      matchId: idSchema.optional(),
    }),
  ),
  resting: z.array(playerIdSchema),
  substitutions: z.array(z.object({ out: playerIdSchema, in: playerIdSchema })).optional(),
});

/** A session as the device stores it. As in every record, `format` is the version of the stored form. */
export const storedSessionSchema = z.object({
  format: z.literal(1),
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  copyOf: idSchema.optional(),
  planId: idSchema.optional(),
  sessionFormat: sessionFormatSchema,
  courts: intBetween(1, LIMITS.courtsPerSession),
  seed: z.int(),
  mixGroups: z.boolean(),
  target: matchSetupSchema.shape.target,
  scoring: matchSetupSchema.shape.scoring,
  roster: z.array(
    z.object({
      id: playerIdSchema,
      name: nameSchema,
      userId: idSchema.optional(),
      active: z.boolean(),
      pairId: z.int().optional(),
    }),
  ),
  rounds: z.array(roundSchema).min(1),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export function packSession(session: Session): StoredSession {
  return { ...session, format: 1, sessionFormat: session.format };
}

export function unpackSession({ sessionFormat, ...stored }: StoredSession): Session {
  return { ...stored, format: sessionFormat };
}
