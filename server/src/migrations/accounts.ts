import { sql, type Kysely } from 'kysely';

export async function createAccountTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type challenge_purpose as enum ('register', 'signIn', 'resetPassword', 'deleteAccount');

    create table challenges (
      id uuid primary key default gen_random_uuid(),
      purpose challenge_purpose not null,
      email text not null,
      -- Null until a code is mailed, and for good if the address is not to get one.
      code_hash text,
      failure_count integer not null default 0,
      expires_at timestamptz not null
    );
    create index on challenges (email);

    -- A member-to-be, until the code of its challenge is confirmed.
    create table registrations (
      challenge_id uuid primary key references challenges on delete cascade,
      display_name text not null,
      password_hash text not null,
      code_id uuid references access_codes on delete set null,
      install_id uuid references installs on delete set null
    );
  `.execute(db);
}
