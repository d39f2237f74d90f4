import React, { createContext, useContext } from 'react';
import { darkColors, lightColors, type ThemeColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: React.ReactNode;
}

export function ThemeProvider({
  scheme,
  children,
}: ThemeProviderProps): React.JSX.Element {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
