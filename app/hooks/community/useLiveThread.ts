import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { subscribeToBackground, subscribeToForeground } from '../../services/appLifecycle';
import { getServices } from '../../services/appServices';
import { runInBackground } from '../../services/crashService';
import {
  findFeedThread,
  removeFeedThread,
  replaceFeedThread,
} from '../../stores/community/feedStore';
import { guardRequest } from '../../stores/community/memberAccess';
import {
  createThreadStore,
  type ThreadState,
  type ThreadStore,
} from '../../stores/community/threadStore';
import { subscribeToReconnect } from '../../stores/networkStore';
import { refreshContent } from '../../stores/refreshStore';
import { getToken } from '../../stores/sessionStore';
import type { Unsubscribe } from '../../types/subscription';
import { combineSubscriptions } from '../../utils/subscriptions';
import { type RemoteData, useRemoteData } from './useRemoteData';

export interface LiveThread extends ThreadState {
  store: ThreadStore;
  remoteData: RemoteData;
}

function openThreadStore(threadId: string): ThreadStore {
  const dependencies = {
    api: getServices().api,
    getToken,
    // The online check learns what has changed, and the session then shows the right screen.
    onAccessDenied: () => runInBackground(refreshContent(), 'refreshContent'),
  };
  return createThreadStore(dependencies, threadId, findFeedThread(threadId));
}

/** Holds no socket in the background, and skips the backoff when the app or network returns. */
function maintainConnection(store: ThreadStore): Unsubscribe {
  let closeConnection = store.connect();
  function reopenConnection(): void {
    closeConnection();
    closeConnection = store.connect();
  }
  return combineSubscriptions(
    subscribeToForeground(reopenConnection),
    subscribeToReconnect(reopenConnection),
    subscribeToBackground(() => closeConnection()),
    () => closeConnection(),
  );
}

function copyChangesToFeed(store: ThreadStore, threadId: string): Unsubscribe {
  return store.subscribe(({ thread, isUnavailable }, previousState) => {
    if (isUnavailable) {
      removeFeedThread(threadId);
    } else if (thread && thread !== previousState.thread) {
      replaceFeedThread(thread);
    }
  });
}

export function useLiveThread(threadId: string): LiveThread {
  const store = useMemo(() => openThreadStore(threadId), [threadId]);
  const state = useStore(store);
  const refreshThread = useCallback(() => guardRequest(store.refresh()), [store]);
  const remoteData = useRemoteData(refreshThread, state.areRepliesLoaded);
  const needsConnection = useIsFocused() && !state.isUnavailable;

  useEffect(() => copyChangesToFeed(store, threadId), [store, threadId]);
  useEffect(
    () => (needsConnection ? maintainConnection(store) : undefined),
    [store, needsConnection],
  );

  return { ...state, store, remoteData };
}
