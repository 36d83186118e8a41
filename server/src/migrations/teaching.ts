import { sql, type Kysely } from 'kysely';

import { EDITABLE_COLUMNS, trackContentChanges } from './shared';

export async function createTeachingTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table groups (
      ${EDITABLE_COLUMNS},
      name text not null,
      course_id uuid not null references courses,
      start_date date not null,
      breaks date[] not null default '{}',
      class_time text not null,
      class_minutes integer not null,
      time_zone text not null,
      location text,
      url text
    );

    create table events (
      ${EDITABLE_COLUMNS},
      published_at timestamptz,
      group_id uuid references groups on delete cascade,
      title text not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      location text,
      url text,
      description text not null default '',
      -- Set for a group's weekly class, which follows the group's schedule.
      class_week integer,
      unique (group_id, class_week)
    );

    create table notices (
      ${EDITABLE_COLUMNS},
      published_at timestamptz,
      group_id uuid not null references groups on delete cascade,
      text text not null,
      handout_key text references media_files,
      show_until date not null
    );
    create index on notices (group_id);

    -- One row. "settings" holds the fields that an owner has saved; the rest have defaults.
    create table provider_settings (
      ${EDITABLE_COLUMNS},
      settings jsonb not null default '{}'
    );
    insert into provider_settings default values;
  `.execute(db);
  await trackContentChanges(db, ['groups', 'events', 'notices', 'provider_settings']);
}
