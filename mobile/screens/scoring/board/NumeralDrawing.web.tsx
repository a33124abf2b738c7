import type { CSSProperties, ReactElement } from 'react';
import type { NumeralDrawingProps } from './NumeralDrawing';

const BOX: CSSProperties = { display: 'flex', flexShrink: 0, margin: 0, pointerEvents: 'none' };
const CENTERED: CSSProperties = { ...BOX, margin: 'auto' };

/** Plain elements, so that a tap can write its text directly. */
export function NumeralDrawing({
  text,
  width,
  height,
  glyphs,
  heading,
  centered,
  textRef,
  testID,
}: NumeralDrawingProps): ReactElement {
  const Box = heading ? 'h1' : 'div';
  return (
    <Box data-testid={testID} aria-label={heading ? text : undefined} style={centered ? CENTERED : BOX}>
      <svg width={width} height={height}>
        <text ref={textRef} {...glyphs} fontWeight="normal">
          {text}
        </text>
      </svg>
    </Box>
  );
}
