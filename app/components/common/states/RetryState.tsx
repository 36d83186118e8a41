import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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

  return (
    <EmptyState
      icon={reason === 'offline' ? 'cloud-offline' : 'refresh'}
      title={title}
      message={message ?? t(`states.${reason}Message`)}
      action={{ label: t('actions.retry'), onPress: onRetry, loading: retrying }}
    />
  );
}
