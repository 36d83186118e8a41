import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ScenePhase, scenePalettes } from '../../constants/artColors';
import { ThemeProvider } from '../../contexts/ThemeContext';

interface SkyProps {
  phase: ScenePhase;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The background of a scene, which extends under the status bar. The sky can be dark in the light
 * theme, so the status bar and `children` take the theme that contrasts with it.
 */
export function Sky({ phase, style, children }: SkyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isNight = phase === 'night';

  return (
    <View
      style={[
        styles.sky,
        { paddingTop: insets.top, backgroundColor: scenePalettes[phase].sky },
        style,
      ]}
    >
      {isFocused && isNight && <StatusBar style="light" />}
      <ThemeProvider preference={isNight ? 'dark' : 'light'}>{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden' },
});
