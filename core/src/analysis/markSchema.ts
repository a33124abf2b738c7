import { z } from 'zod';
import { idSchema, intBetween, timestampSchema, zeroOrOneSchema } from '../common/schema';
import { LIMITS } from '../common/limits';

/** Room for every shot to be taken back once and tapped again. */
export const MARKS_PER_RALLY = 3 * LIMITS.shotsPerRally;

const coordinate = z.number().min(-1).max(2);
const markBase = z.object({
  id: idSchema,
  ts: timestampSchema,
  source: z.enum(['recorder', 'assistant']),
  side: zeroOrOneSchema.optional(),
  takesBack: idSchema.optional(),
});
const spot = { kind: z.enum(['hit', 'bounce', 'land']), x: coordinate, y: coordinate };

export const markSchema = z.discriminatedUnion('kind', [
  markBase.extend({ ...spot, player: intBetween(0, 3).optional() }),
  markBase.extend({ kind: z.enum(['doubleBounce', 'kitchenFault', 'takeBack']) }),
  markBase.extend({ kind: z.literal('award'), team: zeroOrOneSchema }),
]);

/** What a finger says on either phone, before it is given its time and its maker. */
export const tapSchema = z.discriminatedUnion('kind', [
  z.object({ id: idSchema, ...spot, takesBack: idSchema.optional() }),
  z.object({ id: idSchema, kind: z.literal('takeBack'), takesBack: idSchema }),
]);
export type Tap = z.infer<typeof tapSchema>;

// The defaults open recordings that were stored before those fields existed.
const markedRally = z.object({
  basis: z.string().default(''),
  since: timestampSchema.default(0),
  marks: z.array(markSchema).readonly(),
});

export const recordingSchema = z
  .object({
    open: markedRally.extend({ question: z.enum(['winner', 'repeat']).optional() }),
    ended: z.array(
      markedRally.extend({
        lastMark: markSchema,
        index: z.int(),
        at: timestampSchema,
        status: z.enum(['settled', 'changed', 'disputed']).default('settled'),
      }),
    ),
    departures: z
      .array(z.object({ side: zeroOrOneSchema, completeUntil: timestampSchema, leftAt: timestampSchema }))
      .optional(),
  })
  .transform(({ open, ended, ...rest }) => ({
    ...rest,
    open: { ...open, since: open.since || (ended.at(-1)?.lastMark.ts ?? 0) },
    ended,
  }));
