import type { CSSProperties, ReactElement } from 'react';
import type { NumeralDrawingProps } from './NumeralDrawing';

const BOX: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexShrink: 0,
  margin: 0,
  pointerEvents: 'none',
};
const CENTERED: CSSProperties = { ...BOX, margin: 'auto' };

/** Plain elements, which a browser redraws much faster than react-native-svg's wrappers. */
export function NumeralDrawing({
  text,
  width,
  height,
  glyphs,
  heading,
  offCentre,
  testID,
}: NumeralDrawingProps): ReactElement {
  const Box = heading ? 'h1' : 'div';
  return (
    <Box
      data-testid={testID}
      aria-label={heading ? text : undefined}
      style={offCentre === undefined ? BOX : { ...CENTERED, left: offCentre }}
    >
      <svg width={width} height={height}>
        <text {...glyphs} fontWeight="normal">
          {text}
        </text>
      </svg>
    </Box>
  );
}
