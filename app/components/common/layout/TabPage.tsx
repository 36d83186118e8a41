import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { Text } from '../text/Text';

interface TabPageProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** The first screen of a tab: a large title above `PageScroll` or `PageList`. */
export function TabPage({ title, action, children }: TabPageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text variant="display" headingLevel={1}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
      paddingHorizontal: spacing.page,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
    },
  }),
);
