import { createStore } from 'zustand';

import { getServices } from '../../services/appServices';
import { moveScope } from '../../services/records/moveScope';
import { createRecordScope, type RecordScope } from '../../services/records/recordScope';
import type { Unsubscribe } from '../../types/subscription';
import { createId } from '../../utils/ids';
import { endMemberSession, useSessionStore } from '../sessionStore';

interface RecordScopeState {
  /** A scope is opened once, because it serialises the writes to its records. */
  openScopes: readonly RecordScope[];
  /** The session generation in which the guest's scope was last emptied into the member's. */
  adoptedGeneration: number | null;
}

const recordScopeStore = createStore<RecordScopeState>(() => ({
  openScopes: [],
  adoptedGeneration: null,
}));

export function openRecordScope(ownerEmail: string | null): RecordScope {
  const { openScopes } = recordScopeStore.getState();
  const openScope = openScopes.find((scope) => scope.ownerEmail === ownerEmail);
  if (openScope) {
    return openScope;
  }
  const { keyValueStore, clock } = getServices();
  const scope = createRecordScope(ownerEmail, { keyValueStore, clock, createId });
  recordScopeStore.setState({ openScopes: [...openScopes, scope] });
  return scope;
}

/** The records of the person who is using the phone. Only the session decides who that is. */
export function getRecordScope(): RecordScope {
  return openRecordScope(useSessionStore.getState().member?.email ?? null);
}

export function subscribeToOwnerChange(listener: () => void): Unsubscribe {
  return useSessionStore.subscribe((session, previousSession) => {
    if (session.member?.email !== previousSession.member?.email) {
      listener();
    }
  });
}

/** Moves the guest's records to the member. Runs at every launch too, to finish a move cut short. */
export function transferGuestRecords(): Promise<void> {
  const { generation } = useSessionStore.getState();
  const scope = getRecordScope();
  const guestScope = openRecordScope(null);
  return guestScope.runExclusive(async () => {
    const isAdopted = recordScopeStore.getState().adoptedGeneration === generation;
    if (isAdopted || scope === guestScope || scope !== getRecordScope()) {
      return;
    }
    if (await guestScope.hasRecords()) {
      await moveScope(guestScope, scope);
    }
    recordScopeStore.setState({ adoptedGeneration: generation });
  });
}

/** Makes the member a guest who has all their records. After a failure they are still the member. */
export async function convertMemberToGuest(scope: RecordScope): Promise<void> {
  const guestScope = openRecordScope(null);
  try {
    await guestScope.runExclusive(async () => {
      await moveScope(scope, guestScope);
      if (await scope.hasRecords()) {
        throw new Error('moveScope left records that it could not read');
      }
      await endMemberSession();
    });
  } catch (error) {
    recordScopeStore.setState({ adoptedGeneration: null });
    await transferGuestRecords();
    throw error;
  }
}

export async function eraseRecordScope(scope: RecordScope): Promise<void> {
  await scope.erase();
  recordScopeStore.setState(({ openScopes }) => ({
    openScopes: openScopes.filter((openScope) => openScope !== scope),
  }));
}
