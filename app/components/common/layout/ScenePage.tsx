import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { PageScroll } from './PageScroll';
import type { RefreshProps } from './useRefreshControl';

interface ScenePageProps extends RefreshProps {
  /** A scene with `flexGrow` takes the height that the panel leaves. */
  scene: ReactNode;
  children: ReactNode;
}

/** A full-bleed scene above a rounded panel. The two scroll together when they do not fit. */
export function ScenePage({ scene, children, ...refreshProps }: ScenePageProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.lg;

  return (
    <View style={styles.page}>
      <PageScroll fullBleed {...refreshProps}>
        {scene}
        <View style={[styles.panel, { paddingBottom }]}>{children}</View>
      </PageScroll>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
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
