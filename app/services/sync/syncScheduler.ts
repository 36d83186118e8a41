import type { CollectionName } from '@stillpond/contract/records/synced';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncScheduler {
  /** Syncs `collections` within `delayMs`. Requests that arrive meanwhile share that sync. */
  scheduleSync: (collections: CollectionName[], delayMs: number) => void;
  /** Starts a scheduled sync now, for when timers are about to be suspended. */
  flush: () => void;
  stop: () => void;
}

/** Runs one sync at a time, and retries a failed one with exponential backoff. */
export function createSyncScheduler(
  sync: (collections: CollectionName[]) => Promise<void>,
  onError: (error: unknown) => void,
): SyncScheduler {
  const dueCollections = new Set<CollectionName>();
  /** One timer for each delay, so that repeated requests never postpone a sync. */
  const timersByDelay = new Map<number, ReturnType<typeof setTimeout>>();
  let failureCount = 0;
  let isSyncing = false;
  let isStopped = false;

  function clearTimers(): void {
    timersByDelay.forEach((timer) => clearTimeout(timer));
    timersByDelay.clear();
  }

  function scheduleSync(collections: CollectionName[], delayMs: number): void {
    collections.forEach((collection) => dueCollections.add(collection));
    if (!isStopped && dueCollections.size > 0 && !timersByDelay.has(delayMs)) {
      timersByDelay.set(delayMs, setTimeout(flush, delayMs));
    }
  }

  async function runSync(collections: CollectionName[]): Promise<void> {
    isSyncing = true;
    try {
      await sync(collections);
      failureCount = 0;
      // Picks up whatever fell due during this sync.
      scheduleSync([], 0);
    } catch (error) {
      onError(error);
      scheduleSync(
        collections,
        Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
      );
      failureCount += 1;
    } finally {
      isSyncing = false;
    }
  }

  function flush(): void {
    clearTimers();
    if (!isSyncing && dueCollections.size > 0) {
      const collections = [...dueCollections];
      dueCollections.clear();
      void runSync(collections);
    }
  }

  return {
    scheduleSync,
    flush,
    stop() {
      isStopped = true;
      clearTimers();
    },
  };
}
