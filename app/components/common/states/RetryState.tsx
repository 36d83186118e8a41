import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface RetryStateProps {
  reason?: 'offline' | 'failed';
  /** Replaces the standard explanation. */
  message?: string;
  retrying?: boolean;
  onRetry: () => void;
}

export function RetryState({
  reason = 'failed',
  message,
  retrying,
  onRetry,
}: RetryStateProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`states.${reason}Title`);
  useAnnouncement(title);

  // It replaces a page's scrolling body, and at large text its button may not fit.
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState
        icon={reason === 'offline' ? 'cloud-offline' : 'refresh'}
        title={title}
        message={message ?? t(`states.${reason}Message`)}
        action={{ label: t('actions.retry'), onPress: onRetry, loading: retrying }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
