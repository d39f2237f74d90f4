import type { RaThemeOptions } from 'react-admin';
import type { ThemeColors } from '../../../src/themes/colors';

const PILL_RADIUS = 999;

/** Buttons, chips and tabs. */
export function createControlStyles(
  colors: ThemeColors,
): RaThemeOptions['components'] {
  return {
    MuiButtonBase: {
      styleOverrides: {
        root: {
          '&.Mui-focusVisible': {
            outline: `2px solid ${colors.success}`,
            outlineOffset: 2,
          },
        },
      },
    },
    MuiButton: {
      defaultProps: { disableElevation: true, disableFocusRipple: true },
      styleOverrides: {
        root: {
          borderRadius: PILL_RADIUS,
          whiteSpace: 'nowrap',
          variants: [
            {
              props: { size: 'small' },
              style: { minHeight: 34, paddingInline: 14 },
            },
            {
              props: { size: 'medium' },
              style: { minHeight: 44, paddingInline: 20 },
            },
            {
              props: { size: 'large' },
              style: { minHeight: 54, fontSize: '1rem' },
            },
            {
              props: { variant: 'contained', color: 'primary' },
              style: {
                backgroundColor: colors.accent,
                color: colors.onAccent,
                '&:hover': { filter: 'brightness(0.94)' },
              },
            },
            {
              props: { variant: 'outlined', color: 'primary' },
              style: { borderColor: colors.border, color: colors.text },
            },
          ],
        },
        startIcon: { '& svg': { width: 18, height: 18 } },
      },
    },
    MuiIconButton: {
      styleOverrides: { root: { '& .lucide': { width: 20, height: 20 } } },
    },
    MuiChip: { styleOverrides: { root: { fontWeight: 600 } } },
    MuiTabs: {
      defaultProps: { variant: 'scrollable', scrollButtons: false },
      styleOverrides: {
        indicator: { display: 'none' },
        list: { gap: 8, padding: 4 },
      },
    },
    MuiTab: {
      styleOverrides: {
        root: {
          minHeight: 40,
          minWidth: 0,
          padding: '0 18px',
          borderRadius: PILL_RADIUS,
          backgroundColor: colors.surface,
          color: colors.text,
          '&.Mui-selected': {
            backgroundColor: colors.text,
            color: colors.background,
          },
        },
      },
    },
    MuiLink: { defaultProps: { underline: 'hover' } },
  };
}
