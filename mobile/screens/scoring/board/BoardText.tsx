import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { fontFamily } from '@/lib/fonts';
import { currentLanguage } from '@/lib/i18n';
import { TextDrawing, type PlainTextStyle, type TextDrawingProps } from './TextDrawing';

export interface BoardTextProps extends Pick<TextDrawingProps, 'children' | 'role' | 'testID'> {
  size: number;
  color?: string;
  muted?: boolean;
  centered?: boolean;
  /** Set on text that users wrote, which the bundled font subsets do not cover. */
  userText?: boolean;
  numberOfLines?: number;
  style?: StyleProp<PlainTextStyle>;
}

/** Bold text on the scoreboard, sized by the window. */
export function BoardText({
  size,
  color,
  muted,
  centered,
  userText,
  numberOfLines = 1,
  style,
  role,
  testID,
  children,
}: BoardTextProps): ReactElement {
  const theme = useTheme();
  const family = userText ? undefined : fontFamily(currentLanguage(), true);
  const look: PlainTextStyle = {
    // Each bundled family is one weight, and asking for another would fake it.
    ...(family ? { fontFamily: family, fontWeight: 'normal' } : { fontWeight: '700' }),
    fontSize: size,
    lineHeight: size * 1.4,
    color: color ?? (muted ? theme.muted : theme.text),
    textAlign: centered ? 'center' : 'left',
    flexShrink: 1,
    ...StyleSheet.flatten(style),
  };
  return (
    <TextDrawing style={look} numberOfLines={numberOfLines} role={role} testID={testID}>
      {children}
    </TextDrawing>
  );
}
