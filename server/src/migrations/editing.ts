import { sql, type Kysely } from 'kysely';

export async function createEditingTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Names and labels are copies, so that an entry outlives its staff account and its record.
    create table audit_entries (
      id integer primary key generated always as identity,
      created_at timestamptz not null,
      staff_id uuid references staff on delete set null,
      staff_name text not null,
      action text not null,
      noun text not null,
      label text not null,
      changed_fields text[] not null default '{}'
    );
    create index on audit_entries (created_at, id);
    create index on audit_entries (staff_id);
  `.execute(db);
}
