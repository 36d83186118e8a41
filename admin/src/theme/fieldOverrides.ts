import type { ThemeOptions } from '@mui/material';

import type { Colors } from './colors';
import { RADIUS } from './radius';

/** Form fields, with the label above the outline as in the app. */
export function createFieldOverrides(colors: Colors): ThemeOptions['components'] {
  const fieldProps = {
    variant: 'outlined',
    size: 'small',
    margin: 'none',
    fullWidth: true,
  } as const;
  return {
    MuiTextField: { defaultProps: fieldProps },
    MuiFormControl: { defaultProps: fieldProps },
    MuiAutocomplete: { defaultProps: { fullWidth: true, slotProps: { paper: { elevation: 8 } } } },
    MuiFormLabel: {
      styleOverrides: {
        root: { marginBottom: 6, color: colors.text, fontSize: '0.875rem', fontWeight: 600 },
      },
    },
    MuiInputLabel: {
      defaultProps: { shrink: true },
      styleOverrides: {
        root: {
          position: 'static',
          maxWidth: '100%',
          transform: 'none',
          whiteSpace: 'normal',
          // Labels mark the optional fields, so react-admin's asterisk on required ones is hidden.
          '& [aria-hidden]': { display: 'none' },
        },
      },
    },
    MuiOutlinedInput: {
      styleOverrides: {
        root: { minHeight: 44, borderRadius: RADIUS.control, backgroundColor: colors.card },
        input: {
          '&::placeholder': { color: colors.mutedText, opacity: 1 },
          '&&:focus-visible': { outline: 'none' },
        },
        notchedOutline: { top: 0, borderColor: colors.fieldOutline, legend: { display: 'none' } },
      },
    },
    MuiFormHelperText: {
      styleOverrides: { root: { margin: '4px 0', fontSize: '0.8125rem', lineHeight: 1.45 } },
    },
    // Spaces alone leave a field empty, so an optional one does not ask to be filled in.
    RaTextInput: { defaultProps: { parse: (text: string) => (text.trim() ? text : null) } },
    RaSelectInput: { styleOverrides: { root: { minWidth: 0, margin: 0 } } },
    RaCheckboxGroupInput: {
      styleOverrides: {
        root: { margin: 0, '& .RaCheckboxGroupInput-label': { transform: 'none' } },
      },
    },
    RaRadioButtonGroupInput: {
      styleOverrides: {
        root: { margin: 0, '& .RaRadioButtonGroupInput-label': { transform: 'none' } },
      },
    },
  };
}
