import type { ThemeOptions } from '@mui/material';

import type { Colors } from './colors';
import { RADIUS } from './radius';

/** Buttons, links, tabs and progress bars. */
export function createControlOverrides(colors: Colors): ThemeOptions['components'] {
  const focusRing = { outline: `2px solid ${colors.accentText}`, outlineOffset: 2 };
  const insetFocusRing = { '&.Mui-focusVisible': { outlineOffset: -2 } };
  return {
    MuiCssBaseline: {
      styleOverrides: {
        // Keeps a focused field clear of the sticky top bar and save bar.
        html: { scrollPaddingBlock: 112 },
        'a:focus-visible, [tabindex="0"]:focus-visible': focusRing,
        '@media (prefers-reduced-motion: reduce)': {
          '*': { transitionDuration: '0s !important', animationIterationCount: '1 !important' },
        },
      },
    },
    MuiButtonBase: {
      defaultProps: { disableRipple: true },
      styleOverrides: { root: { '&.Mui-focusVisible': focusRing, '&:active': { opacity: 0.8 } } },
    },
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: {
        root: {
          flexShrink: 0,
          minHeight: 44,
          paddingInline: 16,
          borderRadius: RADIUS.control,
          fontSize: '0.9375rem',
          lineHeight: 1.3,
          variants: [
            { props: { size: 'small' }, style: { paddingInline: 12, fontSize: '0.875rem' } },
            {
              props: { variant: 'contained', color: 'primary' },
              style: {
                backgroundColor: colors.accent,
                color: colors.onAccent,
                '&:hover': { backgroundColor: colors.accentPressed },
              },
            },
            {
              props: { variant: 'outlined', color: 'primary' },
              style: {
                backgroundColor: colors.card,
                borderColor: colors.hairline,
                color: colors.text,
                '&:hover': { borderColor: colors.fieldOutline },
              },
            },
          ],
        },
      },
    },
    MuiIconButton: {
      styleOverrides: { root: { minWidth: 44, minHeight: 44, borderRadius: RADIUS.control } },
    },
    MuiLink: { styleOverrides: { root: { fontWeight: 600, textUnderlineOffset: 3 } } },
    MuiMenuItem: { styleOverrides: { root: { '&&': { minHeight: 44 }, ...insetFocusRing } } },
    MuiTabs: {
      styleOverrides: {
        root: { boxShadow: `inset 0 -1px ${colors.hairline}` },
        indicator: { backgroundColor: colors.text },
      },
    },
    MuiTab: {
      styleOverrides: {
        root: {
          fontSize: '0.9375rem',
          '&.Mui-selected': { color: colors.text },
          ...insetFocusRing,
        },
      },
    },
    MuiLinearProgress: {
      styleOverrides: {
        root: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
        bar: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
      },
    },
  };
}
