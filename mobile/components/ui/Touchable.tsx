import { useRef, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { timeOf, useTapCounts, type TapRules } from './strayTaps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'>, TapRules {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it dims while pressed and when disabled, and ignores stray taps. */
export function Touchable({
  style,
  role = 'button',
  action,
  once,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const counts = useTapCounts(`${props.testID} ${props['aria-label']}`, { action, once });
  const landedAt = useRef<number>(undefined);

  function isMeant(event: GestureResponderEvent): boolean {
    const { pageX: x, pageY: y } = event.nativeEvent;
    const liftedAt = timeOf(event);
    const tap = { x, y, landedAt: landedAt.current ?? liftedAt, liftedAt };
    landedAt.current = undefined;
    return counts(tap, () => event.currentTarget.getBoundingClientRect());
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPressIn={(event) => {
        landedAt.current = timeOf(event);
      }}
      // A press from a keyboard or a screen reader has no place, and is always meant.
      onPress={(event) => (!event?.nativeEvent.pageX || isMeant(event)) && onPress?.()}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Or a browser leaves a caret in the label, and works out its place again after every later touch.
  control: { userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
