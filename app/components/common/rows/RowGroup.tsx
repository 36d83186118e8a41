import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { Card } from '../card/Card';
import { SectionHeading } from '../text/SectionHeading';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with hairlines between them. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {title ? <SectionHeading title={title} /> : null}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.dividedRow}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    card: { gap: 0, paddingVertical: 0 },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.hairline },
  }),
);
