import Ionicons from '@expo/vector-icons/Ionicons';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '../../configs/i18n';
import { TITLE_FONT_FAMILY } from '../../constants/typography';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import type { ThemePreference } from '../../types/theme';
import { ConfirmDialogHost } from './overlays/ConfirmDialogHost';
import { ToastHost } from './overlays/ToastHost';

const FONTS = { [TITLE_FONT_FAMILY]: PatrickHand_400Regular, ...Ionicons.font };

interface UiProviderProps {
  themePreference: ThemePreference;
  children: ReactNode;
}

function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ConfirmDialogHost />
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

/** Provides what the common components need. Renders nothing until the bundled fonts settle. */
export function UiProvider({ themePreference, children }: UiProviderProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider preference={themePreference}>
          <ThemedRoot>{children}</ThemedRoot>
        </ThemeProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.page },
  }),
);
