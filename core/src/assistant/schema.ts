import { z } from 'zod';
import { CODE_PATTERN } from './code';
import { idSchema, intBetween, optionalNameSchema, timestampSchema, zeroOrOneSchema } from '../common/schema';
import { assistantMarkSchema, MARKS_PER_RALLY, markSchema } from '../analysis/markSchema';

export const RELAY_PATH = '/api/assist';
export const CODE_LIFETIME_MS = 10 * 60_000;
export const MARKS_PER_REPORT = 25;

const codeSchema = z.string().regex(CODE_PATTERN);
const playerSchema = intBetween(0, 3);

export const deviceSchema = z.enum(['ios', 'android', 'web']);
export type Device = z.infer<typeof deviceSchema>;

/** Sent in the handshake. Each `key` is a secret that its phone made up, which stands in for an account. */
export const credentialsSchema = z.discriminatedUnion('role', [
  // `screen` tells a reconnection from the same match opened in another tab.
  z.object({ role: z.literal('recorder'), key: idSchema, screen: idSchema }),
  z.object({ role: z.literal('assistant'), key: idSchema, code: codeSchema, device: deviceSchema }),
]);
export type Credentials = z.infer<typeof credentialsSchema>;

export const refusalSchema = z.enum([
  'invalid',
  'codeUnknown',
  'codeExpired',
  'codeTaken',
  'tooManyTries',
  'removed',
  'unavailable',
]);
export type Refusal = z.infer<typeof refusalSchema>;

export const seatRequestSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('list') }),
  z.object({ action: z.literal('invite'), code: codeSchema, matchId: idSchema, side: zeroOrOneSchema }),
  z.object({ action: z.literal('remove'), side: zeroOrOneSchema }),
]);
export type SeatRequest = z.infer<typeof seatRequestSchema>;

/** An end that has an assistant, or an open invitation for one. */
export interface Seat {
  side: 0 | 1;
  code: string;
  /** A duration, since the phone's clock may differ from the server's. */
  expiresInMs: number;
  device: Device | null;
}
export type SeatAnswer = { seats: Seat[] } | { refusal: Refusal };

/** Assistant to recorder: its oldest unacknowledged marks. With none it is a heartbeat. */
export const reportSchema = z.object({
  sentAt: timestampSchema,
  marks: z.array(assistantMarkSchema).max(MARKS_PER_REPORT),
});
export type Report = z.infer<typeof reportSchema>;

/** What an assistant is shown of the match. */
const boardSchema = z
  .object({
    phase: z.enum(['play', 'break', 'over']),
    call: z.string().regex(/^[\d-]{3,16}$/),
    names: z.array(optionalNameSchema).max(4),
    serve: z.object({
      type: z.enum(['singles', 'doubles']),
      servingTeam: zeroOrOneSchema,
      serverPlayer: playerSchema,
      receiverPlayer: playerSchema,
      serveSide: z.enum(['R', 'L']),
      firstEndTeam: zeroOrOneSchema,
    }),
    rallyId: idSchema,
    marks: z.array(markSchema).max(MARKS_PER_RALLY).readonly(),
  })
  .refine(({ names, serve }) => names.length === (serve.type === 'doubles' ? 4 : 2));
export type Board = z.infer<typeof boardSchema>;

/** Recorder to assistants, after every change and in reply to every report. */
export const updateSchema = z.object({
  sentAt: timestampSchema,
  board: boardSchema,
  reply: z
    .object({
      side: zeroOrOneSchema,
      reportSentAt: timestampSchema,
      heardAt: timestampSchema,
      savedIds: z.array(idSchema).max(MARKS_PER_REPORT),
    })
    .optional(),
});
export type Update = z.infer<typeof updateSchema>;

export interface PhoneEvents {
  seats(request: SeatRequest, answer: (answer: SeatAnswer) => void): void;
  update(update: Update): void;
  report(report: Report): void;
  leave(): void;
}

export interface RelayEvents {
  seats(seats: Seat[]): void;
  report(report: Report, from: Pick<Seat, 'side' | 'code'>): void;
  seated(side: Seat['side']): void;
  update(update: Update): void;
}

/** An assistant's place in a match, as its phone stores it. */
export const linkSchema = z.object({
  code: codeSchema,
  side: zeroOrOneSchema,
  board: boardSchema.optional(),
  boardSentAt: timestampSchema,
  clockSamples: z.array(z.object({ offset: z.int(), roundTrip: z.int() })),
  outbox: z.array(assistantMarkSchema),
});
export type Link = z.infer<typeof linkSchema>;
export type AssistantMark = Link['outbox'][number];
