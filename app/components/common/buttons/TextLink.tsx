import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorRole } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';
import { Icon, type IconName } from '../icon/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorRole;
  align?: 'center';
  disabled?: boolean;
  /** A fuller name for screen readers, where `label` alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  icon,
  color = 'accentText',
  align,
  style,
  ...touchableProps
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.link, { justifyContent: align }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="smallStrong" color={color} align={align} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1, paddingVertical: spacing.sm },
});
