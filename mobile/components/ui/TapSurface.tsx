import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTapCounts, type TapRules } from './strayTaps';

export interface TapSurfaceProps extends TapRules {
  label: string;
  onPress(): void;
  /** Styles that mean the same to React Native and to CSS. */
  frame: { backgroundColor: string; borderRadius: number; borderColor?: string; borderWidth?: number };
  disabled?: boolean;
  children: ReactNode;
  testID?: string;
}

const LONGEST_PRESS_MS = 60_000;

/**
 * Counts every completed tap once, however quick or slow, whatever other fingers are doing.
 * A Pressable cannot: React Native gives all fingers to the view that the first one touched.
 */
export function TapSurface({
  label,
  onPress,
  frame,
  action,
  once,
  disabled,
  ...props
}: TapSurfaceProps): ReactElement {
  const counts = useTapCounts(props.testID, { action, once });
  const [isPressed, setPressed] = useState(false);
  const landedAt = useRef(0);
  const tap = useTap({
    onLand() {
      landedAt.current = performance.now();
      setPressed(true);
    },
    onLift(x, y) {
      if (counts({ x, y, landedAt: landedAt.current, liftedAt: performance.now() })) onPress();
    },
    onOver: () => setPressed(false),
    disabled,
    testID: props.testID,
  });
  return (
    <GestureDetector gesture={tap}>
      <View
        {...props}
        accessible
        collapsable={false}
        role="button"
        aria-label={label}
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => !disabled && onPress()}
        style={[styles.surface, frame, isPressed && styles.pressed]}
      />
    </GestureDetector>
  );
}

function useTap(finger: {
  onLand(): void;
  onLift(x: number, y: number): void;
  onOver(): void;
  disabled?: boolean;
  testID?: string;
}): ReturnType<typeof Gesture.Tap> {
  return Gesture.Tap()
    .runOnJS(true)
    .enabled(!finger.disabled)
    .maxDuration(LONGEST_PRESS_MS)
    .withTestId(`${finger.testID}-tap`)
    .onBegin(finger.onLand)
    .onEnd(({ absoluteX, absoluteY }, succeeded) => succeeded && finger.onLift(absoluteX, absoluteY))
    .onFinalize(finger.onOver);
}

const styles = StyleSheet.create({
  surface: { flex: 1, minWidth: 0, overflow: 'hidden' },
  pressed: { opacity: 0.8 },
});
