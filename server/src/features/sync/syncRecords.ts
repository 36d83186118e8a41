import { idSchema } from '@stillpond/contract/fields';
import type { SyncRequest, SyncResponse } from '@stillpond/contract/routes/sync';
import type { FastifyBaseLogger } from 'fastify';

import { ApiError } from '../../platform/errors';
import type { Server } from '../../platform/server';
import { exchangeRecords } from './queries';
import {
  decryptRecord,
  type EncryptedRecord,
  encryptRecord,
  type MemberCollection,
} from './recordCipher';
import { parseUploads } from './uploads';

interface SyncContext extends Pick<Server, 'db' | 'clock'> {
  dataKey: Buffer;
  log: FastifyBaseLogger;
}

/** Leaves a damaged row out, so that it does not block the member's other records. */
function decryptRecords(
  { dataKey, log }: SyncContext,
  owner: MemberCollection,
  records: EncryptedRecord[],
): unknown[] {
  return records.flatMap((record) => {
    try {
      return [decryptRecord(dataKey, owner, record)];
    } catch (error) {
      log.error({ err: error }, 'A personal record could not be decrypted');
      return [];
    }
  });
}

export async function syncRecords(
  context: SyncContext,
  owner: MemberCollection,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { db, clock, dataKey } = context;
  if (request.memberId && request.memberId !== owner.memberId) {
    throw new ApiError('unauthenticated', 'Please sign in.');
  }

  const { uploads, rejected } = parseUploads(owner.collection, request.items, clock.now());
  const encryptedUploads = uploads.map((upload) => encryptRecord(dataKey, owner, upload));
  const cursor = idSchema.safeParse(request.cursor).data ?? null;
  const page = await exchangeRecords(db, owner, encryptedUploads, cursor);
  return {
    items: decryptRecords(context, owner, page.records),
    cursor: page.cursor,
    hasMore: page.hasMore,
    reset: Boolean(request.cursor) && !page.isCursorKnown,
    rejected,
  };
}
