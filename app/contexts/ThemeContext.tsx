import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../constants/themes';
import type { Theme, ThemePreference } from '../types/theme';

const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
