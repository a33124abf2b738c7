import { scoreMatch } from './scoreMatch';
import { playerLabel } from './teams';
import type { GameScore, MatchEvent, MatchSetup, PlayerIndex, Team } from './types';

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
  /** Set on a match started from a session's "Score live". */
  sessionId?: string;
  /** Set on the copy that keeps the losing side of a sync conflict. */
  copyOf?: string;
}

/** What a list shows of a match. It can always be rebuilt from the match. */
export interface MatchSummary extends Omit<Match, 'log'> {
  status: MatchStatus;
  games: GameScore[];
  winner: Team | null;
}

export function summarizeMatch({
  id,
  createdAt,
  updatedAt,
  setup,
  mode,
  players,
  log,
  sessionId,
  copyOf,
}: Match): MatchSummary {
  const { games, winner, ending } = scoreMatch(setup, log);
  const status = ending === null ? 'live' : ending === 'abandoned' ? 'abandoned' : 'finished';
  return { id, createdAt, updatedAt, setup, mode, players, sessionId, copyOf, status, games, winner };
}

export function playerName(
  { setup, players }: Pick<Match, 'setup' | 'players'>,
  player: PlayerIndex,
): string {
  return players[player]?.name || playerLabel(setup.type, player);
}
