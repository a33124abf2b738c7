import { startNextRound } from '@pickleball/core/sessions/boardChanges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { grow } from '@/components/ui/Row';
import { useStrayTapPause } from '@/hooks/useStrayTapPause';
import type { Board } from './useBoard';

/** Pauses after each press, since a double tap would count a round that nobody played. */
export function NextRoundButton({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const [pressedAt, setPressedAt] = useState<number>();
  const isPaused = useStrayTapPause(pressedAt);

  function start(): void {
    setPressedAt(Date.now());
    board.change(startNextRound);
  }

  return (
    <Button
      label={t('board.nextRound')}
      icon="play-forward"
      onPress={start}
      disabled={isPaused || board.next.courts.length === 0}
      large
      style={grow}
      testID="next-round"
    />
  );
}
