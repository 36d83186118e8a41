import { once } from 'node:events';

import { migrateDatabase } from './migrations/migrate';
import { parseConfig, readEnvironment } from './platform/config';
import { exitWithError } from './platform/exit';
import { startServer } from './startServer';

/** A paused player keeps its stream open without limit, so the wait needs one. */
const DRAIN_TIMEOUT_MS = 25_000;

try {
  const config = parseConfig(readEnvironment());
  await migrateDatabase(config.databaseUrl);
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await startServer(config);

  await stopSignal;
  server.http.log.info('Finishing the requests in progress');
  setTimeout(() => {
    server.http.log.warn('Stopped before every request and job had finished');
    process.exit(0);
  }, DRAIN_TIMEOUT_MS).unref();
  await server.stop();
} catch (error) {
  exitWithError(error);
}
