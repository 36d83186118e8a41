import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorRole } from '../../../constants/colors';
import { radius } from '../../../constants/radius';
import { MIN_TARGET_SIZE } from '../../../constants/spacing';
import { useTheme } from '../../../contexts/ThemeContext';
import { Icon, type IconName } from '../icon/Icon';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Touchable } from './Touchable';

const BARE_ICON_SIZE = 26;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws a filled circle behind the icon. */
  variant?: ButtonVariant;
  /** The colour of an icon without a `variant`. */
  color?: ColorRole;
  /** The diameter of the target. */
  size?: number;
  iconSize?: number;
  loading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  color = 'text',
  size = MIN_TARGET_SIZE,
  iconSize = variant ? size / 2 : BARE_ICON_SIZE,
  loading = false,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const foreground = variant ? BUTTON_VARIANTS[variant].foreground : color;
  const backgroundColor = variant && colors[BUTTON_VARIANTS[variant].background];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={iconSize} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
