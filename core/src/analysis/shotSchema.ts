import { z } from 'zod';
import type { Shot } from '../scoring/types';
import { intBetween, zeroOrOneSchema } from '../common/schema';

const KINDS = ['serve', 'hit', 'bounce', 'land'] as const;
/** Whole inches, on which every court line falls exactly. */
const WIDTH = 240;
const LENGTH = 528;

/** `[player, kind, x, y, fromAssistant]` */
export const storedShotSchema = z.tuple([
  intBetween(0, 3),
  intBetween(0, KINDS.length - 1),
  intBetween(-WIDTH, 2 * WIDTH),
  intBetween(-LENGTH, 2 * LENGTH),
  zeroOrOneSchema,
]);
export type StoredShot = z.infer<typeof storedShotSchema>;

export function packShot({ player, kind, x, y, source }: Shot): StoredShot {
  return [
    player,
    KINDS.indexOf(kind),
    Math.round(x * WIDTH),
    Math.round(y * LENGTH),
    source === 'assistant' ? 1 : 0,
  ];
}

export function unpackShot([player, kind, x, y, fromAssistant]: StoredShot): Shot {
  return {
    player,
    kind: KINDS[kind]!,
    x: x / WIDTH,
    y: y / LENGTH,
    source: fromAssistant ? 'assistant' : 'recorder',
  };
}
