import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface RefreshIconButtonProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Does what pull to refresh does, for people who cannot drag. */
export function RefreshIconButton({ refreshing, onRefresh }: RefreshIconButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="refresh"
      iconSize={22}
      color="textMuted"
      label={t('actions.refresh')}
      loading={refreshing}
      onPress={onRefresh}
    />
  );
}
