import { COLLECTION_NAMES, type CollectionName } from '@stillpond/contract/records/synced';
import { z } from 'zod';
import { create } from 'zustand';

import { getServices } from '../services/appServices';
import { openStoredValue } from '../services/storage/appStorage';
import { syncCollections } from '../services/sync/syncCollections';
import { sessionCredentials } from './credentials';
import { adoptGuestRecords, getRecordScope } from './records/recordScopeStore';
import { useSessionStore } from './sessionStore';

interface SyncState {
  /** While false, notes are neither uploaded nor downloaded. */
  isNotesBackupOn: boolean;
  /** The number of records that await upload. Null until they have been counted. */
  pendingCount: number | null;
}

const storedNotesBackup = openStoredValue('notesBackup', z.boolean());

export const useSyncStore = create<SyncState>(() => ({
  isNotesBackupOn: true,
  pendingCount: null,
}));

export async function loadNotesBackup(): Promise<void> {
  useSyncStore.setState({ isNotesBackupOn: (await storedNotesBackup.read()) ?? true });
}

export async function setNotesBackup(isNotesBackupOn: boolean): Promise<void> {
  await storedNotesBackup.write(isNotesBackupOn);
  useSyncStore.setState({ isNotesBackupOn });
}

export function listSyncedCollections(): CollectionName[] {
  const { isNotesBackupOn } = useSyncStore.getState();
  return COLLECTION_NAMES.filter((collection) => collection !== 'notes' || isNotesBackupOn);
}

export async function updatePendingCount(): Promise<void> {
  const scope = getRecordScope();
  await adoptGuestRecords();
  const counts = await Promise.all(
    listSyncedCollections().map((name) => scope.replicas[name].countPending()),
  );
  if (scope === getRecordScope()) {
    useSyncStore.setState({ pendingCount: counts.reduce((sum, count) => sum + count, 0) });
  }
}

/** Does nothing unless a member is signed in. Rejects if any of `collections` fails. */
export async function syncRecords(collections = COLLECTION_NAMES): Promise<void> {
  const scope = getRecordScope();
  await updatePendingCount();
  await scope.runExclusive(async () => {
    const token = scope.ownerEmail === null ? null : await sessionCredentials.getToken();
    const { member, isSignInExpired } = useSessionStore.getState();
    if (token === null || member?.email !== scope.ownerEmail || isSignInExpired) {
      return;
    }
    const { api } = getServices();
    const isEnabled = (collection: CollectionName): boolean =>
      scope === getRecordScope() && listSyncedCollections().includes(collection);
    try {
      await syncCollections({ api, scope, memberId: member.id, token, isEnabled }, collections);
    } finally {
      await updatePendingCount();
    }
  });
}
