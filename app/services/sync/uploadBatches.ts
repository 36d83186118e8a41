import { LIMITS } from '@stillpond/contract/limits';
import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { Synced, VersionVector } from '@stillpond/contract/records/synced';

import { includesVector } from '../records/versionVector';

/** Small enough to go up and come back within the request timeout on a weak signal. */
const MAX_BATCH_BYTES = 128 * 1024;

export type BatchReader = () => Promise<Synced<PersonalRecord>[]>;

interface PendingRecords {
  listPendingIds: () => Promise<string[]>;
  readPending: (id: string) => Promise<Synced<PersonalRecord> | undefined>;
}

function countBytes(record: unknown): number {
  return new TextEncoder().encode(JSON.stringify(record)).length;
}

/**
 * Returns a function that reads the next batch of pending records. It returns a record again only
 * after that record has changed, so one that the server refuses cannot hold up the rest.
 */
export function createBatchReader(replica: PendingRecords): BatchReader {
  const sentVectors = new Map<string, VersionVector>();

  function isSent({ id, versionVector }: Synced<PersonalRecord>): boolean {
    const sentVector = sentVectors.get(id);
    return sentVector !== undefined && includesVector(sentVector, versionVector);
  }

  return async () => {
    const batch: Synced<PersonalRecord>[] = [];
    let byteCount = 0;
    for (const id of await replica.listPendingIds()) {
      // A record that cannot be read now stays pending, and the backup status counts it.
      const record = await replica.readPending(id).catch(() => undefined);
      if (!record || isSent(record)) {
        continue;
      }
      byteCount += countBytes(record);
      const isFull = byteCount > MAX_BATCH_BYTES || batch.length === LIMITS.syncBatchItems;
      if (isFull && batch.length > 0) {
        break;
      }
      batch.push(record);
      sentVectors.set(id, record.versionVector);
    }
    return batch;
  };
}
