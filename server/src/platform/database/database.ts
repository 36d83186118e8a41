import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { DB } from './schema';

/** A connection pool or a transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
const DEFAULT_POOL_SIZE = 2;
const DATE_ARRAY_OID = 1182;

export function createDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl, poolSize) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function createPool(databaseUrl: string, poolSize: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  // By default a `date` becomes local midnight, which shifts the day in other time zones.
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  parsers.setTypeParser(DATE_ARRAY_OID, (text) => text.match(/\d+-\d+-\d+/g) ?? []);
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
}

function ignoreConnectionError(): void {
  // An `error` event with no listener ends the process. The pool replaces the lost connection,
  // and any query that was using it rejects.
}
