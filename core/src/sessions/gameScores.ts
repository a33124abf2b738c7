import { parseWholeNumber } from '../common/text';
import { isFinalScore } from '../scoring/format';
import type { MatchSummary } from '../scoring/match';
import { retiredTeam } from '../scoring/result';
import { leaderOf, other } from '../scoring/teams';
import type { Target, Team } from '../scoring/types';
import { mapGames, type GameResult, type Session, type SessionGame } from './session';

export type Score = Pick<GameResult, 'scoreA' | 'scoreB'>;
export type LiveMatch = Pick<MatchSummary, 'setup' | 'status' | 'games' | 'winner'>;
/** The matches started from a session's "Score live", by id. */
export type LiveMatches = ReadonlyMap<string, LiveMatch>;

/** A game, by its round's number and its court. */
export interface GamePlace {
  round: number;
  court: number;
}

const MOST_POINTS = 999;

export const NO_SCORE: Score = { scoreA: undefined, scoreB: undefined };

export function isScored<Game extends Score>(game: Game): game is Game & Required<Score> {
  return game.scoreA !== undefined && game.scoreB !== undefined;
}

/** Every part of a result, the absent ones too, so that spreading it replaces another. */
export function resultOf({ scoreA, scoreB, retiredTeam, matchId }: GameResult): GameResult {
  return { scoreA, scoreB, retiredTeam, matchId };
}

export function hasSameResult(first: GameResult, second: GameResult): boolean {
  return JSON.stringify(resultOf(first)) === JSON.stringify(resultOf(second));
}

/** Null without a score, and for a timed game that ended level. */
export function winnerOf(game: GameResult): Team | null {
  if (game.retiredTeam !== undefined) return other(game.retiredTeam);
  return isScored(game) && game.scoreA !== game.scoreB ? leaderOf({ a: game.scoreA, b: game.scoreB }) : null;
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

export function changeResult(
  session: Session,
  place: GamePlace,
  change: (game: SessionGame) => GameResult,
): Session {
  return mapGames(session, (game, round) =>
    round === place.round && game.court === place.court ? withResult(game, change(game)) : game,
  );
}

function withResult(game: SessionGame, result: GameResult): SessionGame {
  return hasSameResult(game, result) ? game : { ...game, ...resultOf(result) };
}

/**
 * A different score takes over from the game's match, and the same score changes nothing.
 * A retirement stands unless the score is cleared or becomes that of a whole game.
 */
export function setScore(session: Session, place: GamePlace, score: Score): Session {
  return changeResult(session, place, (game) => {
    if (score.scoreA === game.scoreA && score.scoreB === game.scoreB) return game;
    const isCutShort = isScored(score) && !isFinalScore(session.target, score.scoreA, score.scoreB);
    return { ...score, retiredTeam: isCutShort ? game.retiredTeam : undefined };
  });
}

export function linkedMatch({ matchId }: GameResult, matches: LiveMatches): LiveMatch | undefined {
  return matchId === undefined ? undefined : matches.get(matchId);
}

function scoreOf(match: LiveMatch): GameResult {
  if (match.status !== 'finished') return {};
  const { a, b } = match.games[0] ?? { a: 0, b: 0 };
  return { scoreA: a, scoreB: b, retiredTeam: retiredTeam(match) ?? undefined };
}

/**
 * Makes each game scored live follow its match. A game whose match is gone keeps its score.
 * Returns the same object when nothing differs.
 */
export function withLiveResults(session: Session, matches: LiveMatches): Session {
  return mapGames(session, (game) => {
    const match = linkedMatch(game, matches);
    return match ? withResult(game, { ...scoreOf(match), matchId: game.matchId }) : game;
  });
}
