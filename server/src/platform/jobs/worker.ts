import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import { sql } from 'kysely';

import { createPool, type Database } from '../database/database';
import type { Server } from '../server';

const CONCURRENT_JOBS = 4;
const POOL_SIZE = 2;
const RESTART_DELAY_MS = 1_000;
const HOURLY = '0 * * * *';
const EVERY_MINUTE = '* * * * *';
const REPAIR_TASK = 'repair_queue';

/** The queue's own messages quote error text, so its events are logged in their place. */
const silentLogger = new Logger(() => () => undefined);

interface Worker {
  /** Waits for the jobs in progress. */
  stop: () => Promise<void>;
}

export async function migrateJobQueue(databaseUrl: string): Promise<void> {
  const pgPool = createPool(databaseUrl, 1);
  await runMigrations({ pgPool, logger: silentLogger }).finally(() => pgPool.end());
}

export function startWorker(server: Server): Worker {
  const controller = new AbortController();
  const stopped = superviseRunner(server, controller.signal);
  return {
    stop() {
      controller.abort();
      return stopped;
    },
  };
}

/** A runner shuts down if the database is lost while it records a job's result. */
async function superviseRunner(server: Server, signal: AbortSignal): Promise<void> {
  const pgPool = createPool(server.config.databaseUrl, POOL_SIZE);
  const aborted = once(signal, 'abort');
  for (;;) {
    const failure = await run({ ...buildRunnerOptions(server), pgPool })
      .then((runner) => Promise.race([runner.promise, aborted.then(() => runner.stop())]))
      .catch((error: unknown) => error);
    if (signal.aborted) {
      break;
    }
    server.http.log.error({ err: failure }, 'Job runner stopped, and will restart');
    await setTimeout(RESTART_DELAY_MS);
  }
  await pgPool.end();
}

function buildRunnerOptions({ db, http, jobs }: Server): RunnerOptions {
  const events: WorkerEvents = new EventEmitter();
  events.on('job:error', ({ job, error }) => {
    http.log.error({ job: job.task_identifier, count: job.attempts, err: error }, 'Job failed');
  });
  const schedule = [
    ...[...jobs.sweeps.keys()].map((task) => ({ task, match: HOURLY })),
    { task: REPAIR_TASK, match: EVERY_MINUTE },
  ];
  return {
    events,
    logger: silentLogger,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    // Without batching, a failure to record a result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: {
      ...Object.fromEntries([...jobs.handlers, ...jobs.sweeps]),
      [REPAIR_TASK]: () => repairQueue(db),
    },
    parsedCronItems: parseCronItems(
      schedule.map((item) => ({ ...item, options: { maxAttempts: 1 } })),
    ),
  };
}

/** Frees the jobs of killed processes, which otherwise wait four hours, and drops failed jobs. */
async function repairQueue(db: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '3 minutes'
    ));
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
    ));
  `.execute(db);
}
