import { parseWholeNumber } from '@pickleball/core/common/text';
import { correctionProblem, type CorrectionProblem } from '@pickleball/core/scoring/correction';
import type { Match } from '@pickleball/core/scoring/match';
import { scoreMatch } from '@pickleball/core/scoring/scoreMatch';
import { byTeam, other, playerAt, slotOf } from '@pickleball/core/scoring/teams';
import type {
  ByTeam,
  CorrectionEvent,
  MatchState,
  PlayerIndex,
  Points,
  Slot,
  Team,
} from '@pickleball/core/scoring/types';
import { useState } from 'react';

type Draft = Pick<CorrectionEvent, 'serverPlayer' | 'serverNumber'> & {
  gameIndex: number;
  /** As typed, for each of the three possible games. */
  scores: ByTeam<string>[];
  startingServers: ByTeam<Slot>;
};

export interface CorrectionForm {
  draft: Draft;
  change(changes: Partial<Draft>): void;
  setScore(game: number, team: Team, text: string): void;
  /** People can see who stands on the right, and seldom remember who started serving. */
  rightPlayer(team: Team): PlayerIndex;
  setRightPlayer(team: Team, player: PlayerIndex): void;
  event: CorrectionEvent;
  problem: CorrectionProblem | null;
  /** The state the correction leads to, when it is possible. */
  preview: MatchState | null;
}

export function useCorrectionForm({ setup, log }: Match, state: MatchState): CorrectionForm {
  const [draft, setDraft] = useState<Draft>(() => ({
    gameIndex: state.games.length - 1,
    scores: [0, 1, 2].map((game) => [String(state.games[game]?.a ?? 0), String(state.games[game]?.b ?? 0)]),
    serverPlayer: state.serverPlayer,
    serverNumber: state.serverNumber ?? 1,
    startingServers: state.startingServers,
  }));
  const { gameIndex, scores, ...serve } = draft;
  const change = (changes: Partial<Draft>): void => setDraft((current) => ({ ...current, ...changes }));
  const pointsOf = (game: number, team: Team): number => parseWholeNumber(scores[game]![team]) ?? NaN;
  const scoreOf = (game: number): Points => ({ a: pointsOf(game, 0), b: pointsOf(game, 1) });
  // At an odd score, the starting server and the player on the right are each other's partner.
  const acrossIfOdd = (team: Team, slot: Slot): Slot =>
    pointsOf(gameIndex, team) % 2 === 1 ? other(slot) : slot;

  const event: CorrectionEvent = {
    kind: 'correction',
    ...scoreOf(gameIndex),
    ...serve,
    earlierGames: Array.from({ length: gameIndex }, (_, game) => scoreOf(game)),
  };
  const problem = correctionProblem(setup, state.startingServers, event);
  return {
    draft,
    change,
    setScore: (game, team, text) =>
      setDraft((current) => ({
        ...current,
        scores: current.scores.map((score, index) =>
          byTeam((each) => (index === game && each === team ? text : score[each])),
        ),
      })),
    rightPlayer: (team) => playerAt(setup.type, team, acrossIfOdd(team, draft.startingServers[team])),
    setRightPlayer: (team, player) =>
      change({
        startingServers: byTeam((each) =>
          each === team ? acrossIfOdd(team, slotOf(setup.type, player)) : draft.startingServers[each],
        ),
      }),
    event,
    problem,
    preview: problem ? null : scoreMatch(setup, [...log, event]),
  };
}
