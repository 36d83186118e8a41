import {
  HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  parseMessage,
  serverMessageSchema,
  type SubscribeMessage,
  type ThreadEvent,
} from '@stillpond/contract/routes/live';

import type { ApiClient } from '../types/api';
import type { Unsubscribe } from '../types/subscription';

const SUBSCRIBE_TIMEOUT_MS = 15_000;
const SILENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface SocketDependencies {
  api: Pick<ApiClient, 'openSocket'>;
  getToken: () => Promise<string | null>;
}

interface ThreadListeners {
  /** Fetches what was missed while disconnected. A rejection drops the connection. */
  onSubscribed: () => Promise<void>;
  onEvent: (event: ThreadEvent) => void;
  /** `closeCode` is undefined when this side gave up on the connection. */
  onDisconnected: (closeCode?: number) => void;
}

/** The jitter spreads out the readers who all lost the same server. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** One connection. It calls `onDisconnected` once at most, and never after it is unsubscribed. */
function openConnection(
  { api, getToken }: SocketDependencies,
  threadId: string,
  listeners: ThreadListeners,
): Unsubscribe {
  let isClosed = false;
  let silenceTimer = setTimeout(() => dropConnection(), SUBSCRIBE_TIMEOUT_MS);
  const socket = api.openSocket(LIVE_PATH, {
    onOpen: () => void sendSubscribeMessage().catch(() => dropConnection()),
    onMessage: handleMessage,
    onClose: dropConnection,
  });

  async function sendSubscribeMessage(): Promise<void> {
    const token = (await getToken()) ?? '';
    socket.send(JSON.stringify({ type: 'subscribe', token, threadId } satisfies SubscribeMessage));
  }

  function handleMessage(text: string): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => dropConnection(), SILENCE_TIMEOUT_MS);
    const message = parseMessage(serverMessageSchema, text);
    if (message?.type === 'subscribed') {
      listeners.onSubscribed().catch(() => dropConnection());
    } else if (message && message.type !== 'heartbeat') {
      listeners.onEvent(message);
    }
  }

  function closeConnection(): void {
    isClosed = true;
    clearTimeout(silenceTimer);
    socket.close();
  }

  function dropConnection(closeCode?: number): void {
    if (!isClosed) {
      closeConnection();
      listeners.onDisconnected(closeCode);
    }
  }

  return closeConnection;
}

/** Follows a thread, and reconnects with exponential backoff until it is unsubscribed. */
export function subscribeToThread(
  dependencies: SocketDependencies,
  threadId: string,
  listeners: ThreadListeners,
): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let closeConnection = connectSocket();

  function connectSocket(): Unsubscribe {
    return openConnection(dependencies, threadId, {
      onEvent: listeners.onEvent,
      async onSubscribed() {
        await listeners.onSubscribed();
        failureCount = 0;
      },
      onDisconnected(closeCode) {
        retryTimer = setTimeout(() => {
          closeConnection = connectSocket();
        }, getRetryDelayMs(failureCount));
        failureCount += 1;
        listeners.onDisconnected(closeCode);
      },
    });
  }

  return () => {
    clearTimeout(retryTimer);
    closeConnection();
  };
}
