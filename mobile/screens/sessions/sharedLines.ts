import { isScored } from '@pickleball/core/sessions/gameScores';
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
  return rounds
    .filter(({ courts }) => courts.length > 0)
    .flatMap(({ number, courts, resting }) => [
      ...courts.flatMap((game) => [
        {
          text: `${t('sessions.round', { number })} · ${t('sessions.court', { number: game.court })}`,
          heading: true,
        },
        { text: teamName(game.teamA), cells: isScored(game) ? [String(game.scoreA)] : [] },
        { text: teamName(game.teamB), cells: isScored(game) ? [String(game.scoreB)] : [] },
      ]),
      ...(resting.length > 0
        ? [{ text: `${t('sessions.round', { number })} · ${t('sessions.resting')}`, heading: true }]
        : []),
      ...resting.map((id) => ({ text: nameOf(id) })),
    ]);
}
