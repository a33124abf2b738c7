import { z } from 'zod';
import { idSchema, timestampSchema, zeroOrOneSchema } from '../common/schema';
import { CODE_PATTERN, PASS_PATTERN } from './code';
import { byRole, ROLES, type EventOf, type Role } from './roles';

/** Named for its first use. Proxies are set up with it, so it stays. */
export const RELAY_PATH = '/api/assist';
export const CODE_LIFETIME_MS = 10 * 60_000;
export const EVENTS_PER_REPORT = 25;
/** A second device reports this often even with nothing to say, and the recorder answers each report. */
export const HEARTBEAT_MS = 1500;
/** A link that has been silent this long is shown as down. */
export const SILENCE_MS = 4000;

const codeSchema = z.string().regex(CODE_PATTERN);
const memberTokenSchema = z.string().regex(/^[\w-]{1,200}$/);

export const deviceSchema = z.enum(['ios', 'android', 'web']);
export type Device = z.infer<typeof deviceSchema>;

/** The roles that join with a code. */
export const invitedRoleSchema = z.enum(['assistant', 'remote', 'display']);
export type InvitedRole = z.infer<typeof invitedRoleSchema>;

/** A `key` is a secret that its phone made up, which stands in for an account. */
const hostCredentialsSchema = z.discriminatedUnion('role', [
  z.object({ role: invitedRoleSchema, key: idSchema, matchId: idSchema.optional() }),
  z.object({ role: z.literal('follower'), token: memberTokenSchema, matchId: idSchema }),
]);
export type HostCredentials = z.infer<typeof hostCredentialsSchema>;

const joinCredentialsSchema = z.discriminatedUnion('role', [
  z.object({ role: z.enum(['assistant', 'remote']), code: codeSchema, key: idSchema, device: deviceSchema }),
  z.object({ role: z.literal('display'), code: codeSchema.or(z.string().regex(PASS_PATTERN)) }),
  // A member needs no invitation, so the match's id serves as the code.
  z.object({ role: z.literal('follower'), code: idSchema, token: memberTokenSchema }),
]);
export type JoinCredentials = z.infer<typeof joinCredentialsSchema>;

export const handshakeSchema = z.union([
  z.object({ host: hostCredentialsSchema }),
  z.object({ join: joinCredentialsSchema }),
]);
export type Handshake = z.infer<typeof handshakeSchema>;

/** A role as a refusal means that the code is good, but for that role. */
export const refusalSchema = z.enum([
  'invalid',
  'codeUnknown',
  'codeExpired',
  'codeTaken',
  'tooManyTries',
  'removed',
  'unavailable',
  ...invitedRoleSchema.options,
]);
export type Refusal = z.infer<typeof refusalSchema>;

export function isInvitedRole(refusal: Refusal): refusal is InvitedRole {
  return invitedRoleSchema.safeParse(refusal).success;
}

export const seatRequestSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('list') }),
  z.object({ action: z.literal('invite'), code: codeSchema, side: zeroOrOneSchema }),
  z.object({ action: z.literal('remove'), side: zeroOrOneSchema }),
]);
export type SeatRequest = z.infer<typeof seatRequestSchema>;

/** Assistants have a seat at each end of the court. The other roles use side 0. */
export interface SeatName {
  side: 0 | 1;
  code: string;
}

/** A second device's place in a room, or an open invitation for one. */
export interface Seat extends SeatName {
  /** A duration, since the phone's clock may differ from the server's. */
  expiresInMs: number;
  device: Device | null;
  /** Lets in any number of displays, also after the code has expired. */
  pass: string | null;
}
export type SeatAnswer = { seats: Seat[] } | { refusal: Refusal };

export interface Sent<Event> {
  id: string;
  /** By the recorder's clock. */
  at: number;
  event: Event;
}

export function sentSchema<R extends Role>(role: R): z.ZodType<Sent<EventOf<R>>> {
  const event: z.ZodType = ROLES[role].event;
  return z.object({ id: idSchema, at: timestampSchema, event }) as z.ZodType<Sent<EventOf<R>>>;
}

/** To the recorder: the sender's oldest unacknowledged events. With none it is a heartbeat. */
export interface Report<Event = unknown> {
  /** Comes back in the reply, which the whole room hears. */
  stamp?: { sender: string; sentAt: number };
  /** The recorder's time before which the sender has no other event waiting. */
  completeUntil?: number;
  events: Sent<Event>[];
}

const stampSchema = z.object({ sender: idSchema, sentAt: timestampSchema });

export const REPORT_SCHEMAS = byRole<z.ZodType<Report>>((role) =>
  z.object({
    stamp: stampSchema,
    completeUntil: timestampSchema.optional(),
    events: z.array(sentSchema(role)).max(EVENTS_PER_REPORT),
  }),
);

/** From the recorder, after every change and in reply to every report. */
export interface Update<View = unknown> {
  sentAt: number;
  view: View;
  wantsReport?: boolean;
  reply?: { sender: string; sentAt: number; heardAt: number; savedIds: string[] };
}

export const UPDATE_SCHEMAS = byRole<z.ZodType<Update>>((role) =>
  z.object({
    sentAt: timestampSchema,
    view: ROLES[role].view,
    wantsReport: z.boolean().optional(),
    reply: stampSchema
      .extend({ heardAt: timestampSchema, savedIds: z.array(idSchema).max(EVENTS_PER_REPORT) })
      .optional(),
  }),
);

export interface PhoneEvents {
  seats(request: SeatRequest, answer: (answer: SeatAnswer) => void): void;
  update(update: Update): void;
  report(report: Report): void;
  leave(): void;
}

export interface RelayEvents {
  seats(seats: Seat[]): void;
  /** Displays and followers have no seat of their own. */
  report(report: Report, from: SeatName | null): void;
  /** The browser tab that had taken the room over has gone. */
  vacant(): void;
  /** The code is the one to come back with, which for a display is its pass. */
  seated(seat: SeatName): void;
  update(update: Update): void;
}
