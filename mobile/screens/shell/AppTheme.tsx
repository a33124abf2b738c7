import type { Language } from '@pickleball/core/common/language';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { THEMES } from '@/constants/theme';
import { ThemeContext } from '@/components/ui/ThemeContext';
import { useAppSelector } from '@/hooks/useStore';
import { describeToHost } from '@/lib/hostWindow';

export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const system = useColorScheme();
  const language = useTranslation().i18n.language as Language;
  const theme = (appearance === 'system' ? system : appearance) === 'dark' ? THEMES.dark : THEMES.light;

  const navigationTheme = useMemo(() => {
    const base = theme.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: theme.page } };
  }, [theme]);
  useEffect(() => describeToHost(theme, language), [theme, language]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
    </ThemeContext>
  );
}
