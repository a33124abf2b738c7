import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerFields } from '@/components/match/PlayerFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { usePlayerForm } from '@/hooks/usePlayerForm';
import { usePlayerSuggestions } from '@/hooks/usePlayerSuggestions';
import { useAppDispatch } from '@/hooks/useStore';
import { matches } from '@/slices/matchesSlice';
import type { MatchSheetProps } from './MatchSheets';

export function RenameSheet({ match, onClose }: MatchSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = usePlayerForm(match.setup.type, match.players, usePlayerSuggestions());

  function save(): void {
    const players = form.submit();
    if (!players) return;
    dispatch(matches.update(match.id, (current) => ({ ...current, players })));
    onClose();
  }

  return (
    <Sheet title={t('score.rename')} onClose={onClose}>
      <PlayerFields type={match.setup.type} form={form} />
      <Button label={t('common.save')} onPress={save} testID="rename-save" />
    </Sheet>
  );
}
