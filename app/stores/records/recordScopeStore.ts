import { createStore } from 'zustand';

import { getServices } from '../../services/appServices';
import { createRecordScope, type RecordScope } from '../../services/records/recordScope';
import type { Unsubscribe } from '../../types/subscription';
import { createId } from '../../utils/ids';

interface RecordScopeState {
  /** Null for the guest. */
  ownerEmail: string | null;
  /** A scope is opened once, because it serialises the writes to its records. */
  openScopes: readonly RecordScope[];
}

const recordScopeStore = createStore<RecordScopeState>(() => ({
  ownerEmail: null,
  openScopes: [],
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

/** The records of the person who is using the phone. */
export function getRecordScope(): RecordScope {
  return openRecordScope(recordScopeStore.getState().ownerEmail);
}

export function subscribeToOwnerChange(listener: () => void): Unsubscribe {
  return recordScopeStore.subscribe((state, previousState) => {
    if (state.ownerEmail !== previousState.ownerEmail) {
      listener();
    }
  });
}
