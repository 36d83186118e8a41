import type { PersonalRecord } from '@stillpond/contract/records/personal';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordTypes,
  type Synced,
  SYNCED_SCHEMAS,
} from '@stillpond/contract/records/synced';
import { z } from 'zod';

import { applyEdit, type EditContext } from './editRecord';
import { mergeRecords } from './mergeRecords';
import type { RecordScope } from './recordScope';
import type { Replica } from './replica';
import { hasContent } from './versions';
import { includesVector } from './versionVector';

export type RecordArchive = { [Name in CollectionName]: Synced<RecordTypes[Name]>[] };

export const recordArchiveSchema = z.object({
  profile: z.array(SYNCED_SCHEMAS.profile),
  sessions: z.array(SYNCED_SCHEMAS.sessions),
  ticks: z.array(SYNCED_SCHEMAS.ticks),
  favourites: z.array(SYNCED_SCHEMAS.favourites),
  surveys: z.array(SYNCED_SCHEMAS.surveys),
  notes: z.array(SYNCED_SCHEMAS.notes),
});

async function exportCollection<Content extends PersonalRecord>(
  replica: Replica<Content>,
): Promise<Synced<Content>[]> {
  return (await replica.readAllStrictly()).filter(hasContent);
}

export async function exportArchive({ replicas }: RecordScope): Promise<RecordArchive> {
  return {
    profile: await exportCollection(replicas.profile),
    sessions: await exportCollection(replicas.sessions),
    ticks: await exportCollection(replicas.ticks),
    favourites: await exportCollection(replicas.favourites),
    surveys: await exportCollection(replicas.surveys),
    notes: await exportCollection(replicas.notes),
  };
}

/** Merges as sync does, except that an archived record that has since been deleted comes back. */
function mergeArchivedRecord<Content extends PersonalRecord>(
  stored: Synced<Content> | undefined,
  archived: Synced<Content>,
  context: EditContext,
): Synced<Content>[] {
  if (!stored) {
    return [archived];
  }
  const merged = mergeRecords(stored, archived);
  if (merged.deleted && !archived.deleted) {
    return [applyEdit<Content>(merged, archived, archived.revision, context)];
  }
  return includesVector(stored.versionVector, archived.versionVector) ? [] : [merged];
}

async function importCollection<Name extends CollectionName>(
  { replicas }: RecordScope,
  name: Name,
  archivedRecords: RecordArchive[Name],
): Promise<number> {
  const records = await replicas[name].update(
    archivedRecords.map((record) => record.id),
    (storedRecords, context) =>
      archivedRecords.flatMap((archived) =>
        mergeArchivedRecord(storedRecords.get(archived.id), archived, context),
      ),
  );
  return records.length;
}

/** Resolves to the number of added or changed records in each collection. Safe to repeat. */
export async function importArchive(
  scope: RecordScope,
  archive: RecordArchive,
): Promise<Map<CollectionName, number>> {
  const changeCounts = new Map<CollectionName, number>();
  for (const name of COLLECTION_NAMES) {
    changeCounts.set(name, await importCollection(scope, name, archive[name]));
  }
  return changeCounts;
}
