import type { RallyEvent, Shot } from '../scoring/types';
import { COURT, endOf, inchesFromNet, isInKitchen } from './court';

const THIRD = 2;
const DINK_REACH_INCHES = COURT.kitchen + 36;

/** A serve or a hit, and what became of the ball. */
export interface Stroke {
  shot: Shot;
  /** Where in the rally's shots the ball next came down or was played. */
  arrival: number;
  isNetted: boolean;
  reachesKitchen: boolean;
}

export function isStroke({ kind }: Shot): boolean {
  return kind === 'serve' || kind === 'hit';
}

export function strokesOf({ shots = [], endReason }: RallyEvent): Stroke[] {
  const indexes = shots.flatMap((shot, index) => (isStroke(shot) ? index : []));
  return indexes.map((index, stroke) => {
    const shot = shots[index]!;
    const reply = indexes[stroke + 1];
    const isNetted = reply === undefined && endReason === 'net';
    const isInFarKitchen = (at?: number): boolean => {
      const spot = at === undefined ? undefined : shots[at];
      return spot !== undefined && isInKitchen(spot) && endOf(spot) !== endOf(shot);
    };
    return {
      shot,
      arrival: Math.min(index + 1, shots.length - 1),
      isNetted,
      // The net tape overlaps both kitchens, so a netted ball can lie in the far one.
      reachesKitchen: !isNetted && (isInFarKitchen(index + 1) || isInFarKitchen(reply)),
    };
  });
}

/** The third stroke if it was made (it reached the kitchen) or failed (it was netted). Any other is a drive or a lob. */
export function thirdShotDrop(strokes: readonly Stroke[]): Stroke | undefined {
  const third = strokes[THIRD];
  // After a return that nobody tapped, the third stroke on record is the receivers'.
  if (!third || endOf(third.shot) !== endOf(strokes[0]!.shot)) return undefined;
  return third.reachesKitchen || third.isNetted ? third : undefined;
}

export function dinksOf(strokes: readonly Stroke[]): Stroke[] {
  return strokes
    .slice(THIRD + 1)
    .filter(({ shot, reachesKitchen }) => reachesKitchen && inchesFromNet(shot) <= DINK_REACH_INCHES);
}
