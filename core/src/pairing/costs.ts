import { entrantKey } from './entrants';
import type { Round, SessionFormat } from './types';

/** What it costs to bring two entrants together again, indexed by `first * count + second`. */
export interface Costs {
  /** In neighbouring seats: partners in rotating doubles, otherwise the two sides of a game. */
  neighbour: Int32Array;
  /** As opponents in rotating doubles. */
  opponent: Int32Array;
  /** Resting together in rotating doubles: 1 for each earlier time. */
  resting: Int32Array;
  /** Not a cost: how often the two have been in neighbouring seats. */
  pairings: Int32Array;
}

/** For each earlier time as partners, or as opponents in singles and fixed pairs. */
const REPEAT_COST = 30;
const ALREADY_MET_COST = 1;
/** By earlier meetings. Each meeting beyond these adds `REPEAT_COST`. */
const OPPONENT_COSTS = [0, 1, 10];

/** Counted from those who did not rest, since in a large session they are far fewer. */
function restsTogether(keys: readonly string[], rounds: readonly Round[]): Int32Array {
  const count = keys.length;
  const table = new Int32Array(count * count);
  const rests = new Int32Array(count).fill(rounds.length);
  for (const round of rounds) {
    const resting = new Set(round.resting);
    const others = [...keys.keys()].filter((entrant) => !resting.has(keys[entrant]!));
    for (const first of others) {
      rests[first]! -= 1;
      for (const second of others) table[first * count + second]! += 1;
    }
  }
  for (let first = 0; first < count; first++) {
    for (let second = 0; second < count; second++)
      table[first * count + second]! += rests[first]! + rests[second]! - rounds.length;
    table[first * count + first] = 0;
  }
  return table;
}

/** Follows who really played, substitutes included. */
export function repeatCosts(format: SessionFormat, keys: readonly string[], rounds: readonly Round[]): Costs {
  const count = keys.length;
  const numberOf = new Map(keys.map((key, index) => [key, index]));
  const neighbour = new Int32Array(count * count);
  const opponent = new Int32Array(count * count);
  // Elsewhere, varying who rests together must never be bought with a rematch.
  const resting = restsTogether(keys, format === 'rotating' ? rounds : []);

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
  }

  const pairings = neighbour.slice();
  for (let cell = 0; cell < neighbour.length; cell++) {
    const together = neighbour[cell]!;
    const against = opponent[cell]!;
    if (together + against === 0) continue;
    neighbour[cell] = ALREADY_MET_COST + REPEAT_COST * together;
    opponent[cell] =
      ALREADY_MET_COST + (OPPONENT_COSTS[against] ?? REPEAT_COST * (against - OPPONENT_COSTS.length + 1));
  }
  return { neighbour, opponent, resting, pairings };
}

/** Of several sets of doubles teams, in every way of matching them up, the seats with the cheapest opponents. */
export function cheapestMatchUps(
  candidates: readonly (readonly number[])[],
  { opponent }: Costs,
): readonly number[] {
  const count = Math.sqrt(opponent.length);
  let best = { cost: Infinity, seats: candidates[0]! };
  function matchUp(seats: readonly number[], waiting: readonly number[], cost: number): void {
    if (cost >= best.cost) return;
    if (waiting.length === 0) best = { cost, seats };
    for (let other = 2; other < waiting.length; other += 2) {
      const game = [waiting[0]!, waiting[1]!, waiting[other]!, waiting[other + 1]!] as const;
      const against = (entrant: number): number =>
        opponent[entrant * count + game[2]]! + opponent[entrant * count + game[3]]!;
      matchUp(
        [...seats, ...game],
        waiting.filter((entrant) => !game.includes(entrant)),
        cost + against(game[0]) + against(game[1]),
      );
    }
  }
  for (const teams of candidates) matchUp([], teams, 0);
  return best.seats;
}
