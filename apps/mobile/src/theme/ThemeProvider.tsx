import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { AppearancePreference } from '../services/system';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: THEME_COLORS.light },
  dark: { scheme: 'dark', colors: THEME_COLORS.dark },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  preference: AppearancePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
