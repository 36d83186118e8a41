import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';
import { Icon, type IconName } from '../icon/Icon';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorRole;
  iconColor?: ColorRole;
}

export function IconLabel({
  icon,
  label,
  color = 'textMuted',
  iconColor = color,
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={15} color={iconColor} />
      <Text variant="small" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
