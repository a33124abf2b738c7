import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { NUMERAL_FONT } from '@/lib/fonts';

/** Bebas Neue in ems: every digit has one width, and round ones overshoot the baseline a little. */
const DIGIT_WIDTH = 0.4;
const DIGIT_HEIGHT = 0.72;
const OVERSHOOT = 0.01;
/** In points, for the rounding of glyphs to pixels. */
const MARGIN = 2.5;

interface NumeralsProps {
  text: string;
  width: number;
  height: number;
  color: string;
  /** The size fits at least this many digits, so it does not jump from 9 to 10. */
  reserveDigits: number;
  heading?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Digits whose ink fills the box. They are SVG because a text line box is far taller than its digits. */
export const Numerals = memo(function Numerals({
  text,
  width,
  height,
  color,
  reserveDigits,
  heading,
  style,
  testID,
}: NumeralsProps): ReactElement {
  const fontSize = Math.max(
    1,
    Math.min(
      (height - 2 * MARGIN) / DIGIT_HEIGHT,
      width / (Math.max(text.length, reserveDigits) * DIGIT_WIDTH),
    ),
  );
  return (
    <View
      testID={testID}
      style={[styles.box, style]}
      {...(heading && { accessible: true, role: 'heading', 'aria-label': text })}
    >
      <Svg width={width} height={height}>
        <Text
          x={width / 2}
          y={(height + fontSize * DIGIT_HEIGHT) / 2 - fontSize * OVERSHOOT}
          fontFamily={NUMERAL_FONT}
          fontSize={fontSize}
          textAnchor="middle"
          fill={color}
        >
          {text}
        </Text>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ box: { pointerEvents: 'none' } });
