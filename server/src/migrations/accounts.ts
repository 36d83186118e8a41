import { sql, type Kysely } from 'kysely';

export async function createAccountTables(db: Kysely<unknown>): Promise<void> {
  await sql``.execute(db);
}
