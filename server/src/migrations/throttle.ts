import { sql, type Kysely } from 'kysely';

export async function createThrottleTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table throttle_windows (
      key_hash text primary key,
      attempt_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(db);
}
