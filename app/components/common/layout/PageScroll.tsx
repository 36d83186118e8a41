import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KEYBOARD_CLEARANCE, spacing } from '../../../constants/spacing';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { type RefreshProps, useRefreshControl } from './useRefreshControl';

interface PageScrollProps extends RefreshProps {
  /** Leaves out the margins and the gaps between children. */
  fullBleed?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A page's scrolling body. It keeps the focused field and its button above the keyboard. */
export function PageScroll({
  fullBleed = false,
  contentStyle,
  children,
  ...refreshProps
}: PageScrollProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + spacing.xl;

  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(refreshProps, fullBleed ? insets.top : 0)}
      contentContainerStyle={[
        styles.content,
        !fullBleed && [styles.margins, { paddingBottom }],
        contentStyle,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  margins: { gap: spacing.lg, paddingHorizontal: spacing.page, paddingTop: spacing.md },
});
