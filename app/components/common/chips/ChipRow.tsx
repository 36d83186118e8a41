import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';

interface ChipRowProps {
  /** The group's name for screen readers. */
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipRow({ label, role = 'group', children }: ChipRowProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
