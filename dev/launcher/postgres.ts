import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { parseSettings, readEnvironment } from '@stillpond/server/platform/config';
import { createPool } from '@stillpond/server/platform/database/database';
import { isUnknownDatabase } from '@stillpond/server/platform/database/failures';
import pg from 'pg';

const DEV_DATABASE_NAME = 'stillpond_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const EMPTY_TEMPLATE_NAME = 'template0';

/** Not `URL`, which rejects the empty host of a socket address such as postgres://me@/db. */
const DATABASE_URL_PATTERN = /^(?<server>[^/]+\/\/[^/?]*)\/?(?<name>[^?]*)/;

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** DATABASE_URL, or by default a database on the local server as the current user. */
export function getDevDatabaseUrl(): string {
  const defaultUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432`;
  const environment = { DATABASE_URL: defaultUrl, ...readEnvironment() };
  const url = parseSettings(environment, ['DATABASE_URL']).DATABASE_URL;
  const namesServerOnly = ['', MAINTENANCE_DATABASE_NAME].includes(getDatabaseName(url));
  return namesServerOnly ? replaceDatabaseName(url, DEV_DATABASE_NAME) : url;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await executeStatement(url, 'select 1');
  } catch (error) {
    if (!isUnknownDatabase(error)) {
      throw error;
    }
    await copyDatabase(EMPTY_TEMPLATE_NAME, getDatabaseName(url));
  }
}

/** A new database on the dev server: empty, or a copy of the database named `template`. */
export async function createTemporaryDatabase(
  template = EMPTY_TEMPLATE_NAME,
): Promise<TemporaryDatabase> {
  const name = `stillpond_temp_${randomBytes(6).toString('hex')}`;
  await copyDatabase(template, name);
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  return { name, url, drop: () => dropDatabase(url) };
}

export function dropDatabase(url: string): Promise<void> {
  return executeOnServer(
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(url))} with (force)`,
  );
}

export function getDatabaseName(url: string): string {
  return decodeURIComponent(DATABASE_URL_PATTERN.exec(url)?.groups?.name ?? '');
}

function replaceDatabaseName(url: string, name: string): string {
  return url.replace(DATABASE_URL_PATTERN, `$<server>/${name}`);
}

function copyDatabase(template: string, name: string): Promise<void> {
  return executeOnServer(`
    create database ${pg.escapeIdentifier(name)}
    template ${pg.escapeIdentifier(template)} encoding 'UTF8'
  `);
}

function executeOnServer(statement: string): Promise<void> {
  const url = replaceDatabaseName(getDevDatabaseUrl(), MAINTENANCE_DATABASE_NAME);
  return executeStatement(url, statement);
}

async function executeStatement(url: string, statement: string): Promise<void> {
  const pool = createPool(url, 1);
  await pool.query(statement).finally(() => pool.end());
}
