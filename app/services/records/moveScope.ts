import { COLLECTION_NAMES, type CollectionName } from '@stillpond/contract/records/synced';
import { z } from 'zod';

import { mergeRecords } from './mergeRecords';
import type { RecordScope } from './recordScope';
import { hasContent } from './versions';

/** Limits the extra space that a move needs on a nearly full phone. */
const MOVE_BATCH_SIZE = 100;

function getId({ id }: { id: string }): string {
  return id;
}

async function moveCollection<Name extends CollectionName>(
  source: RecordScope['replicas'][Name],
  target: RecordScope['replicas'][Name],
): Promise<void> {
  const records = await source.readAll();
  for (let start = 0; start < records.length; start += MOVE_BATCH_SIZE) {
    const batch = records.slice(start, start + MOVE_BATCH_SIZE);
    // A guest's tombstone would delete the member's review or tick that has the same natural key.
    const movedRecords = batch.filter(hasContent);
    await target.update(movedRecords.map(getId), (storedRecords) =>
      movedRecords.map((record) => mergeRecords(record, storedRecords.get(record.id) ?? record)),
    );
    await source.evict(batch.map(getId));
  }
}

async function moveDrafts(source: RecordScope, target: RecordScope): Promise<void> {
  const sourceDrafts = source.openDrafts(z.unknown());
  const drafts = await sourceDrafts.readAll();
  await target.openDrafts(z.unknown()).writeMany(drafts);
  await sourceDrafts.remove([...drafts.keys()]);
}

/** Removes only what it has copied, so an interrupted move loses nothing and can be repeated. */
export async function moveScope(source: RecordScope, target: RecordScope): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    await moveCollection(source.replicas[name], target.replicas[name]);
  }
  await moveDrafts(source, target);
}
