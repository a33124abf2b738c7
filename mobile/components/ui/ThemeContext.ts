import { createContext } from 'react';
import { THEMES, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.light);
