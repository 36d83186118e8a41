import type { PersonalRecord } from '@stillpond/contract/records/personal';
import {
  type CollectionName,
  RECORD_SCHEMAS,
  type Synced,
  SYNCED_SCHEMAS,
} from '@stillpond/contract/records/synced';
import type { SyncResponse } from '@stillpond/contract/routes/sync';
import { createTombstone } from '@stillpond/contract/rules/tombstones';
import type { z } from 'zod';

/** The writer of every record that arrives without a version vector. `write_records` names it too. */
const UNVERSIONED_WRITER_ID = 'unversioned';
const DAY_LENGTH = 'YYYY-MM-DD'.length;

type Upload = Synced<PersonalRecord>;
type Fields = Record<string, unknown>;

/** A session's end, so that the longer of two reports of one session is the later. */
function getSessionEnd({ startedAt, listenedSec }: Fields): string | null {
  if (typeof startedAt !== 'string' || typeof listenedSec !== 'number') {
    return null;
  }
  return new Date(Date.parse(startedAt) + listenedSec * 1000).toJSON();
}

/** Fills in the fields that the app always sends, but that other clients may omit or set to null. */
function addDefaults(item: unknown): Fields {
  const entries = typeof item === 'object' && item !== null ? Object.entries(item) : [];
  const fields: Fields = Object.fromEntries(entries.filter(([, value]) => value !== null));
  const createdAt = fields.createdAt ?? fields.startedAt ?? fields.submittedAt ?? fields.updatedAt;
  return {
    createdAt,
    updatedAt: getSessionEnd(fields) ?? createdAt,
    date: typeof createdAt === 'string' ? createdAt.slice(0, DAY_LENGTH) : undefined,
    ...(fields.deleted === true && { text: '' }),
    ...fields,
  };
}

/** A stamp in the future counts as now, and a deleted record keeps no text. */
function normalizeRecord<Content extends PersonalRecord>(record: Content, now: Date): Content {
  const updatedAt = new Date(Math.min(Date.parse(record.updatedAt), now.getTime())).toISOString();
  return { ...(record.deleted ? createTombstone(record) : record), updatedAt };
}

function addVersion(record: PersonalRecord): Upload {
  const counter = Math.max(1, Date.parse(record.updatedAt));
  return {
    revision: `${UNVERSIONED_WRITER_ID}:${counter}`,
    versionVector: { [UNVERSIONED_WRITER_ID]: counter },
    conflicts: [],
    ...record,
  };
}

function describeError({ issues: [issue] }: z.ZodError): string {
  return issue ? `${issue.path.join('.')}: ${issue.message}` : '';
}

/** Of several valid items with one id, the one with the latest `updatedAt` is kept. */
export function parseUploads(
  collection: CollectionName,
  items: unknown[],
  now: Date,
): { uploads: Upload[]; rejected: SyncResponse['rejected'] } {
  const uploadsById = new Map<string, Upload>();
  const rejected: SyncResponse['rejected'] = [];

  for (const [index, item] of items.entries()) {
    const fields = addDefaults(item);
    const schemas = 'versionVector' in fields ? SYNCED_SCHEMAS : RECORD_SCHEMAS;
    const result = schemas[collection].safeParse(fields);
    if (!result.success) {
      rejected.push({ index, message: describeError(result.error) });
      continue;
    }
    const upload = addVersion(normalizeRecord(result.data, now));
    const duplicate = uploadsById.get(upload.id);
    if (!duplicate || upload.updatedAt >= duplicate.updatedAt) {
      uploadsById.set(upload.id, upload);
    }
  }
  return { uploads: [...uploadsById.values()], rejected };
}
