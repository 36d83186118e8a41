import type { Database } from '@stillpond/server/platform/database/database';
import { sql } from 'kysely';
import { expect } from 'vitest';

/** Holds every write to `table`, so that a test can act while a request is in progress. */
export async function lockTable(db: Database, table: string) {
  const transaction = await db.startTransaction().execute();
  await sql`lock table ${sql.table(table)} in exclusive mode`.execute(transaction);
  const waiters = sql`
    select from pg_locks
    where relation = ${table}::regclass and pg_backend_pid() = any(pg_blocking_pids(pid))
  `;
  return {
    async waitForWriter() {
      await expect.poll(async () => (await waiters.execute(transaction)).rows).not.toEqual([]);
    },
    release: () => transaction.rollback().execute(),
  };
}
