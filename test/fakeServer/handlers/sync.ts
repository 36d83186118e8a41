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
  const changes: Change[] = [];

  function listRecords(memberId: string, collection: CollectionName, startIndex = 0) {
    const entries = changes
      .slice(startIndex)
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

  return { listRecords };
}
