import { sql } from 'kysely';

import type { Database } from '../database/database';

/** With the queue's exponential backoff, the last attempt is about a day after the first. */
const MAX_ATTEMPTS = 14;

export interface Job<Payload> {
  name: string;
  /** Carries the type only, and is never set. */
  payload?: Payload;
}

/** The work that features have registered for the background worker. */
export class JobRegistry {
  readonly handlers = new Map<string, (payload: unknown) => Promise<void>>();
  readonly sweeps = new Map<string, () => Promise<void>>();

  /** A handler that rejects is retried, so it must be safe to repeat. */
  handle<Payload>(job: Job<Payload>, handler: (payload: Payload) => Promise<void>): void {
    this.handlers.set(job.name, (payload) => handler(payload as Payload));
  }

  /** `sweep` runs once an hour, on one process. */
  addSweep(name: string, sweep: () => Promise<void>): void {
    this.sweeps.set(`sweep_${name}`, sweep);
  }
}

/** If `db` is a transaction, the job commits or rolls back with it. `payload` is stored as JSON. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPTS}
    )
  `.execute(db);
}
