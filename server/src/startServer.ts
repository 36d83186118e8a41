import { buildServer } from './buildServer';
import { systemClock } from './platform/clock';
import type { Config } from './platform/config';
import { createDatabase } from './platform/database/database';
import { getErrorCode, OperatorError } from './platform/errors';
import { startWorker } from './platform/jobs/worker';
import { createSmtpMailer } from './platform/mail/mailer';
import { MediaStore } from './platform/media/mediaStore';
import type { Server, ServerDependencies } from './platform/server';

const LISTEN_FAILURES: Record<string, string> = {
  EADDRINUSE: 'the port is taken. Stop what is using it, or set PORT to another.',
  EACCES: 'the port is reserved. Set PORT to 1024 or higher.',
  EADDRNOTAVAIL: 'set HOST to an address of this machine.',
  ENOTFOUND: 'set HOST to an address of this machine.',
};

export interface RunningServer extends Server {
  url: string;
  /** Waits for the requests and jobs in progress. */
  stop: () => Promise<void>;
}

/** Listens and runs jobs, on a migrated database. */
export async function startServer(
  config: Config,
  overrides: Partial<Pick<ServerDependencies, 'clock' | 'logStream'>> = {},
): Promise<RunningServer> {
  const server = await buildServer({
    db: createDatabase(config.databaseUrl, config.databasePoolSize),
    mailer: createSmtpMailer(config),
    media: await MediaStore.open(config.mediaDirectory),
    clock: systemClock,
    config,
    ...overrides,
  });
  const url = await listenOnPort(server);
  const worker = startWorker(server);
  return {
    ...server,
    url,
    async stop() {
      // Otherwise each connection that is busy now would stay open after its response.
      server.http.server.keepAliveTimeout = 1;
      await server.http.close();
      await worker.stop();
      await server.db.destroy();
    },
  };
}

async function listenOnPort({ http, config: { host, port } }: Server): Promise<string> {
  try {
    return await http.listen({ host, port });
  } catch (error) {
    const advice = LISTEN_FAILURES[getErrorCode(error)];
    throw advice ? new OperatorError(`Cannot listen on ${host}:${port}: ${advice}`) : error;
  }
}
