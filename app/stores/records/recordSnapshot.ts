import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { Synced } from '@stillpond/contract/records/synced';

import { listDistinctConflicts } from '../../services/records/versions';
import type { Conflict, RecordSnapshot } from '../../types/records';

/** Copies nothing, so the cost of a save does not grow with the size of `recordsById`. */
export function createRecordSnapshot<Content extends PersonalRecord>(
  recordsById: ReadonlyMap<string, Synced<Content>>,
): RecordSnapshot<Content> {
  let records: Synced<Content>[] | undefined;
  let conflicts: Conflict<Content>[] | undefined;

  return {
    getRecord(id) {
      const record = recordsById.get(id);
      return record?.deleted ? undefined : record;
    },
    listRecords() {
      records ??= [...recordsById.values()].filter((record) => !record.deleted);
      return records;
    },
    listConflicts() {
      conflicts ??= [...recordsById.values()].flatMap((record) =>
        listDistinctConflicts(record).map((version) => ({ record, version })),
      );
      return conflicts;
    },
  };
}
