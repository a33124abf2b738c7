import type { Language } from '@pickleball/core/common/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { fontFamily } from '@/lib/fonts';

/** Line heights leave room for Thai's stacked marks. */
const variants = StyleSheet.create({
  largeTitle: { fontSize: 30, lineHeight: 42, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 30, fontWeight: '800' },
  heading: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 20, fontWeight: '400' },
  tiny: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
});

export interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: string;
  muted?: boolean;
  centered?: boolean;
  /** Set on text that users wrote, which the bundled font subsets do not cover. */
  userText?: boolean;
  /** Set on text in another language than the app's. */
  language?: Language;
}

export function AppText({
  variant = 'body',
  color,
  muted,
  centered,
  userText,
  language,
  style,
  ...props
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const { i18n } = useTranslation();
  const bold = variant !== 'body' && variant !== 'caption';
  const family = userText ? undefined : fontFamily(language ?? (i18n.language as Language), bold);
  return (
    <Text
      {...props}
      style={[
        variants[variant],
        { color: color ?? (muted ? theme.muted : theme.text) },
        // Hundreds of stacked marks would paint over whatever is above.
        userText && { overflow: 'hidden' },
        centered && { textAlign: 'center' },
        // Each bundled family is one weight, and asking for another would fake it.
        family !== undefined && { fontFamily: family, fontWeight: 'normal' },
        style,
      ]}
    />
  );
}
