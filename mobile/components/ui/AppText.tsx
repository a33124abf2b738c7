import type { Language } from '@pickleball/core/common/language';
import i18next from 'i18next';
import { useSyncExternalStore, type ReactElement } from 'react';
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

// `useTranslation` would copy the whole i18next instance for every text on a screen.
function onLanguageChange(listener: () => void): () => void {
  i18next.on('languageChanged', listener);
  return () => i18next.off('languageChanged', listener);
}
const readLanguage = (): Language => i18next.language as Language;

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
  const appLanguage = useSyncExternalStore(onLanguageChange, readLanguage);
  const bold = variant !== 'body' && variant !== 'caption';
  const family = userText ? undefined : fontFamily(language ?? appLanguage, bold);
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
