import type { ReactElement } from 'react';

import { useContentRefresh } from '../../hooks/useContentRefresh';
import { RefreshIconButton } from '../common/buttons/RefreshIconButton';

export function RefreshButton(): ReactElement {
  const { isRefreshing, refresh } = useContentRefresh();
  return <RefreshIconButton refreshing={isRefreshing} onRefresh={refresh} />;
}
