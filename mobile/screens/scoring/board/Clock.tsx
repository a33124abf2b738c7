import { WARNING_SECONDS, type BoardClock } from '@pickleball/core/scoring/boardView';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { useMatchState } from '@/hooks/useMatchState';
import { minutesAndSeconds, useSecondsLeft } from '@/hooks/useSecondsLeft';
import { useTheme } from '@/hooks/useTheme';
import type { Size } from './boardLayout';
import { BoardText } from './BoardText';
import { Numerals } from './Numerals';

/** Where the label goes, its size, and the room that it and the margins take from the digits. */
const LABELS = {
  above: { fontSize: 11, takes: 17.5 },
  roomy: { fontSize: 22, takes: 72 },
  beside: { fontSize: 24, takes: 2 },
  none: { fontSize: 0, takes: 2 },
};

interface ClockProps {
  /** The box of the digits, and of a label above them. */
  size: Size;
  scale: number;
  label?: keyof typeof LABELS;
}

/** The time-out, break or midpoint clock, if one runs. */
export function Clock({ matchId, ...look }: ClockProps & { matchId: string }): ReactNode {
  const clock = useMatchState(matchId, (view) => view.clock);
  return clock && <ClockFace clock={clock} {...look} />;
}

/** The last seconds invert it, which shows from afar and in any light. */
function ClockFace({
  clock,
  size,
  scale,
  label = 'above',
}: ClockProps & { clock: BoardClock }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const seconds = useSecondsLeft(clock.endsAt);
  const isWarning = seconds > 0 && seconds <= WARNING_SECONDS;
  const { fill, text } = isWarning ? theme.clockWarning : theme.clock;
  const { fontSize, takes } = LABELS[label];
  const digits = { width: size.width - 8 * scale, height: size.height - takes * scale };
  const name = t(clock.kind === 'timeout' ? 'scoring.timeout' : 'scoring.break');
  return (
    <View
      role="timer"
      testID={`${clock.kind}-clock`}
      style={[
        styles.face,
        label === 'beside' && styles.beside,
        label === 'none' && styles.atEnd,
        {
          height: size.height,
          paddingHorizontal: 3 * scale,
          backgroundColor: fill,

          borderRadius: RADIUS.control * scale,
        },
      ]}
    >
      {label !== 'none' && (
        <BoardText
          size={fontSize * scale}
          color={text}
          centered
          style={label === 'beside' ? styles.name : styles.whole}
        >
          {seconds > 0 ? name : t('scoring.timeUp')}
        </BoardText>
      )}
      {seconds > 0 ? (
        <Numerals
          // A minute is counted in seconds alone, as a shot clock is: "0:45" would fit at only half the size.
          text={clock.kind === 'break' ? minutesAndSeconds(seconds) : String(seconds)}
          {...digits}
          reserveDigits={2}
          color={text}
          testID="clock-digits"
        />
      ) : (
        <View style={[styles.ball, digits]}>
          <Icon name="pickleball" size={digits.height * 0.8} color={text} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
  beside: { flex: 1, flexDirection: 'row' },
  atEnd: { marginLeft: 'auto' },
  whole: { flexShrink: 0 },
  name: { flex: 1 },
  ball: { alignItems: 'center', justifyContent: 'center' },
});
