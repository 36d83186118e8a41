import { COLLECTION_NAMES, type CollectionName } from '@stillpond/contract/records/synced';
import { z } from 'zod';
import { create } from 'zustand';

import type { RecordScope } from '../services/records/recordScope';
import { openStoredValue } from '../services/storage/appStorage';
import { getRecordScope, openRecordScope } from './records/recordScopeStore';
import { selectIsSignedIn, useSessionStore } from './sessionStore';

const SETTING_NAME = 'notesBackup';

interface NotesBackupState {
  /** While false, notes are neither uploaded nor downloaded. */
  isEnabled: boolean;
  /** Whether `isEnabled` was set for the next sign-in, and not left by the previous member. */
  isSetForSignIn: boolean;
}

const storedIsEnabled = openStoredValue(SETTING_NAME, z.boolean());

export const useNotesBackupStore = create<NotesBackupState>(() => ({
  isEnabled: true,
  isSetForSignIn: false,
}));

async function saveState(state: NotesBackupState): Promise<void> {
  await storedIsEnabled.write(state.isEnabled);
  useNotesBackupStore.setState(state);
}

/** The default is not stored, so that a fully backed-up member leaves no key behind. */
function saveMemberSetting({ settings }: RecordScope, isEnabled: boolean): Promise<void> {
  return isEnabled ? settings.remove([SETTING_NAME]) : settings.write(SETTING_NAME, false);
}

export async function loadNotesBackup(): Promise<void> {
  useNotesBackupStore.setState({ isEnabled: (await storedIsEnabled.read()) ?? true });
}

export async function setNotesBackup(isEnabled: boolean): Promise<void> {
  const isSignedIn = selectIsSignedIn(useSessionStore.getState());
  if (isSignedIn) {
    await saveMemberSetting(getRecordScope(), isEnabled);
  }
  await saveState({ isEnabled, isSetForSignIn: !isSignedIn });
}

/** Call before `email` signs in. On a shared phone, nobody turns another member's backup on. */
export async function restoreNotesBackup(email: string): Promise<void> {
  const scope = openRecordScope(email);
  const wasDisabled = (await scope.settings.read(SETTING_NAME)) === false;
  const state = useNotesBackupStore.getState();
  const isEnabled = wasDisabled && !state.isSetForSignIn ? false : state.isEnabled;
  await saveMemberSetting(scope, isEnabled);
  await saveState({ isEnabled, isSetForSignIn: false });
}

export function listSyncedCollections(): CollectionName[] {
  const { isEnabled } = useNotesBackupStore.getState();
  return COLLECTION_NAMES.filter((collection) => collection !== 'notes' || isEnabled);
}
