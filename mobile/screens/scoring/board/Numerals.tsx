import type { ReactElement } from 'react';
import { NUMERAL_FONT } from '@/lib/fonts';
import { NumeralDrawing, type NumeralDrawingProps } from './NumeralDrawing';

/** Bebas Neue in ems: every digit has one width, and round ones overshoot the baseline a little. */
const DIGIT_WIDTH = 0.4;
const DIGIT_HEIGHT = 0.72;
const OVERSHOOT = 0.01;
/** In points, for the rounding of glyphs to pixels. */
const MARGIN = 2.5;

export interface NumeralsProps extends Omit<NumeralDrawingProps, 'glyphs'> {
  color: string;
  /** The size fits at least this many digits, so it does not jump from 9 to 10. */
  reserveDigits: number;
}

/** Digits whose ink fills the box. They are SVG because a text line box is far taller than its digits. */
export function Numerals({ color, reserveDigits, ...drawing }: NumeralsProps): ReactElement {
  const { text, width, height } = drawing;
  const fontSize = Math.max(
    1,
    Math.min(
      (height - 2 * MARGIN) / DIGIT_HEIGHT,
      width / (Math.max(text.length, reserveDigits) * DIGIT_WIDTH),
    ),
  );
  const y = (height + fontSize * DIGIT_HEIGHT) / 2 - fontSize * OVERSHOOT;
  return (
    <NumeralDrawing
      {...drawing}
      glyphs={{ x: width / 2, y, fontFamily: NUMERAL_FONT, fontSize, textAnchor: 'middle', fill: color }}
    />
  );
}
