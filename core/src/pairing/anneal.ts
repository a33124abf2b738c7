import type { Costs } from './costs';
import type { RandomBelow } from './random';

/** The budget is in moves rather than time, so that a seed gives the same round on any phone. */
const STAGES = 20;
const MOVES_PER_STAGE = 500;
const START_TEMPERATURE = { 2: 10, 4: 2 };
const END_TEMPERATURE = 0.15;
const CHANCE_SCALE = 1 << 20;
/** One move in this many trades a sit-out, and one swaps two teams. The others swap two players. */
const MOVE_KINDS = 8;

export interface Draw {
  /** Every entrant, in the order of the queue. The first `places` play. */
  queue: readonly number[];
  ranks: readonly number[];
  places: number;
  seatsPerCourt: 2 | 4;
  costs: Costs;
}

/**
 * Seats the front of the queue at the lowest cost found, trading sit-outs only between tied entrants.
 * Seat `s ^ 1` is the neighbour of seat `s`; on a court of four, `s ^ 2` and `s ^ 3` are its opponents.
 */
export function annealSeats(
  { queue, ranks, places, seatsPerCourt, costs }: Draw,
  randomBelow: RandomBelow,
): number[] {
  const { neighbour, opponent, resting } = costs;
  const count = queue.length;
  const seats = Int32Array.from(queue);
  const doubles = seatsPerCourt === 4;
  const cutRank = ranks[queue[places - 1]!];
  const tied = queue.filter((entrant) => ranks[entrant] === cutRank);
  const tiedResting = queue.slice(places).filter((entrant) => ranks[entrant] === cutRank).length;

  /** For each tied entrant, the cost of resting with those who rest now. */
  const restingCost = new Int32Array(count);
  for (const entrant of tied) {
    for (let seat = places; seat < count; seat++)
      restingCost[entrant]! += resting[entrant * count + seats[seat]!]!;
  }

  /** The change in cost, among the others on that court, when `incoming` takes `seat`. */
  function seatChange(seat: number, incoming: number): number {
    const next = incoming * count;
    const now = seats[seat]! * count;
    const beside = seats[seat ^ 1]!;
    const change = neighbour[next + beside]! - neighbour[now + beside]!;
    if (!doubles) return change;
    const left = seats[seat ^ 2]!;
    const right = seats[seat ^ 3]!;
    return (
      change +
      opponent[next + left]! +
      opponent[next + right]! -
      opponent[now + left]! -
      opponent[now + right]!
    );
  }

  function swap(seat: number, other: number): void {
    const entrant = seats[seat]!;
    seats[seat] = seats[other]!;
    seats[other] = entrant;
  }

  /** Swaps the entrants in two seats on court, and returns the change in cost. */
  function swapOnCourt(seat: number, other: number): number {
    const first = seats[seat]!;
    const second = seats[other]!;
    // The table's diagonal is zero, so two steps also price a swap within one court correctly.
    let change = seatChange(seat, second);
    seats[seat] = second;
    change += seatChange(other, first);
    seats[other] = first;
    return change;
  }

  let temperature = START_TEMPERATURE[seatsPerCourt];
  const cooling = (END_TEMPERATURE / temperature) ** (1 / (STAGES - 1));
  /** The chance of accepting each rise in cost. Larger rises are always refused. */
  const chances = new Int32Array(64);
  const accepts = (change: number): boolean =>
    change <= 0 || (change < chances.length && randomBelow(CHANCE_SCALE) < chances[change]!);

  let cost = 0;
  let bestCost = 0;
  const best = seats.slice();
  for (let stage = 0; stage < STAGES; stage++, temperature *= cooling) {
    for (let rise = 1; rise < chances.length; rise++)
      chances[rise] = CHANCE_SCALE * Math.exp(-rise / temperature);

    for (let move = 0; move < MOVES_PER_STAGE; move++) {
      const kind = move % MOVE_KINDS;
      const seat = randomBelow(places);
      let change: number;
      if (kind === 0 && tiedResting > 0) {
        const bench = places + randomBelow(tiedResting);
        const leaving = seats[seat]!;
        const entering = seats[bench]!;
        if (ranks[leaving] !== cutRank) continue;
        change =
          seatChange(seat, entering) +
          restingCost[leaving]! -
          restingCost[entering]! -
          resting[leaving * count + entering]!;
        if (!accepts(change)) continue;
        swap(seat, bench);
        for (const entrant of tied) {
          restingCost[entrant]! += resting[entrant * count + leaving]! - resting[entrant * count + entering]!;
        }
      } else {
        const other = randomBelow(places);
        if (other >> 1 === seat >> 1) continue;
        const wholeTeams = kind === 1 && doubles;
        change = swapOnCourt(seat, other);
        if (wholeTeams) change += swapOnCourt(seat ^ 1, other ^ 1);
        if (!accepts(change)) {
          swap(seat, other);
          if (wholeTeams) swap(seat ^ 1, other ^ 1);
          continue;
        }
      }
      cost += change;
      if (cost < bestCost) {
        bestCost = cost;
        best.set(seats);
      }
    }
  }
  return Array.from(best.subarray(0, places));
}
