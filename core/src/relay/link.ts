import { z } from 'zod';
import { zeroOrOneSchema } from '../common/schema';
import { ROLES, type EventOf, type Role, type ViewOf } from './roles';
import { sentSchema, type SeatName, type Sent } from './schema';

/** A second device's place in a room, as that device stores it. */
export interface Link<R extends Role> extends SeatName {
  view?: ViewOf<R>;
  /** The recorder's time less this device's. */
  clockOffset: number;
  /** Events that the recorder has not acknowledged, oldest first. */
  outbox: Sent<EventOf<R>>[];
}

export function linkSchema<R extends Role>(role: R): z.ZodType<Link<R>> {
  const view: z.ZodType = ROLES[role].view;
  return z.object({
    code: z.string(),
    side: zeroOrOneSchema,
    view: view.optional(),
    clockOffset: z.int(),
    outbox: z.array(sentSchema(role)),
  }) as z.ZodType<Link<R>>;
}

export function newLink<R extends Role>(seat: SeatName): Link<R> {
  return { ...seat, clockOffset: 0, outbox: [] };
}

export function recorderTime({ clockOffset }: { clockOffset: number }, now: number): number {
  return now + clockOffset;
}
