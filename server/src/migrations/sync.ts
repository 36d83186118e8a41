import { sql, type Kysely } from 'kysely';

export async function createSyncTables(db: Kysely<unknown>): Promise<void> {
  await sql``.execute(db);
}
