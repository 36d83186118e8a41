import { ERROR_STATUS } from '@stillpond/contract/errors';
import type { CollectionName } from '@stillpond/contract/records/synced';
import { type SyncResponse, syncRoutes } from '@stillpond/contract/routes/sync';

import type { ApiClient } from '../../types/api';
import { ApiError } from '../../utils/apiError';
import type { RecordScope } from '../records/recordScope';
import { type BatchReader, createBatchReader } from './uploadBatches';

/** Fixed for a whole sync, so that a sign-in during it cannot mix two people's records. */
interface SyncAccount {
  api: ApiClient;
  scope: RecordScope;
  memberId: string;
  token: string;
  /** Checked before every request, so that a long sync stops as soon as it is turned off. */
  isEnabled: (collection: CollectionName) => boolean;
  isDownloadOnly?: boolean;
}

async function sendBatch(
  account: SyncAccount,
  collection: CollectionName,
  items: unknown[],
  cursor: string | undefined,
): Promise<SyncResponse> {
  const { api, memberId, token } = account;
  const input = { params: { collection }, body: { items, cursor, memberId } };
  try {
    return await api.request(syncRoutes.syncCollection, input, { token });
  } catch (error) {
    const isTooLarge = error instanceof ApiError && error.status === ERROR_STATUS.payload_too_large;
    if (isTooLarge && items.length > 0) {
      // An oversized record is alone in its batch. It stays pending, and the rest go on.
      return sendBatch(account, collection, [], cursor);
    }
    throw error;
  }
}

async function syncCollection(account: SyncAccount, collection: CollectionName): Promise<void> {
  const replica = account.scope.replicas[collection];
  const readBatch: BatchReader = account.isDownloadOnly
    ? () => Promise.resolve([])
    : createBatchReader(replica);
  let cursor = await replica.readCursor();
  let batch = await readBatch();
  let hasMore = true;

  while ((hasMore || batch.length > 0) && account.isEnabled(collection)) {
    const page = await sendBatch(account, collection, batch, cursor);
    if (page.reset || cursor === undefined) {
      await replica.markAllPending();
    }
    if (page.items.length > 0 || page.cursor !== cursor) {
      await replica.applyPage(page.items, page.cursor);
    }
    ({ cursor, hasMore } = page);
    // A later page may show that the server has a pending record already, so downloads go first.
    batch = hasMore ? [] : await readBatch();
  }
}

/**
 * Uploads and downloads until neither side has anything new. Safe to interrupt and to repeat.
 * When one collection fails, the others still finish before it rejects.
 */
export async function syncCollections(
  account: SyncAccount,
  collections: CollectionName[],
): Promise<void> {
  const syncs = collections.map((collection) => syncCollection(account, collection));
  await Promise.allSettled(syncs);
  await Promise.all(syncs);
}
