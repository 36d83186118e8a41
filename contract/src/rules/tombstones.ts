import type { PersonalRecord } from '../records/personal';

/** What remains of a deleted record, so that the deletion can sync: none of what was written. */
export function createTombstone<Content extends PersonalRecord>(record: Content): Content {
  const tombstone = { ...record, deleted: true };
  if ('text' in record) {
    return { ...tombstone, text: '', mood: null, sessionId: null, worksheet: null };
  }
  if ('comment' in record) {
    return { ...tombstone, comment: '', obstacles: [] };
  }
  return tombstone;
}
