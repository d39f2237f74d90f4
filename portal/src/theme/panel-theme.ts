import type { PaletteColorOptions } from '@mui/material';
import type { RaThemeOptions } from 'react-admin';
import { createControlStyles } from './control-styles';
import { createInputStyles } from './input-styles';
import { createSurfaceStyles } from './surface-styles';
import {
  darkColors,
  lightColors,
  type ThemeColors,
} from '../../../src/themes/colors';

const typography: RaThemeOptions['typography'] = {
  fontFamily: '"Noto Sans", sans-serif',
  fontWeightMedium: 600,
  h1: { fontSize: '1.625rem', lineHeight: 34 / 26, fontWeight: 700 },
  h2: { fontSize: '1.25rem', lineHeight: 26 / 20, fontWeight: 700 },
  h3: { fontSize: '1.0625rem', lineHeight: 24 / 17, fontWeight: 700 },
  body1: { fontSize: '0.9375rem', lineHeight: 21 / 15 },
  body2: { fontSize: '0.875rem', lineHeight: 20 / 14 },
  caption: { fontSize: '0.8125rem', lineHeight: 18 / 13 },
  button: { fontSize: '0.875rem', fontWeight: 700, textTransform: 'none' },
};

function createPanelTheme(
  mode: 'light' | 'dark',
  colors: ThemeColors,
): RaThemeOptions {
  const createToneColor = (main: string): PaletteColorOptions => ({
    main,
    contrastText: colors.background,
  });
  return {
    typography,
    shape: { borderRadius: 12 },
    palette: {
      mode,
      primary: createToneColor(colors.success),
      secondary: createToneColor(colors.text),
      success: createToneColor(colors.success),
      error: createToneColor(colors.danger),
      warning: createToneColor(colors.warning),
      info: createToneColor(colors.info),
      text: { primary: colors.text, secondary: colors.textMuted },
      background: { default: colors.background, paper: colors.card },
      divider: colors.border,
      tokens: colors,
    },
    components: {
      ...createControlStyles(colors),
      ...createInputStyles(colors),
      ...createSurfaceStyles(colors),
    },
  };
}

export const lightTheme = createPanelTheme('light', lightColors);
export const darkTheme = createPanelTheme('dark', darkColors);

// Makes the design tokens available to `sx`, as in `bgcolor: 'tokens.surface'`.
declare module '@mui/material/styles' {
  interface Palette {
    tokens: ThemeColors;
  }
  interface PaletteOptions {
    tokens?: ThemeColors;
  }
}
