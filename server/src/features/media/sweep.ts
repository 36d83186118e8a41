import { addMilliseconds, DAY_MS, HOUR_MS } from '../../platform/clock';
import type { Server } from '../../platform/server';

/** An upload is unused until its form is saved, which can take a teacher a while. */
const UNUSED_FILE_RETENTION_MS = DAY_MS;
const TEMPORARY_FILE_RETENTION_MS = HOUR_MS;

/**
 * Deletes stored files that no record uses. A file that has no row is left alone, so starting on
 * an empty or half-restored database cannot empty the media directory.
 */
export async function deleteUnusedMedia({
  db,
  media,
  clock,
}: Pick<Server, 'db' | 'media' | 'clock'>): Promise<void> {
  const usedKeys = db
    .selectFrom('wisdomItems')
    .select('imageKey as key')
    .where('imageKey', 'is not', null)
    .union(db.selectFrom('notices').select('handoutKey as key').where('handoutKey', 'is not', null))
    .union(db.selectFrom('tracks').select('audioKey as key'));

  // The rows stay locked until the files are gone, so an upload of the same bytes waits its turn.
  await db.transaction().execute(async (transaction) => {
    const unusedFiles = await transaction
      .deleteFrom('mediaFiles')
      .where('storedAt', '<', addMilliseconds(clock.now(), -UNUSED_FILE_RETENTION_MS))
      .where('key', 'not in', usedKeys)
      .returning('key')
      .execute();
    for (const { key } of unusedFiles) {
      await media.remove(key);
    }
  });
  await media.removeTemporaryFiles(addMilliseconds(clock.now(), -TEMPORARY_FILE_RETENTION_MS));
}
