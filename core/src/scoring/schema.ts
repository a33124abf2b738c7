import { z } from 'zod';
import { MOST_REDOS } from './log';
import type { Match } from './match';
import { playerCount } from './teams';
import { LIMITS } from '../common/limits';
import { idSchema, intBetween, optionalNameSchema, timestampSchema, zeroOrOneSchema } from '../common/schema';
import { packLog, storedLogSchema, unpackLog, upgradeLogFrom1 } from './logSchema';

export const MATCH_FORMAT = 2;
export const MATCH_RULES = 2;

export const matchSetupSchema = z.strictObject({
  type: z.enum(['singles', 'doubles']),
  target: z.literal([11, 15, 21]),
  bestOf: z.literal([1, 3]),
  scoring: z.enum(['sideout', 'rally']),
  firstServingTeam: zeroOrOneSchema,
});

export const matchModeSchema = z.enum(['score', 'analysis']);

/** A match as the device stores it and the server receives it. */
export const storedMatchSchema = z
  .strictObject({
    format: z.literal(MATCH_FORMAT),
    rules: z.literal(MATCH_RULES),
    id: idSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    setup: matchSetupSchema,
    mode: matchModeSchema,
    players: z.array(z.strictObject({ name: optionalNameSchema, userId: idSchema.optional() })),
    log: storedLogSchema,
    undone: z
      .array(z.strictObject({ index: intBetween(0, LIMITS.eventsPerMatch), events: storedLogSchema }))
      .min(1)
      .max(MOST_REDOS)
      .optional(),
    earlierWins: z.array(z.int().min(0)).max(4).optional(),
    wasNamed: z.literal(true).optional(),
    sessionId: idSchema.optional(),
    recorderId: idSchema.optional(),
    copyOf: idSchema.optional(),
  })
  .refine(
    (match) => match.players.length === playerCount(match.setup.type),
    'singles has 2 players and doubles has 4',
  );
export type StoredMatch = z.infer<typeof storedMatchSchema>;

/** The migration from format 1, the only one with rules 1. What it returns has yet to be validated. */
export function upgradeMatchFrom1(stored: object): object {
  const { rules, log } = stored as { rules?: unknown; log?: unknown };
  if (rules !== 1 || !Array.isArray(log)) return stored;
  return { ...stored, format: 2, rules: 2, log: upgradeLogFrom1(log) };
}

export function packMatch({ undone, ...match }: Match): StoredMatch {
  const { log, createdAt } = match;
  return {
    format: MATCH_FORMAT,
    rules: MATCH_RULES,
    ...match,
    log: packLog(log, createdAt),
    ...(undone && {
      undone: undone.map(({ index, events }) => ({ index, events: packLog(events, createdAt) })),
    }),
  };
}

export function unpackMatch({ format: _format, rules: _rules, undone, ...stored }: StoredMatch): Match {
  const { log, createdAt } = stored;
  return {
    ...stored,
    log: unpackLog(log, createdAt),
    ...(undone && {
      undone: undone.map(({ index, events }) => ({ index, events: unpackLog(events, createdAt) })),
    }),
  };
}
