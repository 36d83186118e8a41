import { parseConfig } from '@stillpond/server/platform/config';
import { startServer } from '@stillpond/server/startServer';

import { createSandbox } from '../../../dev/launcher/sandbox';
import { Factory } from '../../../dev/samples/factory';
import { TestClient } from './client';
import { TestClock } from './clock';

export const TEST_SETTINGS = { DATABASE_POOL_SIZE: '4' };

type Settings = Record<string, string>;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server in this process, on a database, media directory and SMTP server of its own. */
export async function startTestServer(overrides: Settings = {}, templateDatabase?: string) {
  const sandbox = await createSandbox(templateDatabase);
  const settings = { ...sandbox.settings, ...TEST_SETTINGS, ...overrides };
  const clock = new TestClock();
  const logLines: string[] = [];
  const logStream = { write: (line: string) => logLines.push(line) };
  const startInstance = (changes: Settings) =>
    startServer(parseConfig({ ...settings, ...changes }), { clock, logStream });

  let instance = await startInstance({});
  const { url, config, media, routes } = instance;
  const { db } = sandbox;

  return {
    url,
    settings,
    config,
    db,
    media,
    clock,
    routes,
    logLines,
    mailbox: sandbox.mailbox,
    factory: new Factory({ db, media, clock }),
    stranger: new TestClient(url),

    /** A second server on the same database and media. The caller stops it. */
    startSibling: (changes: Settings = {}) => startInstance({ PORT: '0', ...changes }),

    async restart(changes: Settings = {}) {
      await instance.stop();
      instance = await startInstance(changes);
    },

    async runSweeps() {
      for (const sweep of instance.jobs.sweeps.values()) {
        await sweep();
      }
    },

    async stop() {
      instance.http.server.closeAllConnections();
      await instance.stop();
      await sandbox.destroy();
    },
  };
}
