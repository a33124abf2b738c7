import type { Attendance } from './attendance';

export interface Turn {
  /** Games played, plus credit for time away. */
  games: number;
  /** The number of the last round played, or 0 for someone who has just arrived or come back. */
  lastRound: number;
}

/** Whoever arrives or comes back is credited up to the fewest games, and counts as longest rested. */
export function replayTurns(history: readonly Attendance[], keys: readonly string[]): Turn[] {
  const turns = new Map<string, Turn>();
  let present = new Set<string>();
  let fewestGames = 0;

  function admit(attending: readonly string[]): void {
    const staying = attending.filter((key) => present.has(key));
    const measured = staying.length > 0 ? staying : [...present];
    if (measured.length > 0) fewestGames = Math.min(...measured.map((key) => turns.get(key)!.games));
    for (const key of attending) {
      if (present.has(key)) continue;
      turns.set(key, { games: Math.max(turns.get(key)?.games ?? 0, fewestGames), lastRound: 0 });
    }
    present = new Set(attending);
  }

  history.forEach(({ playing, resting }, index) => {
    admit([...playing, ...resting]);
    for (const key of playing) {
      const turn = turns.get(key)!;
      turn.games += 1;
      turn.lastRound = index + 1;
    }
  });
  admit(keys);
  return keys.map((key) => turns.get(key)!);
}

/** A rank for each turn: fewest games first, then longest rest. Equal ranks are tied. */
export function queueRanks(turns: readonly Turn[], mixGroups: boolean): number[] {
  if (mixGroups && turns.every(({ games }) => games === turns[0]!.games)) return turns.map(() => 0);
  const gameWeight = Math.max(...turns.map(({ lastRound }) => lastRound)) + 1;
  return turns.map(({ games, lastRound }) => games * gameWeight + lastRound);
}
