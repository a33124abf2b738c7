import type { Track } from '@pickleball/core/replays/choreography';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { toScreen, type CourtView } from '@/components/court/courtView';

interface MarkerProps {
  track: Track;
  clock: SharedValue<number>;
  /** What the clock reads as the track begins. */
  start: number;
  view: CourtView;
  size: number;
  style: ViewStyle;
  children?: ReactNode;
  testID: string;
}

/** A disc that follows a track over the court. */
export function Marker({ track, clock, start, view, size, style, ...props }: MarkerProps): ReactElement {
  const { times, xs, ys, scales } = useMemo(() => {
    // Interpolation needs two keyframes, and a player who never moves has one.
    const keyframes = [track[0]!, ...track];
    const spots = keyframes.map((keyframe) => toScreen(view, keyframe));
    // A ball that was recorded on a larger screen can lie beyond this one's margin.
    const within = (centre: number, room: number): number =>
      Math.min(Math.max(centre - size / 2, 0), room - size);
    return {
      times: keyframes.map(({ at }) => start + at),
      xs: spots.map(({ x }) => within(x, view.width)),
      ys: spots.map(({ y }) => within(y, view.height)),
      scales: keyframes.map(({ scale }) => scale),
    };
  }, [track, start, view, size]);

  const placement = useAnimatedStyle(() => {
    const now = clock.get();
    return {
      transform: [
        { translateX: interpolate(now, times, xs, Extrapolation.CLAMP) },
        { translateY: interpolate(now, times, ys, Extrapolation.CLAMP) },
        { scale: interpolate(now, times, scales, Extrapolation.CLAMP) },
      ],
    };
  });

  return (
    <Animated.View
      {...props}
      style={[styles.marker, { width: size, height: size, borderRadius: size / 2 }, style, placement]}
    />
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0, alignItems: 'center', justifyContent: 'center' },
});
