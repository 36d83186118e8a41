import { darkTheme, lightTheme } from '../constants/themes';
import { useTheme } from '../contexts/ThemeContext';
import type { Theme } from '../types/theme';

/** Calls `createStyles` once per theme, and returns a hook that selects the active result. */
export function createStylesHook<Styles>(createStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = createStyles(lightTheme);
  const darkStyles = createStyles(darkTheme);

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
