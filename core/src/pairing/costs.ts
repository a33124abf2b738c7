import { entrantKey } from './entrants';
import type { Round, SessionFormat } from './types';

/** What it costs to bring two entrants together again, indexed by `first * count + second`. */
export interface Costs {
  /** In neighbouring seats: partners in rotating doubles, otherwise the two sides of a game. */
  neighbour: Int32Array;
  /** As opponents in rotating doubles. */
  opponent: Int32Array;
  resting: Int32Array;
}

const REPEAT_COST = 30;
const ALREADY_MET_COST = 1;
/** By earlier meetings. Each meeting beyond these adds `REPEAT_COST`. */
const OPPONENT_COSTS = [0, 1, 10];

export function repeatCosts(format: SessionFormat, keys: readonly string[], rounds: readonly Round[]): Costs {
  const count = keys.length;
  const numberOf = new Map(keys.map((key, index) => [key, index]));
  const neighbour = new Int32Array(count * count);
  const opponent = new Int32Array(count * count);
  const resting = new Int32Array(count * count);

  function numbered(group: readonly string[]): number[] {
    return group.map((key) => numberOf.get(key)).filter((entrant) => entrant !== undefined);
  }
  function tally(table: Int32Array, group: readonly number[], others: readonly number[]): void {
    for (const first of group) {
      for (const second of others) if (first !== second) table[first * count + second]! += 1;
    }
  }

  for (const round of rounds) {
    for (const { teamA, teamB } of round.courts) {
      if (format === 'rotating') {
        const [sideA, sideB] = [numbered(teamA), numbered(teamB)];
        tally(neighbour, sideA, sideA);
        tally(neighbour, sideB, sideB);
        tally(opponent, sideA, sideB);
        tally(opponent, sideB, sideA);
      } else {
        const sides = numbered([entrantKey(teamA), entrantKey(teamB)]);
        tally(neighbour, sides, sides);
      }
    }
    // Elsewhere, varying who rests together must never be bought with a rematch.
    if (format === 'rotating') {
      const rested = numbered(round.resting);
      tally(resting, rested, rested);
    }
  }

  for (let cell = 0; cell < neighbour.length; cell++) {
    const together = neighbour[cell]!;
    const against = opponent[cell]!;
    if (together + against === 0) continue;
    neighbour[cell] = ALREADY_MET_COST + REPEAT_COST * together;
    opponent[cell] =
      ALREADY_MET_COST + (OPPONENT_COSTS[against] ?? REPEAT_COST * (against - OPPONENT_COSTS.length + 1));
  }
  return { neighbour, opponent, resting };
}
