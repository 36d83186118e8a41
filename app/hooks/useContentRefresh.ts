import { useCallback, useState } from 'react';

import { runWithFailureToast } from '../services/failureToast';
import { type ContentName, useContentStore } from '../stores/contentStore';
import { useNetworkStore } from '../stores/networkStore';
import { refreshContent, useRefreshStore } from '../stores/refreshStore';

type ContentStatus = 'ready' | 'loading' | 'offline' | 'failed';

interface ContentRefresh {
  /** `ready` as soon as the phone holds the list, however old it is. */
  status: ContentStatus;
  /** True only during a refresh that the person asked for. */
  isRefreshing: boolean;
  refresh: () => void;
}

function useContentStatus(name: ContentName): ContentStatus {
  const isStored = useContentStore((state) => state.versions[name] !== undefined);
  const hasFailed = useRefreshStore(({ pending, error }) => pending === null && error !== null);
  const isOnline = useNetworkStore((state) => state.isOnline);

  if (isStored) {
    return 'ready';
  }
  if (!isOnline) {
    return 'offline';
  }
  return hasFailed ? 'failed' : 'loading';
}

export function useContentRefresh(name: ContentName = 'courses'): ContentRefresh {
  const status = useContentStatus(name);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(() => {
    setIsRefreshing(true);
    runWithFailureToast(
      refreshContent().finally(() => setIsRefreshing(false)),
      'refreshContent',
    );
  }, []);

  return { status, isRefreshing, refresh };
}
