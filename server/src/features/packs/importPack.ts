import { sql } from 'kysely';

import type { Database } from '../../platform/database/database';
import type { Server } from '../../platform/server';
import { PACK_TABLES } from './format';
import { importLibrary } from './importLibrary';
import { importPackMedia, type ImportProgress } from './packMedia';
import { readPack } from './readPack';
import { RecordImporter } from './recordImporter';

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
  const mediaFiles = await importPackMedia(context, pack, onProgress);
  const { name, notice } = pack.manifest;

  return context.db.transaction().execute(async (db) => {
    // Imports that overlap take turns, so the second finds the records of the first.
    await sql`lock table pack_entries in exclusive mode`.execute(db);
    await forgetDeletionsIfEmpty(db);
    const importer = new RecordImporter(db, name, context.clock.now());
    await importLibrary(importer, pack, mediaFiles);
    return { name, notice, ...importer.counts };
  });
}

/** A provider who has deleted every course is starting again, and expects the whole pack. */
async function forgetDeletionsIfEmpty(db: Database): Promise<void> {
  const liveIds = PACK_TABLES.map((table) => sql`select id from ${sql.table(table)}`);
  await sql`
    delete from pack_entries
    where not exists (select from courses) and record_id not in (${sql.join(liveIds, sql` union `)})
  `.execute(db);
}
