import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { Icon, type IconName } from '../icon/Icon';
import { Text } from '../text/Text';

function ToastMessage({ icon, message }: { icon: IconName; message?: string }): ReactElement {
  const styles = useStyles();

  return (
    <Animated.View exiting={FadeOut} onTouchEnd={() => Toast.hide()} style={styles.toast}>
      <Icon name={icon} size={20} color="onInverse" />
      <Text role="alert" variant="smallStrong" color="onInverse" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const toastConfig: ToastConfig = {
  success: ({ isVisible, text1 }) =>
    isVisible && <ToastMessage icon="checkmark-circle" message={text1} />,
  error: ({ isVisible, text1 }) =>
    isVisible && <ToastMessage icon="alert-circle" message={text1} />,
};

/** Shows toasts over the page's title, clear of the keyboard. A tap or a swipe dismisses one. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.xs} />;
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      maxWidth: '90%',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.inverse,
    },
    message: { flexShrink: 1 },
  }),
);
