import { LIMITS } from '@stillpond/contract/limits';
import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { Synced, VersionVector } from '@stillpond/contract/records/synced';

import type { Replica } from '../records/replica';
import { includesVector } from '../records/versionVector';

/** Small enough to go up and come back within the request timeout on a weak signal. */
const MAX_BATCH_BYTES = 128 * 1024;

function countBytes(record: unknown): number {
  return new TextEncoder().encode(JSON.stringify(record)).length;
}

/**
 * Returns a function that reads the next batch of pending records. It returns a record again only
 * after that record has changed, so one that the server refuses cannot hold up the rest.
 */
export function createBatchReader<Content extends PersonalRecord>(
  replica: Replica<Content>,
): () => Promise<Synced<Content>[]> {
  const sentVectors = new Map<string, VersionVector>();

  function isSent({ id, versionVector }: Synced<Content>): boolean {
    const sentVector = sentVectors.get(id);
    return sentVector !== undefined && includesVector(sentVector, versionVector);
  }

  return async () => {
    const batch: Synced<Content>[] = [];
    let byteCount = 0;
    for (const id of await replica.listPendingIds()) {
      const record = await replica.readPending(id);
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
