import { LIMITS } from '@stillpond/contract/limits';
import { CompiledQuery } from 'kysely';

import { addMilliseconds, DAY_MS } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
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

/** Stores each upload that supersedes the stored record, and ignores the others. */
export async function writeRecords(
  db: Database,
  { memberId, collection }: MemberCollection,
  uploads: EncryptedUpload[],
): Promise<void> {
  if (uploads.length === 0) return;
  const parameters = [memberId, collection, JSON.stringify(uploads)];
  await db.executeQuery(CompiledQuery.raw('select write_records($1, $2, $3)', parameters));
}

/** Reads from the start if `cursor` is null or unknown. */
export async function readChanges(
  db: Database,
  { memberId, collection }: MemberCollection,
  cursor: string | null,
  uploadedIds: string[],
): Promise<ChangePage> {
  const limits = [LIMITS.syncBatchItems, MAX_PAGE_BYTES];
  const parameters = [memberId, collection, cursor, uploadedIds, ...limits];
  const query = CompiledQuery.raw(
    'select read_changes($1, $2, $3, $4, $5, $6) as page',
    parameters,
  );
  const [row] = (await db.executeQuery<{ page: ChangePage }>(query)).rows;
  if (!row) throw new Error('read_changes returned no row');
  return row.page;
}

export async function deleteExpiredCursors(db: Database, now: Date): Promise<void> {
  const oldestKept = addMilliseconds(now, -CURSOR_LIFETIME_MS);
  await db.deleteFrom('syncCursors').where('createdAt', '<', oldestKept).execute();
}
