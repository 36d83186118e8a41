import type { Theme } from '../types/theme';
import { darkColors, lightColors } from './colors';

export const lightTheme: Theme = { colors: lightColors, isDark: false };
export const darkTheme: Theme = { colors: darkColors, isDark: true };
