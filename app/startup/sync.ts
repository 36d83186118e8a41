import { COLLECTION_NAMES, type CollectionName } from '@stillpond/contract/records/synced';

import { subscribeToBackground, subscribeToForeground } from '../services/appLifecycle';
import { reportError, runInBackground } from '../services/crashService';
import { createSyncScheduler, type SyncScheduler } from '../services/sync/syncScheduler';
import { subscribeToReconnect } from '../stores/networkStore';
import { loadNotesBackup, useNotesBackupStore } from '../stores/notesBackupStore';
import { getRecordScope } from '../stores/records/recordScopeStore';
import { useSessionStore } from '../stores/sessionStore';
import { syncRecords, updatePendingCount, useSyncStore } from '../stores/syncStore';
import type { StartupTask } from '../types/startup';
import type { Unsubscribe } from '../types/subscription';
import { combineSubscriptions } from '../utils/subscriptions';

/** Leaves the phone's storage to Home while it first draws. */
const LAUNCH_DELAY_MS = 1_000;
const UPLOAD_DELAY_MS = 500;
/** The player saves a session in progress every few seconds. */
const SESSION_UPLOAD_DELAY_MS = 15_000;

function watchLocalChanges(scheduler: SyncScheduler, collection: CollectionName): Unsubscribe {
  const delayMs = collection === 'sessions' ? SESSION_UPLOAD_DELAY_MS : UPLOAD_DELAY_MS;
  return getRecordScope().replicas[collection].subscribe(({ origin }) => {
    if (origin === 'local') {
      runInBackground(updatePendingCount(), 'updatePendingCount');
      scheduler.scheduleSync([collection], delayMs);
    }
  });
}

/** Keeps the current member's records in sync until the returned function is called. */
function startSyncing(delayMs: number): Unsubscribe | undefined {
  useSyncStore.setState(useSyncStore.getInitialState());
  if (!useSessionStore.getState().member) {
    return undefined;
  }
  const scheduler = createSyncScheduler(syncRecords, (error) => reportError(error, 'syncRecords'));
  const syncAll = (): void => scheduler.scheduleSync(COLLECTION_NAMES, 0);
  scheduler.scheduleSync(COLLECTION_NAMES, delayMs);
  return combineSubscriptions(
    scheduler.stop,
    subscribeToForeground(syncAll),
    subscribeToReconnect(syncAll),
    subscribeToBackground(scheduler.flush),
    useNotesBackupStore.subscribe(({ isEnabled }, previousState) => {
      if (isEnabled !== previousState.isEnabled) {
        syncAll();
      }
    }),
    ...COLLECTION_NAMES.map((collection) => watchLocalChanges(scheduler, collection)),
  );
}

export const syncStartup: StartupTask = {
  load: loadNotesBackup,
  start() {
    let stopSyncing = startSyncing(LAUNCH_DELAY_MS);
    return combineSubscriptions(
      () => stopSyncing?.(),
      useSessionStore.subscribe(({ generation }, previousSession) => {
        if (generation !== previousSession.generation) {
          stopSyncing?.();
          stopSyncing = startSyncing(0);
        }
      }),
    );
  },
};
