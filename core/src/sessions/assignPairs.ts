import type { RosterEntry } from '../pairing/types';

/** Pairs everyone who lacks a partner, in roster order. An odd player out is left with no pair. */
export function completePairs(roster: readonly RosterEntry[]): RosterEntry[] {
  const waiting = roster.filter(
    ({ id, pairId }) =>
      pairId === undefined || !roster.some((other) => other.id !== id && other.pairId === pairId),
  );
  const firstFree = unusedPairId(roster);
  return roster.map((player) => {
    const index = waiting.indexOf(player);
    if (index < 0) return player;
    const partner = waiting[index % 2 === 0 ? index + 1 : index - 1];
    return { ...player, pairId: partner && firstFree + Math.floor(index / 2) };
  });
}

/** Makes two players a pair, and their former partners another. */
export function pairPlayers(roster: readonly RosterEntry[], first: string, second: string): RosterEntry[] {
  const pairId = unusedPairId(roster);
  return completePairs(
    roster.map((player) => ([first, second].includes(player.id) ? { ...player, pairId } : player)),
  );
}

/** Each pair, and any player without one alone. */
export function groupByPair(roster: readonly RosterEntry[]): RosterEntry[][] {
  const groups = new Map<number | string, RosterEntry[]>();
  for (const player of roster) {
    const key = player.pairId ?? player.id;
    groups.set(key, [...(groups.get(key) ?? []), player]);
  }
  return [...groups.values()];
}

export function unusedPairId(roster: readonly RosterEntry[]): number {
  return Math.max(0, ...roster.map(({ pairId }) => pairId ?? 0)) + 1;
}
