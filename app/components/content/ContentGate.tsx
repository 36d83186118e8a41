import type { ContentListName } from '@stillpond/contract/routes/content';
import type { ReactElement, ReactNode } from 'react';

import { useContentRefresh } from '../../hooks/useContentRefresh';
import type { RefreshProps } from '../common/layout/useRefreshControl';
import { LoadGate } from '../common/states/LoadGate';

interface ContentGateProps {
  list: ContentListName;
  children: (refreshProps: RefreshProps) => ReactNode;
}

/** Shows a content list once the phone has it, and gives it pull to refresh. */
export function ContentGate({ list, children }: ContentGateProps): ReactElement {
  const { status, isRefreshing, refresh } = useContentRefresh(list);

  return (
    <LoadGate status={status} retrying={isRefreshing} onRetry={refresh}>
      {children({ refreshing: isRefreshing, onRefresh: refresh })}
    </LoadGate>
  );
}
