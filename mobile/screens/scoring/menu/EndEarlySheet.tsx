import { TEAMS } from '@pickleball/core/scoring/teams';
import type { Team } from '@pickleball/core/scoring/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/hooks/useStore';
import { teamId, teamNames } from '../matchText';
import { appendEvent } from '@/slices/scoringSlice';
import type { MatchSheetProps } from './MatchSheets';

/** Asks no second question, since Undo takes the choice back. */
export function EndEarlySheet({ match, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const end = (retiringTeam: Team | null): boolean =>
    dispatch(appendEvent(match.id, { kind: 'earlyEnd', retiringTeam }));
  return (
    <Sheet title={t('scoring.endEarly')} onClose={onClose}>
      {TEAMS.map((team) => (
        <MenuRow
          key={team}
          icon="exit"
          title={t('scoring.retires', { names: teamNames(match, team) })}
          onPress={() => end(team)}
          testID={`retire-${teamId(team)}`}
        />
      ))}
      <MenuRow icon="rainy" title={t('scoring.abandon')} onPress={() => end(null)} testID="abandon" />
    </Sheet>
  );
}
