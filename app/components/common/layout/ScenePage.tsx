import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scenePalettes } from '../../../constants/artColors';
import type { ColorRole } from '../../../constants/colors';
import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { useTheme } from '../../../contexts/ThemeContext';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useScenePhase } from '../../../hooks/useScenePhase';
import { PageScroll } from './PageScroll';
import type { RefreshProps } from './useRefreshControl';

interface ScenePageProps extends RefreshProps {
  /** A scene with `flexGrow` takes the height that the panel leaves. */
  scene: ReactNode;
  /** The background of a scene that has no sky. */
  sceneColor?: ColorRole;
  children: ReactNode;
}

/** A full-bleed scene above a rounded panel. The two scroll together when they do not fit. */
export function ScenePage({
  scene,
  sceneColor,
  children,
  ...refreshProps
}: ScenePageProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { sky } = scenePalettes[useScenePhase()];
  const backgroundColor = sceneColor ? colors[sceneColor] : sky;
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + spacing.lg;

  return (
    <View style={styles.page}>
      <View style={[styles.overscrollFill, { backgroundColor }]} />
      <PageScroll fullBleed {...refreshProps}>
        {scene}
        <View style={[styles.panel, { paddingBottom }]}>{children}</View>
      </PageScroll>
      <View style={[styles.statusBarFill, { height: insets.top, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    // Continues the scene when the page is pulled down.
    overscrollFill: { position: 'absolute', top: 0, width: '100%', height: '40%' },
    // Keeps scrolled content from showing through the status bar.
    statusBarFill: { position: 'absolute', top: 0, width: '100%' },
    panel: {
      gap: spacing.md,
      marginTop: -radius.sheet,
      padding: spacing.page,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.page,
    },
  }),
);
