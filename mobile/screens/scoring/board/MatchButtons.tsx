import { canRedo } from '@pickleball/core/scoring/log';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useRecordSelector } from '@/hooks/useRecord';
import { useAppDispatch } from '@/hooks/useStore';
import { goBack } from '@/lib/navigation';
import { matches, redoLast } from '@/slices/scoringSlice';

export function LeaveButton({ matchId }: { matchId: string }): ReactElement {
  const { t } = useTranslation();
  const sessionId = useRecordSelector(
    matches,
    matchId,
    (opened) => opened?.status === 'ready' && opened.record.sessionId,
  );
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => goBack(sessionId ? `/session/${sessionId}` : '/')}
      testID="back"
    />
  );
}

/** The match menu, with Redo beside it after an undo. */
export function MenuButtons({ matchId, onOpenMenu }: { matchId: string; onOpenMenu(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offersRedo = useRecordSelector(
    matches,
    matchId,
    (opened) => opened?.status === 'ready' && canRedo(opened.record),
  );
  return (
    <>
      {offersRedo && (
        <IconButton
          icon="arrow-redo"
          label={t('scoring.redo')}
          onPress={() => dispatch(redoLast(matchId))}
          testID="redo"
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('scoring.menu')}
        onPress={onOpenMenu}
        testID="match-menu"
      />
    </>
  );
}
