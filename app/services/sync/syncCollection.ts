import { ERROR_STATUS } from '@stillpond/contract/errors';
import type { CollectionName } from '@stillpond/contract/records/synced';
import { type SyncResponse, syncRoutes } from '@stillpond/contract/routes/sync';

import type { ApiClient } from '../../types/api';
import { ApiError } from '../../utils/apiError';
import type { RecordScope } from '../records/recordScope';
import { createBatchReader } from './uploadBatches';

/** Fixed for a whole sync, so that a sign-in during it cannot mix two people's records. */
export interface SyncAccount {
  api: ApiClient;
  scope: RecordScope;
  memberId: string;
  token: string;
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

/** Uploads and downloads until neither side has anything new. Safe to interrupt and to repeat. */
export async function syncCollection<Name extends CollectionName>(
  account: SyncAccount,
  collection: Name,
): Promise<void> {
  const replica = account.scope.replicas[collection];
  const readBatch = createBatchReader(replica);
  let cursor = await replica.readCursor();
  let batch = await readBatch();
  let page: SyncResponse;

  do {
    page = await sendBatch(account, collection, batch, cursor);
    if (page.reset || cursor === undefined) {
      await replica.markAllPending();
    }
    if (page.items.length > 0 || page.cursor !== cursor) {
      const records = page.items.flatMap((item) => replica.schema.safeParse(item).data ?? []);
      await replica.applyPage(records, page.cursor);
    }
    cursor = page.cursor;
    // A later page may show that the server has a pending record already, so downloads go first.
    batch = page.hasMore ? [] : await readBatch();
  } while (page.hasMore || batch.length > 0);
}
