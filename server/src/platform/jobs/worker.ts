import { EventEmitter } from 'node:events';

import { Logger, parseCronItems, run, runMigrations, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';

import { createPool, type Database } from '../database/database';
import type { Server } from '../server';

const CONCURRENT_JOBS = 4;
const POOL_SIZE = 2;
const HOURLY = '0 * * * *';
const EVERY_FIVE_MINUTES = '*/5 * * * *';
const REPAIR_TASK = 'repair_queue';

/** The queue's own messages quote error text, so its events are logged in their place. */
const silentLogger = new Logger(() => () => undefined);

export interface Worker {
  /** Waits for the jobs in progress. */
  stop: () => Promise<void>;
}

export async function migrateJobQueue(databaseUrl: string): Promise<void> {
  const pgPool = createPool(databaseUrl, 1);
  await runMigrations({ pgPool, logger: silentLogger }).finally(() => pgPool.end());
}

export async function startWorker({ db, config, http, jobs }: Server): Promise<Worker> {
  const events: WorkerEvents = new EventEmitter();
  events.on('job:error', ({ job, error }) => {
    http.log.error({ job: job.task_identifier, count: job.attempts, err: error }, 'Job failed');
  });
  const pgPool = createPool(config.databaseUrl, POOL_SIZE);
  const runner = await run({
    pgPool,
    events,
    logger: silentLogger,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    taskList: {
      ...Object.fromEntries([...jobs.handlers, ...jobs.sweeps]),
      [REPAIR_TASK]: () => repairQueue(db),
    },
    parsedCronItems: parseCronItems(
      [
        ...[...jobs.sweeps.keys()].map((task) => ({ task, match: HOURLY })),
        { task: REPAIR_TASK, match: EVERY_FIVE_MINUTES },
      ].map((item) => ({ ...item, options: { maxAttempts: 1 } })),
    ),
  });
  return { stop: () => runner.stop().finally(() => pgPool.end()) };
}

/** Frees the jobs of killed processes, which otherwise wait four hours, and drops failed jobs. */
async function repairQueue(db: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'
    ));
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
    ));
  `.execute(db);
}
