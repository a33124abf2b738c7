import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';

export interface NumeralDrawingProps {
  text: string;
  width: number;
  height: number;
  /** Attributes of the SVG text. */
  glyphs: { x: number; y: number; fontFamily: string; fontSize: number; textAnchor: 'middle'; fill: string };
  heading?: boolean;
  /** Centres it in the room that its siblings leave, then moves it this far to the right. */
  offCentre?: number;
  testID?: string;
}

export function NumeralDrawing({
  text,
  width,
  height,
  glyphs,
  heading,
  offCentre,
  testID,
}: NumeralDrawingProps): ReactElement {
  return (
    <View
      testID={testID}
      style={[styles.box, offCentre !== undefined && { margin: 'auto', left: offCentre }]}
      accessible
      role={heading ? 'heading' : undefined}
      aria-label={text}
    >
      <Svg width={width} height={height}>
        <Text {...glyphs}>{text}</Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ box: { pointerEvents: 'none' } });
