import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { subscribeToForeground } from '../../services/appLifecycle';
import { runInBackground } from '../../services/crashService';
import { subscribeToReconnect, useNetworkStore } from '../../stores/networkStore';
import { combineSubscriptions } from '../../utils/subscriptions';
import { useAsyncAction } from '../useAsyncAction';

export interface RemoteData {
  /** `ready` as soon as there is data, however old it is. */
  status: 'ready' | 'loading' | 'offline' | 'failed';
  /** Why the latest fetch failed, or null if it did not. */
  failure: 'offline' | 'failed' | null;
  /** True only during a refresh that the person asked for. */
  isRefreshing: boolean;
  refresh: () => void;
}

/** Calls the stable `fetchData` when the screen gains focus, and when the app or network returns. */
export function useRemoteData(fetchData: () => Promise<void>, hasData: boolean): RemoteData {
  const isOnline = useNetworkStore((state) => state.isOnline);
  const [hasFailed, setHasFailed] = useState(false);

  const fetchAndRecord = useCallback(async () => {
    try {
      await fetchData();
      setHasFailed(false);
    } catch (error) {
      setHasFailed(true);
      throw error;
    }
  }, [fetchData]);

  useFocusEffect(
    useCallback(() => {
      const fetchInBackground = (): void => runInBackground(fetchAndRecord(), 'fetchRemoteData');
      fetchInBackground();
      return combineSubscriptions(
        subscribeToForeground(fetchInBackground),
        subscribeToReconnect(fetchInBackground),
      );
    }, [fetchAndRecord]),
  );

  const { run: refresh, isRunning } = useAsyncAction('refreshRemoteData', fetchAndRecord);
  const failureReason = isOnline ? 'failed' : 'offline';
  const failure = hasFailed ? failureReason : null;
  const status = hasData ? 'ready' : (failure ?? 'loading');
  return { status, failure, isRefreshing: isRunning, refresh };
}
