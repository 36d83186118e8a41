import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';

interface TickRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Rendered beside the checkbox, so it may be a control of its own. */
  trailing?: ReactNode;
}

export function TickRow({ label, checked, onChange, trailing }: TickRowProps): ReactElement {
  function handlePress(): void {
    void selectionAsync();
    onChange(!checked);
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        onPress={handlePress}
        style={[styles.row, styles.checkbox]}
      >
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={checked ? 'done' : 'outline'}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkbox: { flex: 1, paddingVertical: spacing.xs },
  label: { flex: 1 },
});
