import type { Route } from '@stillpond/contract/route';
import type { FastifyInstance } from 'fastify';

import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database/database';
import type { JobRegistry } from './jobs/jobs';
import type { LogStream } from './logging';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';

export interface ServerDependencies {
  db: Database;
  mailer: Mailer;
  media: MediaStore;
  clock: Clock;
  config: Config;
  /** Standard output by default. */
  logStream?: LogStream;
}

/** What a feature's entry function receives. Other functions take a `Pick` of what they need. */
export interface Server extends Pick<ServerDependencies, 'db' | 'media' | 'clock' | 'config'> {
  http: FastifyInstance;
  /** Every contract route that has been registered. */
  routes: Route[];
  jobs: JobRegistry;
}
