import type { Theme as NavigationTheme } from '@react-navigation/native';
import { darkColors, lightColors, type ThemeColors } from './colors';
import type { ColorScheme } from './ThemeProvider';
import { fonts } from './typography';

// Each weight is its own font family, so fontWeight stays normal.
const navigationFonts: NavigationTheme['fonts'] = {
  regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
  medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
  heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
};

function mapColors(colors: ThemeColors): NavigationTheme['colors'] {
  return {
    primary: colors.success,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.coral,
  };
}

export const navigationThemes: Record<ColorScheme, NavigationTheme> = {
  light: {
    dark: false,
    colors: mapColors(lightColors),
    fonts: navigationFonts,
  },
  dark: { dark: true, colors: mapColors(darkColors), fonts: navigationFonts },
};
