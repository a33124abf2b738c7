import { z } from 'zod';
import { continuesSession, mergeSessions, restampResults, stampResults } from '../sessions/mergeResults';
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
  restamp: restampResults,
  merge: mergeSessions,
  continues: continuesSession,
};
