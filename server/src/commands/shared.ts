import { migrateDatabase } from '../migrations/migrate';
import { parseSettings, readEnvironment } from '../platform/config';
import { createDatabase, type Database } from '../platform/database/database';

/** Migrates the database at DATABASE_URL first, so that a command can run before any start. */
export async function withDatabase<Result>(
  use: (db: Database) => Promise<Result>,
): Promise<Result> {
  const settings = parseSettings(readEnvironment(), ['DATABASE_URL']);
  await migrateDatabase(settings.DATABASE_URL);
  const db = createDatabase(settings.DATABASE_URL);
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}

export function printLine(text: string): void {
  process.stdout.write(`${text}\n`);
}
