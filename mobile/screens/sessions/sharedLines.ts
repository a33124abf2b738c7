import { TEAMS } from '@pickleball/core/scoring/teams';
import { isScored } from '@pickleball/core/sessions/gameScores';
import { sittingOut, withoutPartner } from '@pickleball/core/sessions/rosterChanges';
import type { SessionRound } from '@pickleball/core/sessions/session';
import { standings } from '@pickleball/core/sessions/standings';
import { t } from 'i18next';
import { STANDING_COLUMNS, standingCell } from './standingColumns';
import type { Board } from './useBoard';

/** One line of both the shared text and the shared image. */
export interface SharedLine {
  text: string;
  cells?: string[];
  heading?: boolean;
}

export function standingsLines({ session, nameOf }: Board): SharedLine[] {
  return [
    {
      text: t('sessions.players'),
      cells: STANDING_COLUMNS.map((column) => t(`sessions.${column}`)),
      heading: true,
    },
    ...standings(session).map((row) => ({
      text: `${row.rank}. ${nameOf(row.id)}`,
      cells: STANDING_COLUMNS.map((column) => standingCell(row, column)),
    })),
  ];
}

/** The current round and the next. */
export function pairingLines({ session, next, nameOf, teamName }: Board): SharedLine[] {
  const rounds: SessionRound[] = [...session.rounds.slice(-1), next];
  const unpaired = withoutPartner(session).map(({ id }) => nameOf(id));
  const lines = rounds
    .filter(({ courts }) => courts.length > 0)
    .flatMap((round): SharedLine[] => {
      const heading = (text: string): SharedLine => ({
        text: `${t('sessions.round', { number: round.number })} · ${text}`,
        heading: true,
      });
      const resting = sittingOut(session, round).map(nameOf);
      return [
        ...round.courts.flatMap((game) => [
          heading(t('sessions.court', { number: game.court })),
          ...TEAMS.map((team) => {
            const names = teamName(team ? game.teamB : game.teamA);
            return {
              text: game.retiredTeam === team ? t('scoring.retires', { names }) : names,
              cells: isScored(game) ? [String(team ? game.scoreB : game.scoreA)] : [],
            };
          }),
        ]),
        ...(resting.length > 0
          ? [heading(t('sessions.restingNow', { number: resting.length })), { text: resting.join(', ') }]
          : []),
      ];
    });
  if (unpaired.length > 0)
    lines.push({ text: t('sessions.needsPartner'), heading: true }, { text: unpaired.join(', ') });
  return lines;
}
