import { sql, type Kysely } from 'kysely';

export async function createCommunityTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type post_status as enum ('visible', 'hidden', 'deleted');

    -- Threads and replies. A deleted post keeps its row, without text, so a retry cannot repost it.
    create table posts (
      id uuid primary key default gen_random_uuid(),
      sequence bigint not null generated always as identity,
      -- Null for a thread.
      thread_id uuid references posts on delete cascade,
      -- Null for a thread that is for everyone. A reply has its thread's value.
      group_id uuid references groups on delete cascade,
      author_id uuid references members on delete set null,
      staff_id uuid references staff on delete set null,
      by_facilitator boolean not null default false,
      title text not null default '',
      body text not null,
      status post_status not null default 'visible',
      pinned boolean not null default false,
      -- The sort key and the cursor of every list. Pinned threads rank above all others.
      position bigint not null
        generated always as (sequence + case when pinned then 1e15 else 0 end) stored,
      -- Set while the post is in the report queue.
      flagged_at timestamptz,
      held_words text[] not null default '{}',
      created_at timestamptz not null,
      edited_at timestamptz
    );
    create index on posts (position)
      where thread_id is null and status <> 'deleted' and group_id is null;
    create index on posts (group_id, position) where thread_id is null and status <> 'deleted';
    create index on posts (position) where thread_id is null and status <> 'deleted';
    create index on posts (thread_id, position) include (status) where thread_id is not null;
    create index on posts (flagged_at) where flagged_at is not null;
    create index on posts (group_id) where group_id is not null;
    create index on posts (author_id);
    create index on posts (staff_id) where staff_id is not null;

    create table reports (
      post_id uuid not null references posts on delete cascade,
      reporter_id uuid not null references members on delete cascade,
      reason text not null,
      note text not null,
      -- What the reporter saw, so that an edit cannot hide it from the facilitators.
      post_text text not null,
      -- A dismissed report no longer counts, and stops its reporter from repeating it.
      dismissed boolean not null default false,
      created_at timestamptz not null,
      primary key (post_id, reporter_id)
    );
    create index on reports (reporter_id);

    create table blocks (
      blocker_id uuid not null references members on delete cascade,
      blocked_id uuid not null references members on delete cascade,
      primary key (blocker_id, blocked_id)
    );
    create index on blocks (blocked_id);

    create table listed_words (
      id uuid primary key default gen_random_uuid(),
      word text not null,
      normalized_word text not null unique
    );
  `.execute(db);
  await createChangeNotifications(db);
}

/** Triggers see every writer, cascades included. They send ids, as NOTIFY carries 8,000 bytes. */
async function createChangeNotifications(db: Kysely<unknown>): Promise<void> {
  await sql`
    create function notify_post_change() returns trigger language plpgsql as $$
    begin
      perform pg_notify('community_changes', json_build_object(
        'type', 'post',
        'postId', new.id,
        'threadId', coalesce(new.thread_id, new.id),
        'isNew', tg_op = 'INSERT'
      )::text);
      return null;
    end $$;

    create trigger notify_insert after insert on posts
      for each row when (new.thread_id is not null) execute function notify_post_change();
    create trigger notify_update
      after update of title, body, status, pinned, group_id, author_id, staff_id on posts
      for each row execute function notify_post_change();

    create function notify_access_change() returns trigger language plpgsql as $$
    begin
      perform pg_notify('community_changes', json_build_object(
        'type', 'access',
        'grantId', old.id
      )::text);
      return null;
    end $$;

    create trigger notify_access_change after delete on tokens
      for each row when (old.member_id is not null) execute function notify_access_change();
    create trigger notify_access_change after update on members
      for each row
      when ((old.suspended_at, old.code_id) is distinct from (new.suspended_at, new.code_id))
      execute function notify_access_change();
    create trigger notify_access_change after update on access_codes
      for each row when ((old.active, old.group_id) is distinct from (new.active, new.group_id))
      execute function notify_access_change();
  `.execute(db);
}
