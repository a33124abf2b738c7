import { gamesToWin, isFinalScore, isTypableScore } from './format';
import { moveToGame, type Position } from './position';
import { finishGame } from './rally';
import { countGamesWon, leaderOf, other } from './teams';
import type { MatchSetup, Points, ResultEvent, Target, Team } from './types';

export interface Result {
  setup: MatchSetup;
  games: readonly Points[];
  winner: Team | null;
}

export type ResultProblem =
  'scoreOutOfRange' | 'targetNotReached' | 'leadTooSmall' | 'endedEarlier' | 'matchAlreadyOver';

/** Why these cannot be a match's finished games, in order, or null when they can. */
export function resultProblem(setup: MatchSetup, games: readonly Points[]): ResultProblem | null {
  if (games.length === 0 || !games.every(isTypableScore)) return 'scoreOutOfRange';
  const impossible = games.find(({ a, b }) => !isFinalScore(setup.target, a, b));
  if (impossible) return whyNotFinal(setup.target, impossible);
  return decidesMatch(setup, games.slice(0, -1)) ? 'matchAlreadyOver' : null;
}

/** Games after the first that were left without a point were not played. */
export function typedGames(scores: readonly Points[]): Points[] {
  return scores.slice(
    0,
    Math.max(
      0,
      scores.findLastIndex(({ a, b }) => a > 0 || b > 0),
    ) + 1,
  );
}

function whyNotFinal(target: Target, { a, b }: Points): ResultProblem {
  if (Math.max(a, b) < target) return 'targetNotReached';
  return Math.abs(a - b) < 2 ? 'leadTooSmall' : 'endedEarlier';
}

export function decidesMatch(setup: MatchSetup, finishedGames: readonly Points[]): boolean {
  return Math.max(...countGamesWon(finishedGames)) >= gamesToWin(setup);
}

export function wonGame({ target }: MatchSetup, game: Points, team: Team): boolean {
  return isFinalScore(target, game.a, game.b) && leaderOf(game) === team;
}

export function applyResult(position: Position, { games, firstServingTeam, at }: ResultEvent): void {
  const last = games.at(-1)!;
  moveToGame(position, games.slice(0, -1));
  position.firstServingTeam = firstServingTeam ?? position.firstServingTeam;
  position.points = [last.a, last.b];
  position.gameHasBegun = true;
  position.betweenGames = false;
  position.justSwitchedEnds = false;
  finishGame(position, leaderOf(last), at);
}

/** The team that gave up. It is read from the score alone, so a list or a published result needs no log. */
export function retiredTeam({ setup, games, winner }: Result): Team | null {
  const finished = games.filter(({ a, b }) => isFinalScore(setup.target, a, b));
  return winner === null || decidesMatch(setup, finished) ? null : other(winner);
}
