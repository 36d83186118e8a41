import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrateDatabase } from '@stillpond/server/migrations/migrate';
import { systemClock } from '@stillpond/server/platform/clock';
import { parseConfig } from '@stillpond/server/platform/config';
import { createDatabase } from '@stillpond/server/platform/database/database';
import { MediaStore } from '@stillpond/server/platform/media/mediaStore';
import type { Server } from '@stillpond/server/platform/server';

import { Mailbox } from '../mailbox/mailbox';
import { findFreePort } from './ports';
import { createTemporaryDatabase } from './postgres';

/** Everything that a throwaway server needs around it, for tests and benchmarks. */
export interface Sandbox extends Pick<Server, 'db' | 'media' | 'clock' | 'config'> {
  /** The server's environment variables. */
  settings: Record<string, string>;
  mailbox: Mailbox;
  destroy: () => Promise<void>;
}

/** Copies the migrated database named `template`, or else migrates an empty one. */
export async function createSandbox(template?: string): Promise<Sandbox> {
  const database = await createTemporaryDatabase(template);
  if (template === undefined) {
    await migrateDatabase(database.url);
  }
  const db = createDatabase(database.url);
  const media = await MediaStore.open(await mkdtemp(path.join(tmpdir(), 'stillpond-media-')));
  const mailbox = await new Mailbox().start();
  const port = await findFreePort();
  const settings = {
    DATABASE_URL: database.url,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    MEDIA_DIR: media.directory,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Stillpond <hello@example.org>',
    SECRET_KEY: randomBytes(32).toString('hex'),
  };

  async function destroy(): Promise<void> {
    await mailbox.stop();
    await db.destroy();
    await database.drop();
    await rm(media.directory, { recursive: true, force: true });
  }

  return {
    db,
    media,
    clock: systemClock,
    config: parseConfig(settings),
    settings,
    mailbox,
    destroy,
  };
}
