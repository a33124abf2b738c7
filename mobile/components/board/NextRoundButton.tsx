import { startNextRound } from '@pickleball/core/sessions/boardChanges';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { grow } from '@/components/ui/Row';
import type { Board } from './useBoard';

const PAUSE_MS = 700;

/** Pauses after each press, since a double tap would count a round that nobody played. */
export function NextRoundButton({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const [isPaused, setPaused] = useState(false);
  useEffect(() => {
    if (!isPaused) return;
    const timer = setTimeout(() => setPaused(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isPaused]);

  function start(): void {
    setPaused(true);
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
