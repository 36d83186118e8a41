import type { KeyValueStore, StorageMigration } from '../../types/storage';

const FORMAT_VERSION_KEY = 'formatVersion';
const FIRST_FORMAT_VERSION = 1;

/** Index 0 converts format version 1 to 2. Append only, with each migration in a file of its own. */
const STORAGE_MIGRATIONS: readonly StorageMigration[] = [];

/** Writes nothing when storage is up to date, so that a full phone still starts. */
export async function migrateStorage(
  store: KeyValueStore,
  migrations = STORAGE_MIGRATIONS,
): Promise<void> {
  let version = Number((await store.getItem(FORMAT_VERSION_KEY)) ?? FIRST_FORMAT_VERSION);
  for (const migrate of migrations.slice(version - FIRST_FORMAT_VERSION)) {
    await migrate(store);
    version += 1;
    await store.multiSet([[FORMAT_VERSION_KEY, String(version)]]);
  }
}
