import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/spacing';
import { CompanionVignette } from '../../art/CompanionVignette';
import { Button } from '../buttons/Button';
import type { IconName } from '../icon/Icon';
import { Text } from '../text/Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Shown in a bubble beside the companion. */
  icon?: IconName;
  action?: { label: string; onPress: () => void; loading?: boolean };
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <CompanionVignette icon={icon} />
      <Text variant="heading" headingLevel={2} align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xxl,
  },
  action: { minWidth: 180, maxWidth: '100%', marginTop: spacing.md },
});
