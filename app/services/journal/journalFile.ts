import type { Instant } from '@stillpond/contract/fields';
import { z } from 'zod';

import type { PickedFile } from '../../types/device';
import { type RecordArchive, recordArchiveSchema } from '../records/recordArchive';

const FORMAT_NAME = 'stillpond-journal';
const FORMAT_VERSION = 1;
/** About twice the size of 5,000 notes of full length. */
const MAX_FILE_BYTES = 100 * 1024 * 1024;
/** What a decoder substitutes for bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

export interface FileRefusal {
  problem:
    | 'wrongFormat'
    | 'markdown'
    | 'damaged'
    | 'encoding'
    | 'newerVersion'
    | 'tooLarge'
    | 'unreadable';
  /** The dotted path of the first invalid field. It never holds the field's value. */
  fieldPath?: string;
}

type ReadResult = { archive: RecordArchive } | FileRefusal;

export function serializeJournal(archive: RecordArchive, exportedAt: Instant): string {
  const content = { format: FORMAT_NAME, version: FORMAT_VERSION, exportedAt, ...archive };
  // Escaped, so that an unescaped one in a file always means damage.
  return JSON.stringify(content, null, 2).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

function hasUniqueIds(archive: RecordArchive): boolean {
  return Object.values(archive).every(
    (records) => new Set(records.map(({ id }) => id)).size === records.length,
  );
}

function parseJournal(text: string): ReadResult {
  const content = parseJson(text);
  const header = headerSchema.safeParse(content).data;
  if (!header) {
    if (text.includes(`"${FORMAT_NAME}"`)) {
      return { problem: 'damaged' };
    }
    return { problem: text.trimStart().startsWith('# ') ? 'markdown' : 'wrongFormat' };
  }
  if (header.version > FORMAT_VERSION) {
    return { problem: 'newerVersion' };
  }
  if (text.includes(REPLACEMENT_CHARACTER)) {
    return { problem: 'encoding' };
  }
  const { data: archive, error } = recordArchiveSchema.safeParse(content);
  if (error) {
    return { problem: 'damaged', fieldPath: error.issues[0]?.path.join('.') };
  }
  return hasUniqueIds(archive) ? { archive } : { problem: 'damaged' };
}

/** Validates all of `file`, so that nothing is imported from a file with one bad record. */
export async function readJournalFile(file: PickedFile): Promise<ReadResult> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    return { problem: 'tooLarge' };
  }
  return file.readText().then(parseJournal, () => ({ problem: 'unreadable' }));
}
