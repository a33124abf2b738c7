import { scoreMatch } from './scoreMatch';
import { playerLabel } from './teams';
import type { GameScore, MatchEvent, MatchSetup, MatchState, PlayerIndex, Team } from './types';

export type MatchMode = 'score' | 'analysis';
export type MatchStatus = 'live' | 'finished' | 'abandoned';

export interface PlayerRef {
  /** Empty for a player left unnamed. */
  name: string;
  userId?: string;
}

export interface Match {
  id: string;
  createdAt: number;
  updatedAt: number;
  setup: MatchSetup;
  mode: MatchMode;
  players: PlayerRef[];
  log: MatchEvent[];
  /** What Redo can put back and where, latest undo last. Absent when there is nothing. */
  undone?: { index: number; events: MatchEvent[] }[];
  /** Set on a match started with one tap: the games that each player had won before it, in this run of matches. */
  earlierWins?: number[];
  /** Set when names were typed into such a match before any play. */
  wasNamed?: true;
  /** Set on a match started from a session's "Score live". */
  sessionId?: string;
  /** The device that scores it. A member's other devices follow until they take over. */
  recorderId?: string;
  /** Set on the copy that keeps the losing side of a sync conflict. */
  copyOf?: string;
}

export type NewMatch = Pick<Match, 'setup' | 'mode' | 'players' | 'earlierWins' | 'sessionId'> &
  Partial<Pick<Match, 'log'>>;

const states = new WeakMap<object, MatchState>();

/** Derived once for each version of a match, however many ask. */
export function stateOf(match: Pick<Match, 'setup' | 'log'>): MatchState {
  if (!states.has(match)) states.set(match, scoreMatch(match.setup, match.log));
  return states.get(match)!;
}

/** What a list shows of a match. It can always be rebuilt from the match. */
export interface MatchSummary extends Omit<
  Match,
  'log' | 'undone' | 'earlierWins' | 'wasNamed' | 'recorderId'
> {
  status: MatchStatus;
  games: GameScore[];
  winner: Team | null;
}

export function summarizeMatch(match: Match): MatchSummary {
  const { id, createdAt, updatedAt, setup, mode, players, sessionId, copyOf } = match;
  const { games, winner, ending } = stateOf(match);
  const status = ending === null ? 'live' : ending === 'abandoned' ? 'abandoned' : 'finished';
  return { id, createdAt, updatedAt, setup, mode, players, sessionId, copyOf, status, games, winner };
}

export function playerName(
  { setup, players }: Pick<Match, 'setup' | 'players'>,
  player: PlayerIndex,
): string {
  return players[player]?.name || playerLabel(setup.type, player);
}
