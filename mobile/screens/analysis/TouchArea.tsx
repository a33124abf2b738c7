import type { Touch } from '@pickleball/core/analysis/taps';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type TapGestureHandlerEventPayload } from 'react-native-gesture-handler';
import { useTapCounts } from '@/components/ui/strayTaps';

export interface TouchAreaProps {
  onTouch(touch: Touch): void;
}

const LONGEST_PRESS_MS = 2000;

/** A gesture's event has no time of its own. */
const touchTime = (): number => performance.now();

/** Covers its parent and reports every tap. Pairing taps is left to the caller, so the first never waits for a second. */
export function TouchArea({ onTouch }: TouchAreaProps): ReactElement {
  const counts = useTapCounts('court');
  function press({ x, y, absoluteX, absoluteY }: TapGestureHandlerEventPayload, succeeded: boolean): void {
    const time = touchTime();
    if (succeeded && counts({ x: absoluteX, y: absoluteY, landedAt: time, liftedAt: time }))
      onTouch({ x, y, time });
  }
  const tap = Gesture.Tap().runOnJS(true).maxDuration(LONGEST_PRESS_MS).withTestId('court-tap').onEnd(press);
  return (
    <GestureDetector gesture={tap}>
      <View style={StyleSheet.absoluteFill} collapsable={false} />
    </GestureDetector>
  );
}
