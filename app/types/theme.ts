import type { Colors } from '../constants/colors';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}
