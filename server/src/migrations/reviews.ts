import { sql, type Kysely } from 'kysely';

export async function createReviewTables(db: Kysely<unknown>): Promise<void> {
  await sql``.execute(db);
}
