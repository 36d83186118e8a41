import path from 'node:path';

import { PROJECT_DIRECTORY } from '@stillpond/server/paths';

import type { DevPorts } from './ports';
import { getDatabaseName, getDevDatabaseUrl } from './postgres';

/** The dev server's environment. Only the database and the ports come from the developer's own. */
export function buildDevSettings(ports: DevPorts, smtpUrl: string): Record<string, string> {
  const databaseUrl = getDevDatabaseUrl();
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    HOST: '127.0.0.1',
    PORT: String(ports.api),
    PUBLIC_URL: `http://localhost:${ports.api}`,
    MEDIA_DIR: path.join(PROJECT_DIRECTORY, 'dev', '.data', getDatabaseName(databaseUrl)),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Stillpond <hello@example.org>',
    SECRET_KEY: 'a development key that protects nothing',
    TRUST_PROXY: 'false',
    CORS_ORIGINS: `http://localhost:${ports.app},http://127.0.0.1:${ports.app}`,
    LOG_LEVEL: 'warn',
  };
}
