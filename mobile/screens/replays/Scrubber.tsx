import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

const THUMB = 22;
/** By a screen reader's action or a key. */
const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

interface ScrubberProps {
  index: number;
  count: number;
  onSeek(index: number): void;
}

export const Scrubber = memo(function Scrubber({ index, count, onSeek }: ScrubberProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const box = useRef({ left: 0, width: 0 });
  const last = count - 1;
  const text = t('replays.rallyOf', { number: index + 1, total: count });
  const share = `${last === 0 ? 0 : (100 * index) / last}%` as const;
  const clamp = (wanted: number): number => Math.min(Math.max(wanted, 0), last);

  function indexUnder({ nativeEvent }: GestureResponderEvent): number {
    const { left, width } = box.current;
    return clamp(Math.round((last * (nativeEvent.pageX - left - THUMB / 2)) / (width - THUMB)));
  }

  function step(name: string): void {
    if (name in STEPS) onSeek(clamp(index + STEPS[name]!));
  }

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('replays.rally')}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      aria-valuetext={text}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      // Only the web has this prop.
      {...{ onKeyDown: ({ key }: { key: string }) => step(key) }}
      onLayout={({ nativeEvent }) => (box.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        box.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        onSeek(indexUnder(event));
      }}
      onResponderMove={(event) => indexUnder(event) !== index && onSeek(indexUnder(event))}
      style={styles.slider}
      testID="scrubber"
    >
      <AppText variant="label" muted numberOfLines={1} style={styles.label}>
        {text}
      </AppText>
      <View style={styles.rail}>
        <View style={[styles.played, { width: share }]} />
        <View style={[styles.thumb, { left: share }]} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((theme) => ({
  // Its parts take no touches, so that a touch's place is measured from the slider's own edge.
  slider: {
    flex: 1,
    minHeight: MIN_TOUCH,
    justifyContent: 'center',
    pointerEvents: 'box-only',
    touchAction: 'none',
    userSelect: 'none',
  },
  label: { marginLeft: THUMB / 2 },
  rail: { height: 6, margin: THUMB / 2, borderRadius: RADIUS.pill, backgroundColor: theme.border },
  played: { height: 6, borderRadius: RADIUS.pill, backgroundColor: theme.primary },
  thumb: {
    position: 'absolute',
    top: 3 - THUMB / 2,
    marginLeft: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: theme.primary,
  },
}));
