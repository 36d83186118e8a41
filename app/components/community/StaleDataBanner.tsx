import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RemoteData } from '../../hooks/community/useRemoteData';
import { Banner } from '../common/banner/Banner';

/** Shown above stored data whose latest refresh failed. */
export function StaleDataBanner({ remoteData }: { remoteData: RemoteData }): ReactElement | null {
  const { t } = useTranslation(['community', 'common']);
  const { status, failure, refresh } = remoteData;

  if (status !== 'ready' || failure === null) {
    return null;
  }
  return (
    <Banner
      icon="cloud-offline"
      message={t(`stale.${failure}`)}
      action={{ label: t('common:actions.retry'), onPress: refresh }}
      announce
    />
  );
}
