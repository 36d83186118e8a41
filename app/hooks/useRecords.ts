import type { Synced } from '@stillpond/contract/records/synced';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { RecordStore } from '../stores/records/createRecordStore';
import type { Conflict } from '../types/records';

interface RecordLoad {
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

function useRecordLoad<Content>(store: RecordStore<Content>): RecordLoad {
  const status = useStore(store, (state) => state.status);
  // A failure reaches the screen as `status`.
  const retry = useCallback(() => void store.load().catch(() => undefined), [store]);

  useEffect(() => {
    if (status === 'idle') {
      retry();
    }
  }, [status, retry]);

  return { status: status === 'idle' ? 'loading' : status, retry };
}

/** The collection's records, unordered. The array changes only when a record does. */
export function useRecords<Content>(
  store: RecordStore<Content>,
): RecordLoad & { records: readonly Synced<Content>[] } {
  const records = useStore(store, (state) => state.listRecords());
  return { ...useRecordLoad(store), records };
}

export function useRecord<Content>(
  store: RecordStore<Content>,
  id: string,
): RecordLoad & { record: Synced<Content> | undefined } {
  const record = useStore(store, (state) => state.getRecord(id));
  return { ...useRecordLoad(store), record };
}

export function useConflicts<Content>(store: RecordStore<Content>): readonly Conflict<Content>[] {
  useRecordLoad(store);
  return useStore(store, (state) => state.listConflicts());
}
