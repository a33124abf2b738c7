import { canRedo, canUndo } from './log';
import { playerName, stateOf, type Match, type NewMatch, type PlayerRef } from './match';
import { scoreMatch } from './scoreMatch';
import { byTeam, playerCount, slotOf, teamOf } from './teams';
import type { MatchSetup, PlayerIndex } from './types';

/* Matches that start with one tap, and the run of them that the same players make. */

export type Rotation = 'rematch' | 'newPartners';

/** The first player stays and the others move round, which gives all three pairings before any repeats. */
const NEW_PARTNERS = [0, 2, 3, 1];

export function quickMatch(setup: MatchSetup): NewMatch {
  const players = Array.from({ length: playerCount(setup.type) }, () => ({ name: '' }));
  return {
    setup: { ...setup, firstServingTeam: 0 },
    mode: 'score',
    players,
    earlierWins: players.map(() => 0),
  };
}

/** The games that each player has won in this run of matches, this one included. */
export function winsInRun(match: Match): number[] {
  const { gamesWon } = stateOf(match);
  return match.players.map(
    (_, player) => (match.earlierWins?.[player] ?? 0) + gamesWon[teamOf(match.setup.type, player)],
  );
}

export function firstServerOf({ setup, log }: Match): PlayerIndex {
  const start = log.findIndex(({ kind }) => kind !== 'lineup');
  return scoreMatch(setup, start < 0 ? log : log.slice(0, start)).serverPlayer;
}

/** `firstServer` is a player of the match that has ended. */
export function nextMatch(match: Match, rotation: Rotation, firstServer = firstServerOf(match)): NewMatch {
  const { setup, mode } = match;
  const moves = rotation === 'newPartners' && setup.type === 'doubles';
  const order = moves ? NEW_PARTNERS : match.players.map((_, player) => player);
  // An unnamed player is called after their place, so one who moves takes that name along.
  const playerOf = (player: PlayerIndex): PlayerRef =>
    moves ? { ...match.players[player], name: playerName(match, player) } : match.players[player]!;
  const wins = winsInRun(match);
  const server = order.indexOf(firstServer);
  const firstServingTeam = teamOf(setup.type, server);
  const startingServers = byTeam((team) => (team === firstServingTeam ? slotOf(setup.type, server) : 0));
  return {
    setup: { ...setup, firstServingTeam },
    mode,
    players: order.map(playerOf),
    earlierWins: order.map((player) => wins[player]!),
    log: startingServers.includes(1) ? [{ kind: 'lineup', startingServers }] : [],
  };
}

/** Nothing was typed for such a match and nothing played, so leaving it loses nothing. */
export function isFalseStart(match: Match): boolean {
  return match.earlierWins !== undefined && !match.wasNamed && !canUndo(match) && !canRedo(match);
}

export function renamed(match: Match, players: PlayerRef[]): Match {
  return { ...match, players, ...(isFalseStart(match) && { wasNamed: true }) };
}
