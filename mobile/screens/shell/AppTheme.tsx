import type { Language } from '@pickleball/core/common/language';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { THEMES } from '@/constants/theme';
import { ThemeContext } from '@/components/ui/ThemeContext';
import { useAppSelector } from '@/hooks/useStore';
import { LanguageContext } from '@/lib/compilerRuntime';
import { describeToHost } from '@/lib/hostWindow';

export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const system = useColorScheme();
  const language = useTranslation().i18n.language as Language;
  const theme = (appearance === 'system' ? system : appearance) === 'dark' ? THEMES.dark : THEMES.light;

  useEffect(() => describeToHost(theme, language), [theme, language]);

  return (
    <ThemeContext value={theme}>
      <LanguageContext value={language}>{children}</LanguageContext>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
    </ThemeContext>
  );
}
