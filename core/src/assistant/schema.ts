import { z } from 'zod';
import { markSchema, tapSchema } from '../analysis/markSchema';
import { intBetween, optionalNameSchema, timestampSchema, zeroOrOneSchema } from '../common/schema';

const playerSchema = intBetween(0, 3);

/** What an assistant is shown of the match. */
export const boardSchema = z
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
    /** When the rally in play began. */
    since: timestampSchema,
    marks: z.array(markSchema).readonly(),
  })
  .refine(({ names, serve }) => names.length === (serve.type === 'doubles' ? 4 : 2));
export type Board = z.infer<typeof boardSchema>;

/** An assistant's seat and unsent taps as the first release stored them, brought into today's shape. */
export const linkOfFormat1Schema = z
  .object({
    code: z.string(),
    side: zeroOrOneSchema,
    outbox: z.array(z.object({ mark: z.intersection(tapSchema, z.object({ ts: timestampSchema })) })),
  })
  .transform(({ outbox, ...seat }) => ({
    ...seat,
    clockOffset: 0,
    outbox: outbox.map(({ mark: { ts, ...event } }) => ({ id: event.id, at: ts, event })),
  }));
