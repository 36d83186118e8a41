import {
  type CollectionName,
  type RecordTypes,
  SYNCED_SCHEMAS,
} from '@stillpond/contract/records/synced';
import type { z } from 'zod';

import type { StoredCollection } from '../../types/storage';
import { createCollection } from '../storage/collection';
import { Replica, type ReplicaDependencies } from './replica';

/** Everything personal that the phone holds for one member, or for its guest. */
export interface RecordScope {
  /** Null for the guest. */
  ownerEmail: string | null;
  replicas: { [Name in CollectionName]: Replica<RecordTypes[Name]> };
  /** Opens a collection that belongs to the same person and is never uploaded. */
  openLocalCollection: <Value>(
    name: 'drafts' | 'preferences',
    schema: z.ZodType<Value>,
  ) => StoredCollection<Value>;
}

/**
 * A scope is keyed by e-mail address, not by member id. A person whose account is missing from a
 * restored server registers again under a new id, and must still find their records.
 */
export function createRecordScope(
  ownerEmail: string | null,
  dependencies: ReplicaDependencies,
): RecordScope {
  const prefix = ownerEmail === null ? 'guest' : `member/${encodeURIComponent(ownerEmail)}`;

  function createReplica<Name extends CollectionName>(name: Name): Replica<RecordTypes[Name]> {
    return new Replica(`${prefix}/${name}`, SYNCED_SCHEMAS[name], dependencies);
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
    openLocalCollection: (name, schema) =>
      createCollection(dependencies.keyValueStore, `${prefix}/${name}`, schema),
  };
}
