import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { Revision, Synced } from '@stillpond/contract/records/synced';

import type { RecordInput, SaveOptions } from '../../types/records';
import { applyDeletion, applyDiscard, applyEdit, type EditContext } from './editRecord';
import { isAutomaticProfile } from './mergeRecords';
import type { Replica } from './replica';

/** Resolves to the written record, or to undefined when `edit` returns nothing to write. */
async function updateRecord<Content extends PersonalRecord>(
  replica: Replica<Content>,
  id: string,
  edit: (stored: Synced<Content> | undefined, context: EditContext) => Synced<Content> | undefined,
): Promise<Synced<Content> | undefined> {
  const [record] = await replica.update([id], (storedRecords, context) => {
    const edited = edit(storedRecords.get(id), context);
    return edited ? [edited] : [];
  });
  return record;
}

/** Resolves to the new revision, or to null for an automatic profile when one is stored already. */
export async function saveRecord<Content extends PersonalRecord>(
  replica: Replica<Content>,
  input: RecordInput<Content>,
  options: SaveOptions = {},
): Promise<Revision | null> {
  const record = await updateRecord(replica, input.id, (stored, context) => {
    if (stored && isAutomaticProfile(input)) {
      return undefined;
    }
    const { baseRevision = stored?.revision ?? null } = options;
    const content = { ...input, deleted: false, updatedAt: context.now.toISOString() } as Content;
    return applyEdit(stored, content, baseRevision, context);
  });
  return record?.revision ?? null;
}

export async function removeRecord<Content extends PersonalRecord>(
  replica: Replica<Content>,
  id: string,
  { baseRevision }: SaveOptions = {},
): Promise<void> {
  await updateRecord(replica, id, (stored, context) =>
    stored && !stored.deleted
      ? applyDeletion(stored, baseRevision ?? stored.revision, context)
      : undefined,
  );
}

/** Swaps a conflict with the current version, whose text stays restorable in turn. */
export async function restoreConflict<Content extends PersonalRecord>(
  replica: Replica<Content>,
  id: string,
  revision: Revision,
): Promise<void> {
  await updateRecord(replica, id, (stored, context) => {
    const conflict = stored?.conflicts.find((version) => version.revision === revision);
    return conflict && applyEdit<Content>(stored, conflict, revision, context);
  });
}

export async function discardConflict<Content extends PersonalRecord>(
  replica: Replica<Content>,
  id: string,
  revision: Revision,
): Promise<void> {
  await updateRecord(
    replica,
    id,
    (stored, context) => stored && applyDiscard(stored, revision, context),
  );
}
