import { sql, type Kysely } from 'kysely';

export async function createContactTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type contact_category as enum ('practice', 'experience', 'information');
    create type contact_status as enum ('open', 'answered', 'closed');

    create table contact_messages (
      id uuid primary key default gen_random_uuid(),
      -- The sort key and the cursor of a sender's list.
      position bigint not null generated always as identity,
      -- Increases when the body or the reply changes.
      version integer not null default 1,
      member_id uuid references members on delete cascade,
      install_id uuid references installs on delete cascade,
      group_id uuid references groups on delete set null,
      category contact_category not null,
      body text not null,
      status contact_status not null default 'open',
      reply text,
      reply_unread boolean not null default false,
      staff_id uuid references staff on delete set null,
      answered_at timestamptz,
      created_at timestamptz not null,
      -- A member's message names no install, so the next guest on that phone cannot read it.
      check (num_nonnulls(member_id, install_id) = 1)
    );
    create index on contact_messages (member_id, position);
    create index on contact_messages (install_id, position);
    create index on contact_messages (status, created_at);
    create index on contact_messages (created_at);
  `.execute(db);
}
