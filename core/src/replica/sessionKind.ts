import { z } from 'zod';
import { mergeResults, stampResults } from '../sessions/mergeResults';
import {
  packSession,
  SESSION_FORMAT,
  sessionFormatSchema,
  storedSessionSchema,
  unpackSession,
} from '../sessions/schema';
import { summarizeSession, type Session, type SessionSummary } from '../sessions/session';
import type { RecordKind } from './recordKind';

const summarySchema = storedSessionSchema
  .pick({ id: true, createdAt: true, updatedAt: true, courts: true })
  .extend({ format: sessionFormatSchema, roundCount: z.number(), names: z.array(z.string()) })
  .loose();

export const sessionKind: RecordKind<Session, SessionSummary> = {
  name: 'session',
  versions: { format: SESSION_FORMAT },
  // Format 2 only added optional fields.
  upgrades: { 1: (stored) => ({ ...stored, format: 2 }) },
  pack: packSession,
  open: (stored) => unpackSession(storedSessionSchema.parse(stored)),
  summarize: summarizeSession,
  isSummary: (stored): stored is SessionSummary => summarySchema.safeParse(stored).success,
  stamp: stampResults,
  merge(winner, loser) {
    const merged = mergeResults(winner, loser);
    // A late score must not undo the next round that the other device started meanwhile.
    const { session, isComplete } =
      [merged, mergeResults(loser, winner)].find((each) => each.isComplete) ?? merged;
    return { record: session, isComplete };
  },
};
