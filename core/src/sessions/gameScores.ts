import { parseWholeNumber } from '../common/text';
import { isFinalScore } from '../scoring/format';
import type { MatchSummary } from '../scoring/match';
import { leaderOf } from '../scoring/teams';
import type { Target } from '../scoring/types';
import type { Session, SessionGame } from './session';

export type Score = Pick<SessionGame, 'scoreA' | 'scoreB'>;
export type LiveMatch = Pick<MatchSummary, 'status' | 'games' | 'winner'>;

const MOST_POINTS = 999;

export const NO_SCORE: Score = { scoreA: undefined, scoreB: undefined };

export function isScored<Game extends Score>(game: Game): game is Game & Required<Score> {
  return game.scoreA !== undefined && game.scoreB !== undefined;
}

/** Reads 0 to 999. Anything else, a blank included, is no score. */
export function parsePoints(text: string): number | undefined {
  const points = parseWholeNumber(text);
  return points !== null && points <= MOST_POINTS ? points : undefined;
}

/** A timed game can stop anywhere up to the target, so only a score past the end of a game is doubted. */
export function isUnlikelyScore(target: Target, a: number, b: number): boolean {
  return Math.max(a, b) > target && !isFinalScore(target, a, b);
}

function resultOf({ status, games, winner }: LiveMatch): Score {
  const [points] = games;
  // A team that retires while level or ahead leaves points that would credit the wrong winner.
  const decided = status === 'finished' && points && points.a !== points.b && leaderOf(points) === winner;
  return decided ? { scoreA: points.a, scoreB: points.b } : NO_SCORE;
}

/**
 * Makes each game scored live follow its match. A game whose match is gone keeps its score.
 * Returns the same object when nothing differs.
 */
export function withLiveResults(session: Session, matches: ReadonlyMap<string, LiveMatch>): Session {
  let changed = false;
  const rounds = session.rounds.map((round) => ({
    ...round,
    courts: round.courts.map((game) => {
      const match = game.matchId === undefined ? undefined : matches.get(game.matchId);
      if (!match) return game;
      const result = resultOf(match);
      changed ||= result.scoreA !== game.scoreA || result.scoreB !== game.scoreB;
      return { ...game, ...result };
    }),
  }));
  return changed ? { ...session, rounds } : session;
}
