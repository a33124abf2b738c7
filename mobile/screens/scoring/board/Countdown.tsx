import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '@/lib/haptics';
import { BoardText, type BoardTextProps } from './BoardText';

interface CountdownProps extends Pick<BoardTextProps, 'size' | 'color' | 'style' | 'testID'> {
  label: string;
  endsAt: number;
}

const secondsUntil = (time: number): number => Math.max(0, Math.ceil((time - Date.now()) / 1000));

/** Counts to a fixed time, so a reload or a sleeping screen does not stretch it. */
export function Countdown({ label, endsAt, style, ...text }: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(() => secondsUntil(endsAt));
  useEffect(() => {
    setSeconds(secondsUntil(endsAt));
    if (secondsUntil(endsAt) === 0) return;
    const timer = setInterval(() => {
      setSeconds(secondsUntil(endsAt));
      if (secondsUntil(endsAt) > 0) return;
      clearInterval(timer);
      playHaptic('game');
    }, 250);
    return () => clearInterval(timer);
  }, [endsAt]);
  return (
    <BoardText {...text} role="timer" style={[style, { fontVariant: ['tabular-nums'] }]}>
      {seconds > 0
        ? `${label} ${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
        : t('scoring.timeUp')}
    </BoardText>
  );
}
