import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { syncRecords, useSyncStore } from '../../stores/syncStore';
import { getErrorMessage } from '../../utils/errorMessage';
import { Banner } from '../common/banner/Banner';

/** Shown while the first sync after a sign-in fails, so that missing records do not look lost. */
export function RestoreFailureBanner(): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const error = useSyncStore((state) => (state.isRestoring ? state.error : null));
  const sync = useAsyncAction('syncRecords', () => syncRecords());

  if (error === null) {
    return null;
  }
  return (
    <Banner
      announce
      tone="accent"
      icon="cloud-download"
      title={t('status.incomplete')}
      message={getErrorMessage(error)}
      action={{ label: t('common:actions.retry'), onPress: sync.run }}
    />
  );
}
