import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type {
  CollectionName,
  RecordTypes,
  Revision,
  Synced,
} from '@stillpond/contract/records/synced';
import { createStore, type StoreApi } from 'zustand';

import { reportError } from '../../services/crashService';
import {
  discardConflict,
  removeRecord,
  restoreConflict,
  saveRecord,
} from '../../services/records/recordService';
import type { Replica } from '../../services/records/replica';
import type { LoadStatus, RecordInput, RecordSnapshot, SaveOptions } from '../../types/records';
import type { Unsubscribe } from '../../types/subscription';
import { transferGuestRecords, getRecordScope, subscribeToOwnerChange } from './recordScopeStore';
import { createRecordSnapshot } from './recordSnapshot';

interface RecordState<Content> extends RecordSnapshot<Content> {
  status: LoadStatus;
  /** The load that feeds this state. Null before the first load and after a failed one. */
  activeLoad: { promise: Promise<void>; unsubscribe: Unsubscribe } | null;
}

/** A zustand store of one collection. Only its state needs `load`; the other functions do not. */
export interface RecordStore<Content> extends Omit<StoreApi<RecordState<Content>>, 'setState'> {
  /** Reads the whole collection once. The state then follows every change. */
  load: () => Promise<void>;
  read: (id: string) => Promise<Synced<Content> | undefined>;
  save: (input: RecordInput<Content>, options?: SaveOptions) => Promise<Revision | null>;
  remove: (id: string, options?: SaveOptions) => Promise<void>;
  restoreConflict: (id: string, revision: Revision) => Promise<void>;
  discardConflict: (id: string, revision: Revision) => Promise<void>;
}

/** Just after a sign-in, the collection would otherwise appear empty for a moment. */
async function readAfterAdoption<Content extends PersonalRecord>(
  replica: Replica<Content>,
): Promise<Synced<Content>[]> {
  await transferGuestRecords().catch((error: unknown) =>
    reportError(error, 'transferGuestRecords'),
  );
  return replica.readAll();
}

export function createRecordStore<Name extends CollectionName>(
  name: Name,
): RecordStore<RecordTypes[Name]> {
  type Content = RecordTypes[Name];

  const getReplica = (): Replica<Content> => getRecordScope().replicas[name];
  const { setState, ...store } = createStore<RecordState<Content>>(() => ({
    ...createRecordSnapshot<Content>(new Map()),
    status: 'idle',
    activeLoad: null,
  }));

  function startLoad(): Promise<void> {
    const replica = getReplica();
    const recordsById = new Map<string, Synced<Content>>();
    const unsubscribe = replica.subscribe(({ records }) => {
      records.forEach((record) => recordsById.set(record.id, record));
      if (store.getState().status === 'ready') {
        setState(createRecordSnapshot(recordsById));
      }
    });
    const isActive = (): boolean => store.getState().activeLoad?.unsubscribe === unsubscribe;

    const promise = readAfterAdoption(replica).then(
      (records) => {
        // A record that the subscription has delivered is at least as new as this read.
        records.forEach((record) =>
          recordsById.set(record.id, recordsById.get(record.id) ?? record),
        );
        if (isActive()) {
          setState({ ...createRecordSnapshot(recordsById), status: 'ready' });
        }
      },
      (error: unknown) => {
        unsubscribe();
        if (isActive()) {
          setState({ status: 'failed', activeLoad: null });
        }
        throw error;
      },
    );
    setState({ status: 'loading', activeLoad: { promise, unsubscribe } });
    return promise;
  }

  subscribeToOwnerChange(() => {
    store.getState().activeLoad?.unsubscribe();
    setState(store.getInitialState());
  });

  return {
    ...store,
    load: () => store.getState().activeLoad?.promise ?? startLoad(),
    async read(id) {
      const record = await getReplica().read(id);
      return record?.deleted ? undefined : record;
    },
    save: (input, options) => saveRecord(getReplica(), input, options),
    remove: (id, options) => removeRecord(getReplica(), id, options),
    restoreConflict: (id, revision) => restoreConflict(getReplica(), id, revision),
    discardConflict: (id, revision) => discardConflict(getReplica(), id, revision),
  };
}
