import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../../constants/spacing';

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: spacing.md,
  },
});
