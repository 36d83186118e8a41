import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="heading" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
