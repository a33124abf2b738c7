import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeContext } from '@/components/ui/ThemeContext';
import { THEMES } from '@/constants/theme';
import { useMatchState } from '@/hooks/useMatchState';
import { useTheme } from '@/hooks/useTheme';
import type { BoardLayout, Size } from './boardLayout';
import { Numerals } from './Numerals';

interface CallBarProps {
  matchId: string;
  layout: Pick<BoardLayout, 'topBar' | 'call'>;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown on either side of the call, where a wide window has room. */
  before?: ReactNode;
  after?: ReactNode;
  /** Lies behind the call and the buttons, in place of `before` and `after`. */
  banner?: ReactNode;
}

export function CallBar({
  matchId,
  layout,
  leading,
  trailing,
  before,
  after,
  banner,
}: CallBarProps): ReactElement {
  const pageTheme = useTheme();
  // The banner is bright in every theme, so what lies on it is dark.
  const theme = banner ? THEMES.sunlight : pageTheme;
  return (
    <ThemeContext value={theme}>
      <View style={[styles.bar, { height: layout.topBar }]}>
        {banner}
        <View style={styles.flank}>
          {leading}
          {!banner && <View style={styles.extra}>{before}</View>}
        </View>
        <Call matchId={matchId} size={layout.call} color={theme.text} />
        <View style={[styles.flank, styles.end]}>
          {!banner && <View style={styles.extra}>{after}</View>}
          {trailing}
        </View>
      </View>
    </ThemeContext>
  );
}

function Call({ matchId, size, color }: { matchId: string; size: Size; color: string }): ReactNode {
  const call = useMatchState(matchId, ({ state }) => (state.ending ? null : state.call));
  return call && <Numerals text={call} {...size} reserveDigits={7} color={color} heading testID="call" />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: 3 },
  flank: { flex: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  end: { justifyContent: 'flex-end' },
  extra: { flex: 1, minWidth: 0, alignItems: 'center' },
});
