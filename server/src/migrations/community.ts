import { sql, type Kysely } from 'kysely';

export async function createCommunityTables(db: Kysely<unknown>): Promise<void> {
  await sql``.execute(db);
}
