import { TIMEOUT_SECONDS } from '@pickleball/core/scoring/format';
import { currentTimeout } from '@pickleball/core/scoring/log';
import type { Team } from '@pickleball/core/scoring/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { teamId } from '../matchText';
import { BoardText, type BoardTextProps } from './BoardText';
import { Countdown } from './Countdown';
import { useLiveMatch } from './Live';

/** A team's running time-out, or else its game point or match point. */
export function TeamTag({
  team,
  ...look
}: { team: Team } & Pick<BoardTextProps, 'size' | 'color' | 'style'>): ReactNode {
  const { t } = useTranslation();
  const { match, state } = useLiveMatch();
  const timeout = currentTimeout(match.log);
  if (timeout?.team === team) {
    const endsAt = (timeout.at ?? 0) + TIMEOUT_SECONDS * 1000;
    return <Countdown {...look} label={t('scoring.timeout')} endsAt={endsAt} testID="timeout-clock" />;
  }
  return (
    state.gamePointTeam === team && (
      <BoardText {...look} testID={`stake-${teamId(team)}`}>
        {t(state.isMatchPoint ? 'scoring.matchPoint' : 'scoring.gamePoint')}
      </BoardText>
    )
  );
}
