import { correctionProblem, type CorrectionProblem } from './correction';
import { winsGame } from './format';
import { acrossIfOdd } from './position';
import { decidesMatch, resultProblem, type ResultProblem } from './result';
import { byTeam, playerAt, slotOf } from './teams';
import type {
  ByTeam,
  CorrectionEvent,
  MatchSetup,
  MatchState,
  PlayerIndex,
  Points,
  ResultEvent,
  ServerNumber,
  Team,
} from './types';

/** What a scorer says is true on court. People see who stands on the right, and seldom recall who started serving. */
export interface CorrectionDraft {
  gameIndex: number;
  /** For every game that the match can have. NaN stands for text that is no number. */
  scores: Points[];
  serverPlayer: PlayerIndex;
  serverNumber: ServerNumber;
  /** Until it is chosen, the player on a team's right follows its score. */
  chosenRight: ByTeam<PlayerIndex | undefined>;
  /** Who served first in game 2. */
  firstServingTeam?: Team;
}

export type DraftProblem = CorrectionProblem | ResultProblem | 'firstServeUnknown';

export interface DraftReading {
  /** A result when the score ends the game, which needs no server. */
  event: CorrectionEvent | ResultEvent;
  rightPlayers: ByTeam<PlayerIndex>;
  /** Game 3 opens with the team that did not open game 2, which a scorer who missed that must say. */
  asksFirstServe: boolean;
  problem: DraftProblem | null;
}

export function draftOf(setup: MatchSetup, state: MatchState): CorrectionDraft {
  return {
    gameIndex: state.games.length - 1,
    scores: Array.from({ length: setup.bestOf }, (_, game) => {
      const { a = 0, b = 0 } = state.games[game] ?? {};
      return { a, b };
    }),
    serverPlayer: state.serverPlayer,
    serverNumber: state.serverNumber ?? 1,
    chosenRight: [undefined, undefined],
  };
}

export function readDraft(setup: MatchSetup, state: MatchState, draft: CorrectionDraft): DraftReading {
  const { gameIndex, serverPlayer, serverNumber, chosenRight } = draft;
  const gameOnBoard = state.games.length - 1;
  const games = draft.scores.slice(0, gameIndex + 1);
  const { a, b } = games[gameIndex]!;
  const endsGame = winsGame(setup.target, Math.max(a, b), Math.min(a, b));
  const endsMatch = endsGame && decidesMatch(setup, games);
  // A new final score for an earlier game leaves the games after it as they are.
  if (endsGame && !endsMatch && gameIndex < gameOnBoard && !resultProblem(setup, games))
    return readDraft(setup, state, { ...draft, gameIndex: gameIndex + 1 });

  const points: ByTeam<number> = [a, b];
  const startingServers = byTeam((team) => {
    const chosen = chosenRight[team];
    return chosen === undefined
      ? state.startingServers[team]
      : acrossIfOdd(slotOf(setup.type, chosen), points[team]);
  });
  const asksFirstServe = gameIndex === 1 && gameOnBoard !== 1 && !endsMatch;
  const firstServe = asksFirstServe && { firstServingTeam: draft.firstServingTeam };
  const serve = { serverPlayer, serverNumber, startingServers };
  const event: DraftReading['event'] = endsGame
    ? { kind: 'result', games, ...firstServe }
    : { kind: 'correction', a, b, ...serve, earlierGames: games.slice(0, -1), ...firstServe };
  const problem =
    event.kind === 'result' ? resultProblem(setup, games) : correctionProblem(setup, startingServers, event);
  return {
    event,
    rightPlayers: byTeam((team) =>
      playerAt(setup.type, team, acrossIfOdd(startingServers[team], points[team])),
    ),
    asksFirstServe,
    problem: problem ?? (asksFirstServe && draft.firstServingTeam === undefined ? 'firstServeUnknown' : null),
  };
}
