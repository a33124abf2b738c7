import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { G, Text, type TextProps } from 'react-native-svg';

/** An exported image cannot load the app's fonts, and a browser's default is a serif. */
export const DRAWING_FONT = Platform.select({ web: 'system-ui, sans-serif' });

/** In ems, with room for Thai's stacked marks. */
export const LINE_HEIGHT = 1.45;
const BASELINE = 1.08;

interface DrawnLinesProps extends Pick<TextProps, 'fill' | 'fontWeight' | 'textAnchor'> {
  lines: string[];
  x: number;
  top: number;
  fontSize: number;
}

/** Lines of text in a drawing, as `wrapText` gives them. */
export function DrawnLines({ lines, top, ...text }: DrawnLinesProps): ReactElement {
  return (
    <G>
      {lines.map((line, index) => (
        <Text
          {...text}
          key={index}
          fontFamily={DRAWING_FONT}
          y={top + (index * LINE_HEIGHT + BASELINE) * text.fontSize}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}
