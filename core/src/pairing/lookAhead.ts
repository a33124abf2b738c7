import type { Turn } from './queue';

/** Larger groups do not run out of new pairings in an evening. */
export const LARGEST_SMALL_GROUP = 24;
/** Many short searches beat one long one, which a bad early choice can trap. Like annealing, they count steps. */
const ATTEMPTS = 20;
const STEPS_PER_ATTEMPT = 500;

/** Sets of entrants are bit masks. This has the size of each set of the first 12. */
const SIZES = new Uint8Array(1 << 12);
for (let set = 1; set < SIZES.length; set++) SIZES[set] = SIZES[set >> 1]! + (set & 1);
const sizeOf = (set: number): number => SIZES[set & 0xfff]! + SIZES[set >> 12]!;
const firstOf = (set: number): number => 31 - Math.clz32(set & -set);

export interface Outlook {
  turns: readonly Turn[];
  /** How often two entrants have been a pairing, indexed by `first * count + second`. */
  pairings: Int32Array;
  places: number;
  mixGroups: boolean;
  roundsPlayed: number;
  /** The most rounds worth planning. */
  horizon: number;
  seed: number;
}

/** For each entrant, those they may be paired with: the pairings that have been used least. */
function freshPairings({ turns, pairings }: Outlook): Int32Array {
  const count = turns.length;
  const fewest = Math.min(...pairings.filter((_, cell) => cell % (count + 1) !== 0));
  const fresh = new Int32Array(count);
  pairings.forEach((times, cell) => {
    if (times === fewest && cell % (count + 1) !== 0) fresh[Math.floor(cell / count)]! |= 1 << (cell % count);
  });
  return fresh;
}

/**
 * The next rounds, as entrants in seat order, that begin the longest run found with no repeated pairing.
 * A pairing is two neighbouring seats: partners in rotating doubles, otherwise the two sides of a game.
 * `preferred` is returned alone unless another round leads further.
 *
 * Each attempt is a depth-first search through the coming rounds under the rest rule. Its choices depend only on the
 * seed and the position, so a run found now is found again next round, and nothing needs to be stored.
 */
export function furthestOpenings(outlook: Outlook, preferred: readonly number[]): (readonly number[])[] {
  const { turns, places, mixGroups, roundsPlayed, horizon, seed } = outlook;
  const count = turns.length;
  const everyone = (1 << count) - 1;
  const fresh = freshPairings(outlook);
  const goal = Math.min(horizon, Math.floor(fresh.reduce((sum, set) => sum + sizeOf(set), 0) / places));
  const gameWeight = roundsPlayed + goal + 1;
  /** The queue before each coming round, as in `queueRanks`. */
  const ranks = new Int32Array((goal + 1) * count);
  ranks.set(turns.map(({ games, lastRound }) => games * gameWeight + lastRound));
  const opening = new Int32Array(places);
  let reached = { depth: 0, opening: preferred };
  let steps = 0;
  let salt = 0;

  function togglePairing(first: number, second: number): void {
    fresh[first]! ^= 1 << second;
    fresh[second]! ^= 1 << first;
  }

  /** This and the next two return true when the search should stop: at the goal, or out of steps. */
  function openRound(depth: number): boolean {
    if (depth > reached.depth) reached = { depth, opening: [...opening] };
    if (depth === goal) return true;
    const base = depth * count;
    let due = 0;
    let tied = 0;
    while (sizeOf(due | tied) < places) {
      due |= tied;
      let least = Infinity;
      let most = 0;
      for (let entrant = 0; entrant < count; entrant++) {
        const rank = ranks[base + entrant]!;
        if (rank > most) most = rank;
        if (rank > least || (due >> entrant) & 1) continue;
        tied = (rank < least ? 0 : tied) | (1 << entrant);
        least = rank;
      }
      if (mixGroups && due === 0 && most - (most % gameWeight) <= least) tied = everyone;
    }
    return pairUp(depth, due, tied, 0, places);
  }

  function closeRound(depth: number, seated: number): boolean {
    for (let entrant = 0, at = depth * count; entrant < count; entrant++, at++) {
      const rank = ranks[at]!;
      ranks[at + count] =
        (seated >> entrant) & 1 ? rank - (rank % gameWeight) + gameWeight + roundsPlayed + depth + 1 : rank;
    }
    return openRound(depth + 1);
  }

  /** Fills `free` seats with all of `due` and some of `tied`, starting with whoever has the fewest options. */
  function pairUp(depth: number, due: number, tied: number, seated: number, free: number): boolean {
    if (--steps < 0) return true;
    if (free === 0) return closeRound(depth, seated);
    const pool = sizeOf(due) === free ? due : due | tied;
    if (sizeOf(pool) < free) return false;
    let first = 0;
    for (let rest = due || tied, fewest = count; rest !== 0; rest &= rest - 1) {
      const entrant = firstOf(rest);
      const size = sizeOf(fresh[entrant]! & pool);
      if (size >= fewest) continue;
      fewest = size;
      first = entrant;
    }
    const options = fresh[first]! & pool;
    const position = Math.imul(
      salt ^ ((roundsPlayed + depth) * 0x10001) ^ (options << 7) ^ first,
      0x9e3779b1,
    );
    const start = (Math.imul(position ^ (position >>> 15), 0x85ebca6b) >>> 12) % count;
    for (
      let rest = ((options >> start) | (options << (count - start))) & everyone;
      rest !== 0;
      rest &= rest - 1
    ) {
      const second = (firstOf(rest) + start) % count;
      const both = (1 << first) | (1 << second);
      if (depth === 0) opening.set([first, second], places - free);
      togglePairing(first, second);
      const stops = pairUp(depth, due & ~both, tied & ~both, seated | both, free - 2);
      togglePairing(first, second);
      if (stops) return true;
    }
    return due === 0 && pairUp(depth, 0, tied & ~(1 << first), seated, free);
  }

  function attempts(search: () => boolean, isOneEnough: boolean): (typeof reached)[] {
    const results = [];
    for (let attempt = 1; attempt <= ATTEMPTS; attempt++) {
      reached = { depth: 0, opening: preferred };
      steps = STEPS_PER_ATTEMPT;
      salt = Math.imul(seed, 0x2c1b3c6d) + Math.imul(attempt, 0x297a2d39);
      const wasExhaustive = !search();
      results.push(reached);
      if (wasExhaustive || (isOneEnough && reached.depth === goal)) break;
    }
    return results;
  }
  const furthest = (results: (typeof reached)[]): number => Math.max(...results.map(({ depth }) => depth));

  let preferredDepth = 0;
  if (preferred.every((entrant, seat) => (fresh[entrant]! >> preferred[seat ^ 1]!) & 1)) {
    const togglePreferred = (): void => {
      for (let seat = 0; seat < places; seat += 2) togglePairing(preferred[seat]!, preferred[seat + 1]!);
    };
    const seated = preferred.reduce((set, entrant) => set | (1 << entrant), 0);
    togglePreferred();
    preferredDepth = furthest(attempts(() => closeRound(0, seated), true));
    togglePreferred();
  }
  if (preferredDepth === goal) return [preferred];
  const results = attempts(() => openRound(0), false);
  const best = furthest(results);
  return best > preferredDepth
    ? results.filter(({ depth }) => depth === best).map((result) => result.opening)
    : [preferred];
}
