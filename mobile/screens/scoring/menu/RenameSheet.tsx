import { renamed } from '@pickleball/core/scoring/nextMatch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerFields } from '../setup/PlayerFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { usePlayerForm } from '../setup/usePlayerForm';
import { usePlayerSuggestions } from '../setup/usePlayerSuggestions';
import { useAppDispatch } from '@/hooks/useStore';
import { matches } from '@/slices/scoringSlice';
import type { MatchSheetProps } from './MatchSheets';

export function RenameSheet({ match, onClose }: Pick<MatchSheetProps, 'match' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = usePlayerForm(match.setup.type, match.players, usePlayerSuggestions());

  function save(): void {
    const players = form.submit();
    if (!players) return;
    dispatch(matches.update(match.id, (current) => renamed(current, players)));
    onClose();
  }

  return (
    <Sheet title={t('scoring.rename')} onClose={onClose}>
      <PlayerFields type={match.setup.type} form={form} />
      <Button label={t('common.save')} onPress={save} testID="rename-save" />
    </Sheet>
  );
}
