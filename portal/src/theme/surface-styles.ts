import type { AlertColor, Theme } from '@mui/material';
import type { RaThemeOptions } from 'react-admin';
import type { ThemeColors } from '../../../src/themes/colors';

/** The page, cards, tables, dialogs and notices. */
export function createSurfaceStyles(
  colors: ThemeColors,
): RaThemeOptions['components'] {
  const createAlertVariant = (
    severity: AlertColor,
    color: string,
    backgroundColor: string,
  ): {
    props: { severity: AlertColor };
    style: { color: string; backgroundColor: string };
  } => ({ props: { severity }, style: { color, backgroundColor } });
  return {
    MuiCssBaseline: {
      styleOverrides: {
        // Keeps a focused input above a form's sticky save bar.
        html: { scrollPaddingBottom: 96 },
        '@media (prefers-reduced-motion: reduce)': {
          '*': { animation: 'none !important', transition: 'none !important' },
        },
      },
    },
    MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
    MuiCard: {
      defaultProps: { variant: 'outlined' },
      styleOverrides: { root: { borderRadius: 16 } },
    },
    MuiDialog: {
      styleOverrides: {
        paper: {
          borderRadius: 24,
          border: `1px solid ${colors.border}`,
          outline: 0,
        },
      },
    },
    MuiPopover: {
      styleOverrides: { paper: { border: `1px solid ${colors.border}` } },
    },
    MuiSkeleton: {
      styleOverrides: { root: { backgroundColor: colors.border } },
    },
    MuiAlert: {
      styleOverrides: {
        root: {
          variants: [
            createAlertVariant('success', colors.success, colors.successTint),
            createAlertVariant('error', colors.danger, colors.dangerTint),
            createAlertVariant('warning', colors.warning, colors.warningTint),
            createAlertVariant('info', colors.info, colors.infoTint),
          ],
        },
      },
    },
    MuiLinearProgress: {
      styleOverrides: {
        root: { height: 10, borderRadius: 5, backgroundColor: colors.input },
        bar: { backgroundColor: colors.accent },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: {
          borderColor: colors.border,
          fontVariantNumeric: 'tabular-nums',
        },
        sizeSmall: ({ theme }: { theme: Theme }) => ({
          padding: '9px 16px',
          [theme.breakpoints.down('lg')]: {
            paddingInline: 8,
            '&:first-of-type:not(.MuiTableCell-paddingCheckbox)': {
              paddingLeft: 16,
            },
            '&:last-of-type': { paddingRight: 12 },
          },
        }),
        head: {
          fontSize: '0.8125rem',
          color: colors.textMuted,
          whiteSpace: 'nowrap',
        },
        paddingCheckbox: { padding: '0 8px' },
      },
    },
    MuiTableRow: {
      styleOverrides: { root: { '&:last-child > td': { borderBottom: 0 } } },
    },
    RaDataTable: {
      defaultProps: { bulkActionButtons: false },
      styleOverrides: {
        root: {
          '& .RaDataTable-tableWrapper': { overflowX: 'auto' },
          '& .RaDataTable-headerCell': {
            backgroundColor: colors.surface,
            borderRadius: '0 !important',
          },
        },
      },
    },
    RaDataTableHeadCell: { defaultProps: { disableSort: true } },
    RaBulkActionsToolbar: {
      defaultProps: { selectAllButton: false },
      styleOverrides: {
        root: {
          '& .RaBulkActionsToolbar-toolbar': {
            position: 'static',
            transform: 'none',
            color: colors.success,
            backgroundColor: colors.successTint,
          },
          // Its buttons would otherwise stay reachable by keyboard.
          '& .RaBulkActionsToolbar-collapsed': { visibility: 'hidden' },
        },
      },
    },
  };
}
