import { z } from 'zod';
import { END_REASONS, type MatchEvent } from './types';
import { intBetween, timestampSchema, zeroOrOneSchema } from '../common/schema';
import { LIMITS } from '../common/limits';
import { packShot, storedShotSchema, unpackShot } from '../analysis/shotSchema';

const at = timestampSchema.optional();
const points = { a: intBetween(0, 9999), b: intBetween(0, 9999) };
const startingServers = z.tuple([zeroOrOneSchema, zeroOrOneSchema]).optional();
const firstServingTeam = zeroOrOneSchema.optional();

const storedEventSchema = z.union([
  // Rallies are nearly all of a log, so they are tuples: [winner, ms since the last rally, end reason, shots].
  z.tuple([zeroOrOneSchema, z.int()]),
  z.tuple([
    zeroOrOneSchema,
    z.int(),
    intBetween(0, END_REASONS.length - 1),
    z
      .array(storedShotSchema)
      .max(LIMITS.shotsPerRally, `a rally holds at most ${LIMITS.shotsPerRally} shots`),
  ]),
  z.discriminatedUnion('kind', [
    z.strictObject({
      kind: z.literal('correction'),
      at,
      ...points,
      serverPlayer: intBetween(0, 3),
      serverNumber: z.literal([1, 2]),
      startingServers,
      earlierGames: z.array(z.strictObject(points)).max(2).optional(),
      firstServingTeam,
      movesEnds: z.literal(true).optional(),
    }),
    z.strictObject({
      kind: z.literal('result'),
      at,
      games: z.array(z.strictObject(points)).min(1).max(3),
      firstServingTeam,
    }),
    z.strictObject({
      kind: z.literal('lineup'),
      at,
      startingServers,
      firstServingTeam,
      firstEndTeam: zeroOrOneSchema.optional(),
    }),
    z.strictObject({ kind: z.literal('timeout'), at, team: zeroOrOneSchema }),
    z.strictObject({ kind: z.literal('nextGame'), at }),
    z.strictObject({ kind: z.literal('earlyEnd'), at, retiringTeam: zeroOrOneSchema.nullable() }),
  ]),
]);

export const storedLogSchema = z
  .array(storedEventSchema)
  .max(LIMITS.eventsPerMatch, `a match holds at most ${LIMITS.eventsPerMatch} events`);
export type StoredLog = z.infer<typeof storedLogSchema>;

/** Marks the corrections of a log written under rules 1, so that its teams stay at the ends where they played. */
export function upgradeLogFrom1<Event>(log: readonly Event[]): Event[] {
  const isCorrection = (event: unknown): boolean => (event as MatchEvent | null)?.kind === 'correction';
  return log.map((event) => (isCorrection(event) ? { ...event, movesEnds: true } : event));
}

export function packLog(log: readonly MatchEvent[], startedAt: number): StoredLog {
  let clock = startedAt;
  return log.map((event) => {
    if (event.kind !== 'rally') return event;
    const elapsed = (event.at ?? clock) - clock;
    clock += elapsed;
    if (!event.endReason && !event.shots) return [event.winnerTeam, elapsed];
    return [
      event.winnerTeam,
      elapsed,
      END_REASONS.indexOf(event.endReason ?? 'tap'),
      (event.shots ?? []).map(packShot),
    ];
  });
}

export function unpackLog(log: StoredLog, startedAt: number): MatchEvent[] {
  let clock = startedAt;
  return log.map((stored) => {
    if (!Array.isArray(stored)) return stored;
    clock += stored[1];
    const rally = { kind: 'rally', winnerTeam: stored[0], at: clock } as const;
    return stored.length === 2
      ? rally
      : { ...rally, endReason: END_REASONS[stored[2]], shots: stored[3].map(unpackShot) };
  });
}
