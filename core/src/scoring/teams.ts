import type { ByTeam, MatchType, PlayerIndex, Points, Slot, Team } from './types';

export const TEAMS: readonly Team[] = [0, 1];

export function other(teamOrSlot: 0 | 1): 0 | 1 {
  return teamOrSlot === 0 ? 1 : 0;
}

export function byTeam<Value>(valueOf: (team: Team) => Value): ByTeam<Value> {
  return [valueOf(0), valueOf(1)];
}

export function playerCount(type: MatchType): number {
  return type === 'doubles' ? 4 : 2;
}

export function playerAt(type: MatchType, team: Team, slot: Slot): PlayerIndex {
  return type === 'doubles' ? team * 2 + slot : team;
}

export function playersOf(type: MatchType, team: Team): PlayerIndex[] {
  return type === 'doubles' ? [team * 2, team * 2 + 1] : [team];
}

export function teamOf(type: MatchType, player: PlayerIndex): Team {
  return player < playerCount(type) / 2 ? 0 : 1;
}

export function slotOf(type: MatchType, player: PlayerIndex): Slot {
  return type === 'doubles' && player % 2 === 1 ? 1 : 0;
}

/** `A1`, `A2`, `B1` or `B2`: what a player without a name is called. */
export function playerLabel(type: MatchType, player: PlayerIndex): string {
  return `${teamOf(type, player) === 0 ? 'A' : 'B'}${slotOf(type, player) + 1}`;
}

export function leaderOf({ a, b }: Points): Team {
  return a > b ? 0 : 1;
}

export function countGamesWon(finishedGames: readonly Points[]): ByTeam<number> {
  return byTeam((team) => finishedGames.filter((game) => leaderOf(game) === team).length);
}
