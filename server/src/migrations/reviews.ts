import { sql, type Kysely } from 'kysely';

/** No table here has a timestamp, so nothing records when a person shared. */
export async function createReviewTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- One person's figures, kept only until they fill a batch.
    create table pending_shares (
      id uuid primary key default gen_random_uuid(),
      group_id uuid not null references groups on delete cascade,
      week integer not null,
      install_id uuid references installs on delete cascade,
      member_id uuid references members on delete cascade,
      days_practised integer not null,
      ease integer not null,
      obstacles text[] not null
    );
    create index on pending_shares (group_id, week);
    create index on pending_shares (install_id);
    create index on pending_shares (member_id);

    -- The sums of one batch. A row never changes, and refers to nobody.
    create table share_batches (
      group_id uuid not null references groups on delete cascade,
      week integer not null,
      days_practised_sum integer not null,
      ease_sum integer not null,
      obstacles text[] not null
    );
    create index on share_batches (group_id);

    -- Who is in one of a week's batches, so that nobody is counted twice.
    create table counted_sharers (
      group_id uuid not null references groups on delete cascade,
      week integer not null,
      install_id uuid references installs on delete set null,
      member_id uuid references members on delete set null
    );
    create index on counted_sharers (group_id, week);
    create index on counted_sharers (install_id);
    create index on counted_sharers (member_id);
  `.execute(db);
}
