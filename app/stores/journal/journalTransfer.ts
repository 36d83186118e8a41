import type { CollectionName } from '@stillpond/contract/records/synced';

import { getServices } from '../../services/appServices';
import {
  type FileRefusal,
  readJournalFile,
  serializeJournal,
} from '../../services/journal/journalFile';
import { formatJournalMarkdown } from '../../services/journal/journalMarkdown';
import { exportArchive, importArchive } from '../../services/records/recordArchive';
import { getToday } from '../clockStore';
import { useContentStore } from '../contentStore';
import { getRecordScope } from '../records/recordScopeStore';

export type ImportResult = { changeCounts: Map<CollectionName, number> } | FileRefusal;

function shareJournalFile(extension: string, mimeType: string, text: string): Promise<void> {
  const name = `stillpond-journal-${getToday()}.${extension}`;
  return getServices().fileSharing.shareFile({ name, mimeType, text });
}

export async function exportMarkdown(): Promise<void> {
  const archive = await exportArchive(getRecordScope());
  const markdown = formatJournalMarkdown(archive, useContentStore.getState().courses, getToday());
  await shareJournalFile('md', 'text/markdown', markdown);
}

export async function exportJson(): Promise<void> {
  const archive = await exportArchive(getRecordScope());
  const json = serializeJournal(archive, getServices().clock.now().toISOString());
  await shareJournalFile('json', 'application/json', json);
}

/** Resolves to null when the person picks no file. */
export async function importJournal(): Promise<ImportResult | null> {
  const file = await getServices().fileSharing.pickFile();
  if (!file) {
    return null;
  }
  const result = await readJournalFile(file);
  if ('problem' in result) {
    return result;
  }
  return { changeCounts: await importArchive(getRecordScope(), result.archive) };
}
