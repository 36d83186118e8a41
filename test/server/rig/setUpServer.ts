import { sql } from 'kysely';
import { afterAll, afterEach, expect, inject } from 'vitest';

import { startTestServer, type TestServer } from './testServer';

/** Starts a server for one test file. Await it at the top of the file. */
export async function setUpServer(settings: Record<string, string> = {}) {
  const server = await startTestServer(settings, inject('templateDatabase'));
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}

/** Waits until the job queue is empty, so that a test can assert that a mail was not sent. */
export async function waitForJobs({ db }: TestServer) {
  const listJobs = async () => (await sql`select id from graphile_worker.jobs`.execute(db)).rows;
  await expect.poll(listJobs).toEqual([]);
}
