import { z } from 'zod';
import { idSchema, timestampSchema } from '../schemas/common';
import { matchSetupSchema, packMatch, storedMatchSchema, unpackMatch } from '../schemas/match';
import { summarizeMatch, type Match, type MatchSummary } from '../scoring/match';
import type { RecordKind } from './recordKind';

const summarySchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  setup: matchSetupSchema,
  players: z.array(z.object({ name: z.string() })),
  status: z.enum(['live', 'finished', 'abandoned']),
  games: z.array(z.object({ a: z.number(), b: z.number() })),
});

export const matchKind: RecordKind<Match, MatchSummary> = {
  name: 'match',
  pack: packMatch,
  open: (stored) => unpackMatch(storedMatchSchema.parse(stored)),
  summarize: summarizeMatch,
  isSummary: (stored): stored is MatchSummary => summarySchema.safeParse(stored).success,
};
