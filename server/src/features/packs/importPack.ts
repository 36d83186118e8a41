import { createReadStream } from 'node:fs';

import { sql } from 'kysely';

import { storeMedia, type MediaFile } from '../../platform/media/mediaFiles';
import type { Server } from '../../platform/server';
import { importLibrary } from './importLibrary';
import { inspectPackMedia } from './packMedia';
import { readPack } from './readPack';
import { RecordImporter } from './recordImporter';

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

interface ImportSummary {
  name: string;
  notice: string | null;
  createdCount: number;
  updatedCount: number;
  /** Records that were already up to date, or that a teacher had edited or deleted. */
  keptCount: number;
}

/**
 * Checks the whole pack, copies its media, and then writes every record in one transaction.
 *
 * @throws ApiError `invalid_pack` before anything is written.
 */
export async function importPack(
  context: Pick<Server, 'db' | 'media' | 'clock'>,
  directory: string,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportSummary> {
  const pack = await readPack(directory);
  const packMedia = await inspectPackMedia(directory, pack);
  const { name, notice } = pack.manifest;

  const mediaFiles = new Map<string, MediaFile>();
  for (const [index, { file, filePath, format }] of packMedia.entries()) {
    mediaFiles.set(file, await storeMedia(context, createReadStream(filePath), format));
    onProgress?.({ completedCount: index + 1, totalCount: packMedia.length });
  }

  return context.db.transaction().execute(async (db) => {
    // Imports that overlap take turns, so the second finds the records of the first.
    await sql`lock table pack_entries in exclusive mode`.execute(db);
    const importer = new RecordImporter(db, name, context.clock.now());
    await importLibrary(importer, pack, mediaFiles);
    return { name, notice, ...importer.counts };
  });
}
