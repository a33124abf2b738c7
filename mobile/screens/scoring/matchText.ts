import { playerName, type Match } from '@pickleball/core/scoring/match';
import { playersOf } from '@pickleball/core/scoring/teams';
import type { MatchSetup, MatchState, Team } from '@pickleball/core/scoring/types';
import { t } from 'i18next';

export type Lineup = Pick<Match, 'setup' | 'players'>;

const TEAM_LETTERS = ['A', 'B'] as const;

export function teamTitle(team: Team): string {
  return t('scoring.team', { letter: TEAM_LETTERS[team] });
}

export function teamNames(match: Lineup, team: Team): string {
  return playersOf(match.setup.type, team)
    .map((player) => playerName(match, player))
    .join(' / ');
}

export function formatText({ type, target, bestOf, scoring }: MatchSetup): string {
  return [
    t(`scoring.type_${type}`),
    t('scoring.toTarget', { target }),
    t(`scoring.bestOf${bestOf}`),
    t(`scoring.scoring_${scoring}`),
  ].join(' · ');
}

export function serveText(match: Lineup, state: MatchState): string {
  return t('scoring.servesTo', {
    server: playerName(match, state.serverPlayer),
    side: t(`scoring.side_${state.serveSide}`),
    receiver: playerName(match, state.receiverPlayer),
  });
}

/** The suffix of a team's test ids. */
export function teamId(team: Team): string {
  return TEAM_LETTERS[team].toLowerCase();
}
