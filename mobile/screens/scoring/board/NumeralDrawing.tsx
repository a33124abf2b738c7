import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

export interface NumeralDrawingProps {
  text: string;
  width: number;
  height: number;
  /** Attributes of the SVG text. */
  glyphs: { x: number; y: number; fontFamily: string; fontSize: number; textAnchor: 'middle'; fill: string };
  heading?: boolean;
  /** Centres it in the room that its siblings leave. */
  centered?: boolean;
  /** Used on the web alone. */
  textRef?: Ref<SVGTextElement>;
  testID?: string;
}

export function NumeralDrawing({
  text,
  width,
  height,
  glyphs,
  heading,
  centered,
  testID,
}: NumeralDrawingProps): ReactElement {
  return (
    <View
      testID={testID}
      style={[styles.box, centered && styles.centered]}
      {...(heading && { accessible: true, role: 'heading', 'aria-label': text })}
    >
      <Svg width={width} height={height}>
        <Text {...glyphs}>{text}</Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ box: { pointerEvents: 'none' }, centered: { margin: 'auto' } });
