import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentRefresh } from '../../hooks/useContentRefresh';
import { IconButton } from '../common/buttons/IconButton';

/** Does what pull to refresh does, for people who cannot drag. */
export function RefreshButton(): ReactElement {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useContentRefresh();

  return (
    <IconButton
      icon="refresh"
      iconSize={22}
      color="textMuted"
      label={t('actions.refresh')}
      loading={isRefreshing}
      onPress={refresh}
    />
  );
}
