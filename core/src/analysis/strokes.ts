import { other } from '../scoring/teams';
import type { RallyEvent, Shot } from '../scoring/types';
import { COURT, endOf, inchesFromNet, isInKitchen } from './court';

const THIRD = 3;
const DINK_REACH_INCHES = COURT.kitchen + 36;

/** A serve or a hit, and what became of the ball. */
export interface Stroke {
  shot: Shot;
  /** The serve is 1. Strokes that nobody tapped are counted. */
  number: number;
  /** Where in the rally's shots the ball next came down or was played. */
  arrival: number;
  isNetted: boolean;
  reachesKitchen: boolean;
}

export function isStroke({ kind }: Shot): boolean {
  return kind === 'serve' || kind === 'hit';
}

/** The number of the stroke that each shot belongs to. A ball back on its hitter's half was played in between. */
function strokeNumbers(shots: readonly Shot[]): number[] {
  let number = 0;
  return shots.map((shot) => {
    const serversEnd = endOf(shots[0]!);
    const hittersEnd = number % 2 === 1 ? serversEnd : other(serversEnd);
    if (endOf(shot) === hittersEnd) number += 1;
    if (isStroke(shot)) number += 1;
    return number;
  });
}

export function strokesOf({ shots = [], endReason }: RallyEvent): Stroke[] {
  const indexes = shots.flatMap((shot, index) => (isStroke(shot) ? index : []));
  const numbers = strokeNumbers(shots);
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
      number: numbers[index]!,
      arrival: Math.min(index + 1, shots.length - 1),
      isNetted,
      // The net tape overlaps both kitchens, so a netted ball can lie in the far one.
      reachesKitchen: !isNetted && (isInFarKitchen(index + 1) || isInFarKitchen(reply)),
    };
  });
}

/** The third stroke if it was made (it reached the kitchen) or failed (it was netted). Any other is a drive or a lob. */
export function thirdShotDrop(strokes: readonly Stroke[]): Stroke | undefined {
  return strokes.find(
    ({ number, reachesKitchen, isNetted }) => number === THIRD && (reachesKitchen || isNetted),
  );
}

export function dinksOf(strokes: readonly Stroke[]): Stroke[] {
  return strokes.filter(
    ({ number, shot, reachesKitchen }) =>
      number > THIRD && reachesKitchen && inchesFromNet(shot) <= DINK_REACH_INCHES,
  );
}
