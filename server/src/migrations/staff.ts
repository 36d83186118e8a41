import { sql, type Kysely } from 'kysely';

import { EDITABLE_COLUMNS } from './shared';

export async function createStaffTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type staff_role as enum ('owner', 'facilitator');
    create table staff (
      ${EDITABLE_COLUMNS},
      email text not null unique,
      name text not null,
      role staff_role not null,
      -- Null until an invitation is accepted.
      password_hash text
    );

    create table staff_sessions (
      token_hash text primary key,
      staff_id uuid not null references staff on delete cascade,
      expires_at timestamptz not null
    );
    create index on staff_sessions (staff_id);

    -- The mailed links of invitations and password resets.
    create table staff_password_links (
      token_hash text primary key,
      staff_id uuid not null references staff on delete cascade,
      expires_at timestamptz not null
    );
    create index on staff_password_links (staff_id);
  `.execute(db);
}
