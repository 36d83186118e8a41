import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../../constants/radius';
import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A `button` chip opens a list of choices, and shows a caret. */
  role?: 'checkbox' | 'radio' | 'button';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'checkbox',
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onInverse' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {role === 'checkbox' && selected && <Icon name="checkmark" size={16} color={color} />}
        <Text
          variant="small"
          color={color}
          numberOfLines={role === 'button' ? 1 : undefined}
          style={styles.label}
        >
          {label}
        </Text>
        {role === 'button' && <Icon name="caret-down" size={12} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    target: { justifyContent: 'center', maxWidth: '100%' },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      marginVertical: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.sunken,
    },
    selected: { backgroundColor: colors.inverse },
    label: { flexShrink: 1 },
  }),
);
