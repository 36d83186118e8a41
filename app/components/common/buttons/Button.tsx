import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radius } from '../../../constants/radius';
import { CONTROL_HEIGHT, spacing } from '../../../constants/spacing';
import { useTheme } from '../../../contexts/ThemeContext';
import { Icon, type IconName } from '../icon/Icon';
import { Text } from '../text/Text';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  loading?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where `label` alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_VARIANTS[variant];

  function handlePress(): void {
    if (!loading) {
      onPress();
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !loading && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  label: { flexShrink: 1 },
});
