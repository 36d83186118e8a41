import { sql, type Kysely } from 'kysely';

export async function createEditingTables(db: Kysely<unknown>): Promise<void> {
  await sql``.execute(db);
}
