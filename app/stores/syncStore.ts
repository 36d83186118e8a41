import { COLLECTION_NAMES, type CollectionName } from '@stillpond/contract/records/synced';
import { create } from 'zustand';

import { getServices } from '../services/appServices';
import type { RecordScope } from '../services/records/recordScope';
import { syncCollections } from '../services/sync/syncCollections';
import { sessionCredentials } from './credentials';
import { listSyncedCollections } from './notesBackupStore';
import { transferGuestRecords, getRecordScope } from './records/recordScopeStore';
import { useSessionStore } from './sessionStore';

interface SyncState {
  /** The number of records that await upload. Null until they have been counted. */
  pendingCount: number | null;
  /** True from a sign-in until its first sync succeeds. Meanwhile the lists may lack records. */
  isRestoring: boolean;
  /** Why the latest sync failed, or null if it succeeded. */
  error: unknown;
}

export const useSyncStore = create<SyncState>(() => ({
  pendingCount: null,
  isRestoring: false,
  error: null,
}));

/** Ignores `changes` once the owner of `scope` has left. */
function updateState(scope: RecordScope, changes: Partial<SyncState>): void {
  if (scope === getRecordScope()) {
    useSyncStore.setState(changes);
  }
}

export async function updatePendingCount(): Promise<void> {
  const scope = getRecordScope();
  await transferGuestRecords();
  const counts = await Promise.all(
    listSyncedCollections().map((name) => scope.replicas[name].countPending()),
  );
  updateState(scope, { pendingCount: counts.reduce((sum, count) => sum + count, 0) });
}

async function hasSyncedBefore({ replicas }: RecordScope): Promise<boolean> {
  const cursors = await Promise.all(
    listSyncedCollections().map((name) => replicas[name].readCursor()),
  );
  return !cursors.includes(undefined);
}

async function runSync(
  scope: RecordScope,
  collections: CollectionName[],
  { isDownloadOnly = false } = {},
): Promise<void> {
  await updatePendingCount();
  await scope.runExclusive(async () => {
    const token = await sessionCredentials.getToken();
    const { member, isSignInExpired } = useSessionStore.getState();
    if (token === null || member?.email !== scope.ownerEmail || isSignInExpired) {
      return;
    }
    const isEnabled = (collection: CollectionName): boolean =>
      scope === getRecordScope() &&
      (isDownloadOnly || listSyncedCollections().includes(collection));
    const account = { api: getServices().api, scope, memberId: member.id, token };
    try {
      await syncCollections({ ...account, isEnabled, isDownloadOnly }, collections);
    } finally {
      await updatePendingCount();
    }
  });
}

/** Does nothing unless a member is signed in. Rejects if any of `collections` fails. */
export async function syncRecords(collections = COLLECTION_NAMES): Promise<void> {
  const scope = getRecordScope();
  if (scope.ownerEmail === null) {
    return;
  }
  try {
    if (!(await hasSyncedBefore(scope))) {
      updateState(scope, { isRestoring: true });
    }
    await runSync(scope, collections);
    updateState(scope, { isRestoring: false, error: null });
  } catch (error) {
    updateState(scope, { error });
    throw error;
  }
}

/** Fetches what only the server has, even while notes backup is off, and uploads nothing. */
export function downloadRecords(collections = COLLECTION_NAMES): Promise<void> {
  return runSync(getRecordScope(), collections, { isDownloadOnly: true });
}
