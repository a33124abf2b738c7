import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { minutesAndSeconds, useSecondsLeft } from '@/hooks/useSecondsLeft';
import { BoardText, type BoardTextProps } from './BoardText';

interface CountdownProps extends Pick<BoardTextProps, 'size' | 'color' | 'testID'> {
  label: string;
  endsAt: number;
}

/** A clock as one line of text, for screens that are read from close by. */
export function Countdown({ label, endsAt, ...text }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(endsAt);
  return (
    <BoardText {...text} role="timer" style={{ fontVariant: ['tabular-nums'] }}>
      {seconds > 0 ? `${label} ${minutesAndSeconds(seconds)}` : t('scoring.timeUp')}
    </BoardText>
  );
}
