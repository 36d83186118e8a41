import type { MemberSession } from '@stillpond/contract/routes/accounts';
import { z } from 'zod';

import {
  type AccountRequest,
  changeDisplayName,
  deleteServerAccount,
  deleteServerNotes,
  resetPassword,
  revokeToken,
  verifyMailedCode,
  verifyPassword,
} from '../services/accountService';
import { reportError, runInBackground } from '../services/crashService';
import type { RecordScope } from '../services/records/recordScope';
import { listSyncedCollections, restoreNotesBackup } from './notesBackupStore';
import { convertMemberToGuest, eraseRecordScope, getRecordScope } from './records/recordScopeStore';
import {
  endMemberSession,
  getToken,
  selectIsSignedIn,
  startMemberSession,
  updateMember,
  useSessionStore,
} from './sessionStore';
import { downloadRecords, syncRecords } from './syncStore';

export interface BackupCheck {
  /** Whether the server has just confirmed what it holds. */
  isConfirmed: boolean;
  /** Records and drafts that exist only on this phone. */
  localOnlyCount: number;
}

function addInstallId<Body>(body: Body): Body & { installId: string } {
  return { ...body, installId: useSessionStore.getState().installId };
}

async function completeSignIn(session: MemberSession): Promise<void> {
  await restoreNotesBackup(session.member.email);
  await startMemberSession(session);
}

export async function signInWithPassword(body: AccountRequest<'login'>): Promise<void> {
  await completeSignIn(await verifyPassword(addInstallId(body)));
}

export async function signInWithCode(body: AccountRequest<'verify'>): Promise<void> {
  await completeSignIn(await verifyMailedCode(addInstallId(body)));
}

export async function signInWithNewPassword(body: AccountRequest<'resetPassword'>): Promise<void> {
  await completeSignIn(await resetPassword(addInstallId(body)));
}

export async function renameMember(body: AccountRequest<'changeDisplayName'>): Promise<void> {
  const member = await changeDisplayName(body);
  // A response that arrives after a sign-out must not bring the member's records back.
  if (member.id === useSessionStore.getState().member?.id) {
    await updateMember(member);
  }
}

/** Backs up what it can, and reports what is left. */
export async function checkBackup(): Promise<BackupCheck> {
  const scope = getRecordScope();
  let isConfirmed = false;
  try {
    await syncRecords();
    isConfirmed = selectIsSignedIn(useSessionStore.getState());
  } catch (error) {
    reportError(error, 'checkBackup');
  }

  let localOnlyCount = (await scope.openDrafts(z.unknown()).listIds()).length;
  for (const replica of Object.values(scope.replicas)) {
    localOnlyCount += await replica.countPending();
  }
  return { isConfirmed, localOnlyCount };
}

/** Removes what the server has confirmed. The rest stays hidden until the member signs in again. */
export async function signOut({ isConfirmed }: BackupCheck): Promise<void> {
  const scope = getRecordScope();
  const confirmedCollections = isConfirmed ? listSyncedCollections() : [];
  const token = selectIsSignedIn(useSessionStore.getState()) ? await getToken() : null;
  await endMemberSession();
  if (token !== null) {
    runInBackground(revokeToken(token), 'revokeToken');
  }
  for (const collection of confirmedCollections) {
    await scope.runExclusive(() => scope.replicas[collection].evictSynced());
  }
}

/** Leaves this phone with the only copy of the notes. Notes backup must be off. */
export async function deleteNotesBackup(): Promise<void> {
  const { notes } = getRecordScope().replicas;
  await downloadRecords(['notes']);
  await notes.markAllPending();
  await deleteServerNotes((await notes.readCursor()) ?? '');
}

async function endMembership(scope: RecordScope, keepsJournal: boolean): Promise<void> {
  if (keepsJournal) {
    await convertMemberToGuest(scope);
  } else {
    // In this order, an interruption cannot leave records that nobody can see or erase.
    await scope.erase();
    await endMemberSession();
  }
  await eraseRecordScope(scope);
}

export async function deleteAccount(password: string, keepsJournal: boolean): Promise<void> {
  const scope = getRecordScope();
  if (keepsJournal) {
    // This is the last chance to fetch what was written on other phones.
    await downloadRecords();
  }
  await scope.runExclusive(async () => {
    await deleteServerAccount({ password });
    await endMembership(scope, keepsJournal);
  });
}

/** For a member who cannot sign in again, as when the account was deleted on another phone. */
export function removeAccountFromPhone(keepsJournal: boolean): Promise<void> {
  const scope = getRecordScope();
  return scope.runExclusive(() => endMembership(scope, keepsJournal));
}
