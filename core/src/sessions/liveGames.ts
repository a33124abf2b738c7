import type { CourtGame } from '../pairing/types';
import type { Match } from '../scoring/match';
import {
  changeResult,
  isScored,
  linkedMatch,
  type GamePlace,
  type LiveMatch,
  type LiveMatches,
} from './gameScores';
import { displayNames, playersIn, type GameResult, type Session } from './session';

/** The match that scores a game live. */
export function matchFor(
  { id, roster, target, scoring }: Session,
  game: CourtGame,
): Pick<Match, 'setup' | 'mode' | 'players' | 'sessionId'> {
  const names = displayNames(roster);
  const type = game.teamA.length === 1 ? 'singles' : 'doubles';
  return {
    setup: { type, target, scoring, bestOf: 1, firstServingTeam: 0 },
    mode: 'score',
    players: playersIn(game).map((player) => ({
      name: names[player] ?? '',
      userId: roster.find((entry) => entry.id === player)?.userId,
    })),
    sessionId: id,
  };
}

export function linkMatch(session: Session, place: GamePlace, matchId: string): Session {
  return changeResult(session, place, (game) => (isScored(game) ? game : { matchId }));
}

/** Whether the game has a match to go back to. */
export function hasMatch(game: GameResult, matches: LiveMatches): boolean {
  const match = linkedMatch(game, matches);
  return match !== undefined && match.status !== 'abandoned';
}

function hasPoints({ games }: LiveMatch): boolean {
  return games.some(({ a, b }) => a + b > 0);
}

export type GameProgress = 'unplayed' | 'live' | 'finished';

/** A match that stands at 0-0, or was abandoned or deleted, leaves its game unplayed. */
export function progressOf(game: GameResult, matches: LiveMatches): GameProgress {
  if (isScored(game)) return 'finished';
  const match = linkedMatch(game, matches);
  if (match?.status === 'finished') return 'finished';
  return match?.status === 'live' && hasPoints(match) ? 'live' : 'unplayed';
}

/** The matches at 0-0 that a change left without a game. They would stay "In progress" for ever. */
export function strandedMatchIds(before: Session, after: Session, matches: LiveMatches): string[] {
  const isLinked = ({ rounds }: Session, id: string): boolean =>
    rounds.some(({ courts }) => courts.some(({ matchId }) => matchId === id));
  return [...matches]
    .filter(
      ([id, match]) =>
        match.status === 'live' && !hasPoints(match) && isLinked(before, id) && !isLinked(after, id),
    )
    .map(([id]) => id);
}
