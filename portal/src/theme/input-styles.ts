import type { CheckboxProps } from '@mui/material';
import type { RaThemeOptions } from 'react-admin';
import type { ThemeColors } from '../../../src/themes/colors';

const fieldDefaults = {
  variant: 'outlined',
  margin: 'none',
  size: 'small',
  fullWidth: true,
} as const;

/** Filled inputs with the label above and the error below, as in the app. */
export function createInputStyles(
  colors: ThemeColors,
): RaThemeOptions['components'] {
  const labelStyle = {
    position: 'static',
    transform: 'none',
    maxWidth: '100%',
    marginBottom: 6,
    fontSize: '0.8125rem',
    fontWeight: 600,
    color: colors.text,
  } as const;
  return {
    MuiTextField: { defaultProps: fieldDefaults },
    MuiFormControl: { defaultProps: fieldDefaults },
    MuiAutocomplete: {
      defaultProps: {
        fullWidth: true,
        noOptionsText: 'Nada encontrado',
        loadingText: 'Buscando…',
      },
      styleOverrides: {
        paper: { marginTop: 4, border: `1px solid ${colors.border}` },
      },
    },
    MuiInputLabel: {
      defaultProps: { shrink: true },
      styleOverrides: { root: labelStyle },
    },
    MuiOutlinedInput: {
      styleOverrides: {
        root: { minHeight: 44, backgroundColor: colors.input },
        input: {
          '&::placeholder': { color: colors.textMuted, opacity: 1 },
        },
        notchedOutline: {
          top: 0,
          borderColor: colors.border,
          '& legend': { display: 'none' },
        },
      },
    },
    MuiFormHelperText: {
      styleOverrides: { root: { margin: '2px 0 10px' } },
    },
    // react-admin's row checkbox puts `aria-label` on the wrapper, where screen readers ignore it.
    MuiCheckbox: {
      defaultProps: {
        slotProps: {
          root: { 'aria-label': undefined },
          input: (props: CheckboxProps) => ({
            'aria-label': props['aria-label'],
            ...props.inputProps,
          }),
        },
      },
    },
    MuiSelect: { defaultProps: { displayEmpty: true } },
    RaSelectInput: { defaultProps: { variant: 'outlined', margin: 'none' } },
    RaRadioButtonGroupInput: {
      styleOverrides: {
        root: { '& .RaRadioButtonGroupInput-label': labelStyle },
      },
    },
    RaCheckboxGroupInput: {
      styleOverrides: { root: { '& .RaCheckboxGroupInput-label': labelStyle } },
    },
    RaSimpleFormIterator: {
      styleOverrides: {
        root: { '& .RaSimpleFormIterator-action': { visibility: 'visible' } },
      },
    },
    RaFileInput: {
      styleOverrides: {
        root: {
          '& .RaFileInput-dropZone': {
            padding: 24,
            borderRadius: 16,
            border: `2px dashed ${colors.border}`,
            backgroundColor: colors.surface,
          },
        },
      },
    },
  };
}
