import type { RosterEntry, SessionFormat } from './types';

/** The ids of those who play and rest as one: a player, or a fixed pair. */
export type Entrant = readonly string[];

export function entrantKey(entrant: Entrant): string {
  return [...entrant].sort().join('\n');
}

export function entrantsPerCourt(format: SessionFormat): 2 | 4 {
  return format === 'rotating' ? 4 : 2;
}

export function activeEntrants(format: SessionFormat, roster: readonly RosterEntry[]): Entrant[] {
  const active = roster.filter((player) => player.active);
  if (format !== 'fixed') return active.map(({ id }) => [id]);

  const pairs = new Map<number, string[]>();
  for (const { id, pairId } of active) {
    if (pairId !== undefined) pairs.set(pairId, [...(pairs.get(pairId) ?? []), id]);
  }
  return [...pairs.values()].filter((pair) => pair.length === 2);
}
