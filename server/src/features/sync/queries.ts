import { LIMITS } from '@stillpond/contract/limits';
import { CompiledQuery } from 'kysely';

import { addMilliseconds, DAY_MS } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import type { EncryptedRecord, EncryptedUpload, MemberCollection } from './recordCipher';

/** Small enough to arrive within the app's request timeout on a weak signal. */
const MAX_PAGE_BYTES = 256 * 1024;

/** A phone whose cursor has been deleted loses nothing: it syncs the collection from the start. */
const CURSOR_LIFETIME_MS = 365 * DAY_MS;

interface ChangePage {
  records: EncryptedRecord[];
  cursor: string;
  hasMore: boolean;
  isCursorKnown: boolean;
}

/**
 * Stores each upload that supersedes the stored record, then reads a page of changes: from the
 * start if `cursor` is null or unknown. It commits, so `db` must not be a transaction.
 */
export async function exchangeRecords(
  db: Database,
  { memberId, collection }: MemberCollection,
  uploads: EncryptedUpload[],
  cursor: string | null,
): Promise<ChangePage> {
  const query = CompiledQuery.raw('call exchange_records($1, $2, $3, $4, $5, $6)', [
    memberId,
    collection,
    JSON.stringify(uploads),
    cursor,
    LIMITS.syncBatchItems,
    MAX_PAGE_BYTES,
  ]);
  const [row] = (await db.executeQuery<{ page: ChangePage }>(query)).rows;
  if (!row) {
    throw new Error('exchange_records returned no row');
  }
  return row.page;
}

/**
 * Deletes the records that the holder of `cursor` has downloaded. It deletes every cursor too, so
 * that no phone goes on believing that they are backed up. `db` is a transaction.
 */
export async function clearCollection(
  db: Database,
  owner: MemberCollection,
  cursor: string,
): Promise<void> {
  const cursors = await db
    .deleteFrom('syncCursors')
    .where((eb) => eb.and(owner))
    .returning(['id', 'changeNumber'])
    .execute();
  const changeNumber = cursors.find(({ id }) => id === cursor)?.changeNumber;
  if (changeNumber === undefined) {
    throw new ApiError('edit_conflict', 'Your backup has just changed. Please try again.');
  }
  await db
    .deleteFrom('personalRecords')
    .where((eb) => eb.and(owner))
    .where('changeNumber', '<=', changeNumber)
    .execute();
}

export async function deleteExpiredCursors(db: Database, now: Date): Promise<void> {
  const oldestKept = addMilliseconds(now, -CURSOR_LIFETIME_MS);
  await db.deleteFrom('syncCursors').where('createdAt', '<', oldestKept).execute();
}
