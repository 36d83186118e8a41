import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

interface TickRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function TickRow({ label, checked, onChange }: TickRowProps): ReactElement {
  function handlePress(): void {
    void selectionAsync();
    onChange(!checked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={handlePress}
      style={styles.row}
    >
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={checked ? 'done' : 'outline'}
      />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  label: { flex: 1 },
});
