import type { ThemeOptions } from '@mui/material';

import type { Colors } from './colors';
import { RADIUS } from './radius';

/** Cards, tables, dialogs, alerts and toasts. */
export function createSurfaceOverrides(colors: Colors): ThemeOptions['components'] {
  const hairline = `1px solid ${colors.hairline}`;
  return {
    MuiStack: { defaultProps: { useFlexGap: true } },
    MuiPaper: {
      styleOverrides: { root: { backgroundImage: 'none' }, rounded: { borderRadius: RADIUS.card } },
    },
    MuiCard: {
      styleOverrides: {
        root: { overflow: 'visible', border: hairline, boxShadow: '0 2px 8px rgb(0 0 0 / 5%)' },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: { height: 44, padding: '8px 12px', borderBottom: hairline },
        head: { color: colors.mutedText, fontWeight: 500, whiteSpace: 'nowrap' },
      },
    },
    MuiTableRow: {
      styleOverrides: { root: { '&.MuiTableRow-hover:hover': { backgroundColor: colors.page } } },
    },
    MuiDialog: {
      defaultProps: { fullWidth: true, maxWidth: 'xs' },
      styleOverrides: { paper: { borderRadius: RADIUS.dialog, outline: 0 } },
    },
    MuiDialogTitle: {
      defaultProps: { variant: 'h2' },
      styleOverrides: {
        root: { padding: '24px 24px 8px', fontSize: '1.75rem', overflowWrap: 'anywhere' },
      },
    },
    MuiDialogActions: {
      styleOverrides: { root: { flexWrap: 'wrap', rowGap: 8, padding: '8px 24px 24px' } },
    },
    MuiAlert: {
      styleOverrides: {
        root: {
          alignItems: 'center',
          backgroundColor: colors.softAccent,
          color: colors.text,
          variants: [
            { props: { severity: 'error' }, style: { backgroundColor: colors.softDanger } },
            { props: { severity: 'success' }, style: { backgroundColor: colors.softDone } },
          ],
        },
        action: { paddingTop: 0 },
      },
    },
    MuiSnackbarContent: {
      styleOverrides: {
        root: { backgroundColor: colors.text, color: colors.card, fontWeight: 600 },
      },
    },
    // Clears the save bar, and lets clicks through to whatever it covers.
    MuiSnackbar: { styleOverrides: { root: { '&&': { bottom: 96, pointerEvents: 'none' } } } },
    MuiChip: {
      styleOverrides: {
        root: {
          height: 36,
          borderRadius: RADIUS.pill,
          backgroundColor: colors.softAccent,
          fontWeight: 600,
        },
        deleteIcon: { color: colors.accentText },
      },
    },
    MuiTooltip: {
      styleOverrides: {
        tooltip: { backgroundColor: colors.text, color: colors.card, fontSize: '0.8125rem' },
      },
    },
  };
}
