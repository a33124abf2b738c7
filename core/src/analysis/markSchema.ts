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

const assistantBase = markBase.extend({ source: z.literal('assistant'), side: zeroOrOneSchema });

export const assistantMarkSchema = z.object({
  rallyId: idSchema,
  mark: z.discriminatedUnion('kind', [
    assistantBase.extend(spot),
    assistantBase.extend({ kind: z.literal('takeBack') }),
  ]),
});

const markedRally = z.object({ id: idSchema, marks: z.array(markSchema) });

export const recordingSchema = z.object({
  open: markedRally.extend({ basis: z.string() }),
  ended: z.array(markedRally.extend({ lastMark: markSchema, index: z.int(), at: timestampSchema })),
});
