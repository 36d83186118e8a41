import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';

/** Holds chips that stay in place above a list. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
