import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordTypes,
  SYNCED_SCHEMAS,
} from '@stillpond/contract/records/synced';
import { z } from 'zod';

import type { StoredCollection } from '../../types/storage';
import { createTaskQueue } from '../../utils/taskQueue';
import { createCollection } from '../storage/collection';
import { createOutbox, EMPTY_OUTBOX } from './outbox';
import { Replica, type ReplicaDependencies } from './replica';

/** Everything personal that the phone holds for one member, or for its guest. */
export interface RecordScope {
  /** Null for the guest. */
  ownerEmail: string | null;
  replicas: { [Name in CollectionName]: Replica<RecordTypes[Name]> };
  openDrafts: <Draft>(schema: z.ZodType<Draft>) => StoredCollection<Draft>;
  /** The owner's choices for this phone. They are never uploaded. */
  settings: StoredCollection<boolean>;
  /** Serialises syncs, moves and evictions. A save never waits for it. */
  runExclusive: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Counts drafts, and records that cannot be read. */
  hasRecords: () => Promise<boolean>;
  /** Removes the whole scope from the phone, with whatever is not backed up. */
  erase: () => Promise<void>;
}

/**
 * A scope is keyed by e-mail address, not by member id. A person whose account is missing from a
 * restored server registers again under a new id, and must still find their records.
 */
export function createRecordScope(
  ownerEmail: string | null,
  dependencies: ReplicaDependencies,
): RecordScope {
  const { keyValueStore } = dependencies;
  const prefix = ownerEmail === null ? 'guest/' : `member/${encodeURIComponent(ownerEmail)}/`;

  function createReplica<Name extends CollectionName>(name: Name): Replica<RecordTypes[Name]> {
    const markers = createCollection(keyValueStore, `${prefix}${name}/outbox`, z.literal(true));
    const outbox = ownerEmail === null ? EMPTY_OUTBOX : createOutbox(markers);
    return new Replica(prefix + name, SYNCED_SCHEMAS[name], outbox, dependencies);
  }

  async function listKeys(): Promise<string[]> {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  return {
    ownerEmail,
    replicas: {
      profile: createReplica('profile'),
      sessions: createReplica('sessions'),
      ticks: createReplica('ticks'),
      favourites: createReplica('favourites'),
      surveys: createReplica('surveys'),
      notes: createReplica('notes'),
    },
    openDrafts: (schema) => createCollection(keyValueStore, `${prefix}drafts`, schema),
    settings: createCollection(keyValueStore, `${prefix}settings`, z.boolean()),
    runExclusive: createTaskQueue(),
    async hasRecords() {
      const keys = await listKeys();
      return [...COLLECTION_NAMES, 'drafts'].some((name) =>
        keys.some((key) => key.startsWith(`${prefix}${name}#`)),
      );
    },
    async erase() {
      const keys = await listKeys();
      if (keys.length > 0) {
        await keyValueStore.multiRemove(keys);
      }
    },
  };
}
