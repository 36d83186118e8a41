import { sql, type Kysely } from 'kysely';

/** The columns of a record that staff edit. Every update must increment `version`. */
export const EDITABLE_COLUMNS = sql`
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now()
`;

/**
 * Makes any write to `tables` invalidate the cached content lists of every process. The trigger
 * is deferred to commit, so that writers neither queue nor deadlock on the single version row.
 */
export async function trackContentChanges(db: Kysely<unknown>, tables: string[]): Promise<void> {
  for (const table of tables) {
    await sql`
      create constraint trigger update_content_version
      after insert or update or delete on ${sql.table(table)}
      deferrable initially deferred
      for each row execute function update_content_version()
    `.execute(db);
  }
}
