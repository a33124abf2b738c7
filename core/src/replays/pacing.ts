import { isStroke } from '../analysis/strokes';
import type { RallyEvent } from '../scoring/types';

const MS = { call: 1300, flight: 650, rebound: 350, result: 1400, walk: 600 } as const;

/** Milliseconds from the start of a rally's replay. */
export interface Pacing {
  /** One for each of the rally's shots. */
  shots: number[];
  result: number;
  /** When the players set off for the next serve. */
  walk: number;
  end: number;
}

/** Shots are stored without times, so every rally is played at one even pace. */
export function pacingOf({ shots = [] }: RallyEvent): Pacing {
  let clock: number = MS.call;
  const times = shots.map((_, index) => {
    if (index > 0) clock += isStroke(shots[index - 1]!) ? MS.flight : MS.rebound;
    return clock;
  });
  const walk = clock + MS.result;
  return { shots: times, result: clock, walk, end: walk + MS.walk };
}
