import { createTheme, type PaletteMode, type Theme } from '@mui/material';

import { type Colors, darkColors, lightColors } from './colors';
import { createControlOverrides } from './controlOverrides';
import { createFieldOverrides } from './fieldOverrides';
import { createSurfaceOverrides } from './surfaceOverrides';

declare module '@mui/material/styles' {
  interface Palette {
    /** Colours by role, for `sx` values such as `bgcolor: 'role.softAccent'`. */
    role: Colors;
  }
  interface PaletteOptions {
    role?: Colors;
  }
}

const TITLE_FONT = { fontFamily: '"Patrick Hand", system-ui, sans-serif', fontWeight: 400 };

function createConsoleTheme(mode: PaletteMode, colors: Colors): Theme {
  return createTheme({
    palette: {
      mode,
      role: colors,
      // MUI draws text and icons in `primary`, where the amber accent has too little contrast.
      primary: { main: colors.accentText, contrastText: colors.card },
      secondary: { main: colors.accent, contrastText: colors.onAccent },
      success: { main: colors.done, contrastText: colors.card },
      error: { main: colors.danger, dark: colors.dangerPressed, contrastText: colors.card },
      warning: { main: colors.accentText, contrastText: colors.card },
      info: { main: colors.accentText, contrastText: colors.card },
      background: { default: colors.page, paper: colors.card },
      text: { primary: colors.text, secondary: colors.mutedText },
      divider: colors.hairline,
    },
    typography: {
      // The bundled Inter is downloaded only where none of the system fonts before it exists.
      fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", "Inter Variable", sans-serif',
      h1: { ...TITLE_FONT, fontSize: '2.25rem', lineHeight: 1.15 },
      h2: { ...TITLE_FONT, fontSize: '1.5rem', lineHeight: 1.25 },
      h3: { fontSize: '1rem', fontWeight: 700, lineHeight: 1.4 },
      body1: { fontSize: '0.9375rem' },
      caption: { fontSize: '0.8125rem', fontWeight: 500, lineHeight: 1.45 },
      button: { fontWeight: 700, textTransform: 'none' },
    },
    components: {
      ...createControlOverrides(colors),
      ...createFieldOverrides(colors),
      ...createSurfaceOverrides(colors),
    },
  });
}

export const lightTheme = createConsoleTheme('light', lightColors);
export const darkTheme = createConsoleTheme('dark', darkColors);
