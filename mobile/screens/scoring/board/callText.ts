import { playerName } from '@pickleball/core/scoring/match';
import { leaderOf } from '@pickleball/core/scoring/teams';
import type { MatchState } from '@pickleball/core/scoring/types';
import { t } from 'i18next';
import { teamNames, type Lineup } from '../matchText';

/** Who won the match, or between games the last game. */
export function resultText(match: Lineup, { ending, winner, games }: MatchState): string {
  if (ending)
    return winner === null ? t('scoring.abandoned') : `${t('scoring.winner')}: ${teamNames(match, winner)}`;
  return t('scoring.gameWonBy', {
    number: games.length - 1,
    names: teamNames(match, leaderOf(games.at(-2)!)),
  });
}

/** What a referee says next. The numbers are set apart, since a voice reads "4-2-1" as a date or a sum. */
export function spokenCall(match: Lineup, state: MatchState): { call: string; serve?: string } {
  if (state.ending || state.betweenGames) return { call: resultText(match, state) };
  const { lastOutcome } = state;
  return {
    call: sentences(
      (lastOutcome === 'sideOut' || lastOutcome === 'secondServer') && t(`scoring.outcome_${lastOutcome}`),
      state.justSwitchedEnds && t('scoring.endsSwitched'),
      state.gamePointTeam !== null && t(state.isMatchPoint ? 'scoring.matchPoint' : 'scoring.gamePoint'),
      state.call.replaceAll('-', ', '),
    ),
    serve: t('scoring.servesFrom', {
      server: playerName(match, state.serverPlayer),
      side: t(`scoring.side_${state.serveSide}`),
    }),
  };
}

export function sentences(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join('. ');
}
