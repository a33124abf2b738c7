import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

type Length =
  | 'top'
  | 'left'
  | 'width'
  | 'height'
  | 'flex'
  | 'gap'
  | `padding${'Top' | 'Bottom' | 'Left' | 'Right' | 'Block' | 'Inline'}`
  | `border${'Width' | 'Radius'}`;

/** Styles that mean the same to React Native and to CSS. */
export interface BoxStyle
  extends
    Partial<Record<Length, number>>,
    Pick<ViewStyle, 'position' | 'flexDirection' | 'alignItems' | 'justifyContent'> {
  backgroundColor?: string;
  borderColor?: string;
  overflow?: 'hidden';
  pointerEvents?: 'none';
}

export interface BoxProps {
  children: ReactNode;
  style?: BoxStyle;
  /** Makes it one picture to a screen reader. */
  label?: string;
  testID?: string;
}

/** A View for the parts of the board that a tap changes. */
export function Box({ label, ...props }: BoxProps): ReactElement {
  return <View {...props} accessible={Boolean(label)} role={label ? 'img' : undefined} aria-label={label} />;
}
