import { sql, type Kysely } from 'kysely';

export async function createContactTables(db: Kysely<unknown>): Promise<void> {
  await sql``.execute(db);
}
