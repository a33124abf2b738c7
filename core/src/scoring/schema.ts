import { z } from 'zod';
import type { Match } from './match';
import { playerCount } from './teams';
import { idSchema, optionalNameSchema, timestampSchema, zeroOrOneSchema } from '../common/schema';
import { packLog, storedLogSchema, unpackLog } from './logSchema';

export const matchSetupSchema = z.object({
  type: z.enum(['singles', 'doubles']),
  target: z.literal([11, 15, 21]),
  bestOf: z.literal([1, 3]),
  scoring: z.enum(['sideout', 'rally']),
  firstServingTeam: zeroOrOneSchema,
});

export const matchModeSchema = z.enum(['score', 'analysis']);

/** A match as the device stores it and the server receives it. */
export const storedMatchSchema = z
  .object({
    format: z.literal(1),
    rules: z.literal(1),
    id: idSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    setup: matchSetupSchema,
    mode: matchModeSchema,
    players: z.array(z.object({ name: optionalNameSchema, userId: idSchema.optional() })),
    log: storedLogSchema,
    sessionId: idSchema.optional(),
    copyOf: idSchema.optional(),
  })
  .refine(
    (match) => match.players.length === playerCount(match.setup.type),
    'singles has 2 players and doubles has 4',
  );
export type StoredMatch = z.infer<typeof storedMatchSchema>;

export function packMatch(match: Match): StoredMatch {
  return { format: 1, rules: 1, ...match, log: packLog(match.log, match.createdAt) };
}

export function unpackMatch({ format: _format, rules: _rules, ...stored }: StoredMatch): Match {
  return { ...stored, log: unpackLog(stored.log, stored.createdAt) };
}
