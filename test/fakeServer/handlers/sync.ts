import { includesVector } from '@stillpond/app/services/records/versionVector';
import type { PersonalRecord } from '@stillpond/contract/records/personal';
import {
  type CollectionName,
  type Synced,
  SYNCED_SCHEMAS,
} from '@stillpond/contract/records/synced';
import { syncRoutes } from '@stillpond/contract/routes/sync';

import type { FakeServer } from '../FakeServer';

interface Change {
  memberId: string;
  collection: CollectionName;
  record: Synced<PersonalRecord>;
}

/** Returns the state that tests may read. A cursor is an index into the list of changes. */
export function registerSyncHandlers(server: FakeServer) {
  // A cleared change becomes null, so that the indexes of the others stay valid.
  let changes: (Change | null)[] = [];

  function listRecords(memberId: string, collection: CollectionName, startIndex = 0) {
    const entries = changes
      .slice(startIndex)
      .filter((change) => change !== null)
      .filter((change) => change.memberId === memberId && change.collection === collection)
      .map(({ record }) => [record.id, record] as const);
    return [...new Map(entries).values()];
  }

  server.handle(syncRoutes.syncCollection, ({ params: { collection }, body, caller }) => {
    const memberId = caller.member!.id;
    const storedRecords = listRecords(memberId, collection);
    for (const item of body.items) {
      const record = SYNCED_SCHEMAS[collection].parse(item);
      const stored = storedRecords.find(({ id }) => id === record.id);
      if (!stored || includesVector(record.versionVector, stored.versionVector)) {
        changes.push({ memberId, collection, record });
      }
    }
    const items = listRecords(memberId, collection, Number(body.cursor ?? 0));
    return { items, cursor: String(changes.length), hasMore: false, reset: false, rejected: [] };
  });

  server.handle(syncRoutes.clearCollection, ({ params: { collection }, caller }) => {
    changes = changes.map((change) =>
      change?.memberId === caller.member!.id && change.collection === collection ? null : change,
    );
    return {};
  });

  return {
    listRecords,
    /** Stores `record` as another phone's upload would. */
    addRecord: (memberId: string, collection: CollectionName, record: Change['record']) =>
      void changes.push({ memberId, collection, record }),
  };
}
