import type { Thread } from '@stillpond/contract/records/community';
import { replyRoutes, threadRoutes } from '@stillpond/contract/routes/community';
import { CLOSE_CODES, type ThreadEvent } from '@stillpond/contract/routes/live';
import { createStore, type StoreApi } from 'zustand';

import { type SocketDependencies, subscribeToThread } from '../../services/threadSocket';
import type { ApiClient } from '../../types/api';
import type { Unsubscribe } from '../../types/subscription';
import { hasErrorCode } from '../../utils/apiError';
import { fetchPages } from '../../utils/paging';
import { createTaskQueue } from '../../utils/taskQueue';
import { applyThreadEvent, type ThreadContent } from '../../utils/threadEvents';

export interface ThreadState extends ThreadContent {
  areRepliesLoaded: boolean;
  /** Whether the server has refused the thread as deleted, hidden or another group's. */
  isUnavailable: boolean;
  isReconnecting: boolean;
}

export interface ThreadStore extends Omit<StoreApi<ThreadState>, 'setState'> {
  refresh: () => Promise<void>;
  applyEvent: (event: ThreadEvent) => void;
  /** Keeps the state current until the returned function is called. */
  connect: () => Unsubscribe;
}

interface ThreadDependencies extends SocketDependencies {
  api: Pick<ApiClient, 'request' | 'openSocket'>;
  /** The server has closed the socket because the member's access ended or changed. */
  onAccessDenied: () => void;
}

async function fetchContent(api: ThreadDependencies['api'], id: string): Promise<ThreadContent> {
  const [thread, { items: replies }] = await Promise.all([
    api.request(threadRoutes.get, { params: { id } }),
    fetchPages((cursor) => api.request(replyRoutes.list, { params: { id }, query: { cursor } })),
  ]);
  return { thread, replies };
}

/** The state of one open thread. `knownThread` is shown until the server has answered. */
export function createThreadStore(
  dependencies: ThreadDependencies,
  threadId: string,
  knownThread?: Thread,
): ThreadStore {
  const { setState, ...store } = createStore<ThreadState>(() => ({
    thread: knownThread,
    replies: [],
    areRepliesLoaded: false,
    isUnavailable: false,
    isReconnecting: false,
  }));
  const enqueueTask = createTaskQueue();
  let eventsSinceFetch: ThreadEvent[] = [];

  function applyEvent(event: ThreadEvent): void {
    eventsSinceFetch.push(event);
    setState((state) => applyThreadEvent(state, event));
  }

  async function replaceContent(): Promise<void> {
    eventsSinceFetch = [];
    try {
      const fetchedContent = await fetchContent(dependencies.api, threadId);
      // The response may be older than the events that arrived while it was in flight.
      const content = eventsSinceFetch.reduce(applyThreadEvent, fetchedContent);
      setState({ ...content, areRepliesLoaded: true, isUnavailable: false });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
      setState({ thread: undefined, replies: [], isUnavailable: true });
    }
  }

  const refresh = (): Promise<void> => enqueueTask(replaceContent);

  function connect(): Unsubscribe {
    return subscribeToThread(dependencies, threadId, {
      onEvent: applyEvent,
      async onSubscribed() {
        await refresh();
        setState({ isReconnecting: false });
      },
      onDisconnected(closeCode) {
        setState({ isReconnecting: true });
        if (closeCode === CLOSE_CODES.threadNotFound) {
          setState({ thread: undefined, replies: [], isUnavailable: true });
        } else if (closeCode === CLOSE_CODES.accessDenied) {
          dependencies.onAccessDenied();
        }
      },
    });
  }

  return { ...store, refresh, applyEvent, connect };
}
