import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrateDatabase } from '@stillpond/server/migrations/migrate';

import { Mailbox } from '../mailbox/mailbox';
import { findFreePort } from './ports';
import { createTemporaryDatabase, type TemporaryDatabase } from './postgres';

/** Everything that a throwaway server needs around it, for tests and benchmarks. */
export interface Sandbox {
  /** The server's environment variables. */
  settings: Record<string, string>;
  database: TemporaryDatabase;
  mailbox: Mailbox;
  destroy: () => Promise<void>;
}

/** Copies the migrated database named `template`, or else migrates an empty one. */
export async function createSandbox(template?: string): Promise<Sandbox> {
  const database = await createTemporaryDatabase(template);
  if (template === undefined) await migrateDatabase(database.url);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'stillpond-media-'));
  const mailbox = await new Mailbox().start();
  const port = await findFreePort();
  return {
    settings: {
      DATABASE_URL: database.url,
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      MEDIA_DIR: mediaDirectory,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Stillpond <hello@example.org>',
      SECRET_KEY: randomBytes(32).toString('hex'),
    },
    database,
    mailbox,
    async destroy() {
      await mailbox.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
