import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Theme } from '@/constants/theme';
import { ThemeContext } from '@/components/ui/ThemeContext';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme)!;
  };
}
