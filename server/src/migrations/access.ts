import { sql, type Kysely } from 'kysely';

import { EDITABLE_COLUMNS } from './shared';

export async function createAccessTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table access_codes (
      ${EDITABLE_COLUMNS},
      code text not null,
      normalized_code text not null unique,
      label text,
      course_ids uuid[] not null,
      group_id uuid references groups on delete set null,
      valid_from date,
      valid_to date,
      max_uses integer,
      uses integer not null default 0,
      -- A closed code refuses new joins only. An inactive code is revoked for everybody.
      closed boolean not null default false,
      active boolean not null default true
    );
    create index on access_codes (group_id);

    create table installs (
      id uuid primary key default gen_random_uuid(),
      secret_hash text not null unique,
      -- The code that admitted the install most recently.
      code_id uuid references access_codes on delete set null,
      created_at timestamptz not null default now()
    );
    create index on installs (code_id);

    create table admissions (
      code_id uuid not null references access_codes on delete cascade,
      install_id uuid not null references installs on delete cascade,
      primary key (code_id, install_id)
    );
    create index on admissions (install_id);

    create table members (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      display_name text not null,
      normalized_display_name text not null unique,
      password_hash text not null,
      code_id uuid references access_codes on delete set null,
      guidelines_accepted_at timestamptz,
      suspended_at timestamptz,
      created_at timestamptz not null default now()
    );
    create index on members (code_id);

    create table tokens (
      id uuid primary key default gen_random_uuid(),
      token_hash text not null unique,
      install_id uuid references installs on delete cascade,
      member_id uuid references members on delete cascade,
      -- Set for a guest only. A member's code is members.code_id.
      code_id uuid references access_codes on delete set null,
      expires_at timestamptz not null,
      check (install_id is not null or member_id is not null),
      check (member_id is null or code_id is null)
    );
    create index on tokens (install_id);
    create index on tokens (member_id);
    create index on tokens (code_id);
  `.execute(db);
  await createFindToken(db);
}

/** Every request runs this query. As a PL/pgSQL function it is planned once per connection. */
async function createFindToken(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function find_token(hash text) returns json language plpgsql stable as $$
    begin
      return (
        select json_build_object(
          'tokenId', tokens.id,
          'expiresAt', tokens.expires_at,
          'installId', tokens.install_id,
          'contentVersion', (select version from content_version),
          'member', case when members.id is not null then json_build_object(
            'id', members.id,
            'email', members.email,
            'displayName', members.display_name,
            'guidelinesAccepted', members.guidelines_accepted_at is not null,
            'suspended', members.suspended_at is not null
          ) end,
          'code', case when access_codes.active then json_build_object(
            'id', access_codes.id,
            'code', access_codes.code,
            'courseIds', access_codes.course_ids,
            'groupId', access_codes.group_id
          ) end
        )
        from tokens
        left join members on members.id = tokens.member_id
        left join access_codes on access_codes.id = coalesce(members.code_id, tokens.code_id)
        where tokens.token_hash = hash
      );
    end $$;
  `.execute(db);
}
