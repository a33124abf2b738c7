import { canTakeBackRound, startRound, takeBackRound } from '@pickleball/core/sessions/roundChanges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { grow } from '@/components/ui/Row';
import type { Board } from './useBoard';

export function RoundButtons({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const current = board.session.rounds.length;

  function takeBack(): void {
    setAsking(false);
    board.change((latest) => takeBackRound(latest, board.liveMatches));
  }

  return (
    <>
      {canTakeBackRound(board.session, board.liveMatches) && (
        <Button
          variant="outline"
          label={t('scoring.undo')}
          icon="arrow-undo"
          onPress={() => setAsking(true)}
          testID="take-back-round"
        />
      )}
      <Button
        label={t('sessions.nextRound')}
        icon="play-forward"
        onPress={() => board.change((latest) => startRound(latest, board.next))}
        once
        disabled={board.next.courts.length === 0}
        large
        style={grow}
        testID="next-round"
      />
      {isAsking && (
        <ConfirmDialog
          title={t('sessions.takeBackTitle', { number: current - 1 })}
          detail={t('sessions.takeBackDetail', { number: current })}
          confirmLabel={t('sessions.takeBack')}
          onConfirm={takeBack}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
