import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

/** Styles that mean the same to React Native and to CSS. */
export interface PlainTextStyle {
  fontFamily?: string;
  fontWeight?: 'normal' | '700';
  fontSize?: number;
  lineHeight?: number;
  fontVariant?: 'tabular-nums'[];
  color?: string;
  backgroundColor?: string;
  borderRadius?: number;
  textAlign?: 'left' | 'center';
  textTransform?: 'uppercase';
  overflow?: 'hidden';
  flex?: number;
  flexShrink?: number;
  minWidth?: number;
  maxWidth?: '100%';
  marginTop?: number;
  paddingInline?: number;
}

export interface TextDrawingProps {
  children: ReactNode;
  style: PlainTextStyle;
  numberOfLines: number;
  role?: 'heading' | 'timer';
  testID?: string;
}

/** The system's text size may not take room from the numerals. */
export function TextDrawing(props: TextDrawingProps): ReactElement {
  return <Text {...props} maxFontSizeMultiplier={1.15} />;
}
