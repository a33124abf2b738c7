import type { Touch } from '@pickleball/core/analysis/taps';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface TouchAreaProps {
  onTouch(touch: Touch): void;
}

const LONGEST_PRESS_MS = 2000;

/** Covers its parent and reports every tap. Pairing taps is left to the caller, so the first never waits for a second. */
export function TouchArea({ onTouch }: TouchAreaProps): ReactElement {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(LONGEST_PRESS_MS)
    .withTestId('court-tap')
    .onEnd(({ x, y }, succeeded) => {
      if (succeeded) onTouch({ x, y, time: performance.now() });
    });
  return (
    <GestureDetector gesture={tap}>
      <View style={StyleSheet.absoluteFill} collapsable={false} />
    </GestureDetector>
  );
}
