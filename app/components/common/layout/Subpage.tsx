import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { SubpageHeader, type SubpageHeaderProps } from './SubpageHeader';

interface SubpageProps extends SubpageHeaderProps {
  /** Stays at the bottom of the page, and rides above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: a header with a back button above `PageScroll` or `PageList`. */
export function Subpage({ footer, children, ...headerProps }: SubpageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(TabBarLayoutContext)?.height ?? 0;

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <SubpageHeader {...headerProps} />
      {children}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.page,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
      backgroundColor: colors.page,
    },
  }),
);
