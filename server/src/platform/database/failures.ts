import pg from 'pg';

import { getErrorCode } from '../errors';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const INVALID_AUTHORIZATION_CLASS = '28';
const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Socket errors, and the SQLSTATE classes for connection, resource and shutdown failures. */
const UNAVAILABLE_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|(08|53|57)\w{3})$/;

/** `pg` gives its own connection errors no code. */
const UNAVAILABLE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Whether `error` broke a unique constraint: the one named `constraint`, if that is given. */
export function isUniqueViolation(error: unknown, constraint?: string): boolean {
  if (!(error instanceof pg.DatabaseError) || error.code !== UNIQUE_VIOLATION) {
    return false;
  }
  return constraint === undefined || error.constraint === constraint;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getErrorCode(error) === FOREIGN_KEY_VIOLATION;
}

export function isUnknownDatabase(error: unknown): boolean {
  return getErrorCode(error) === UNKNOWN_DATABASE;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (UNAVAILABLE_CODE.test(getErrorCode(error))) {
    return true;
  }
  return error instanceof Error && UNAVAILABLE_MESSAGE.test(error.message);
}

/** A sentence for the operator, or null if `error` is not a failure to use PostgreSQL. */
export function describeConnectionFailure(error: unknown): string | null {
  if (!(error instanceof Error)) {
    return null;
  }
  const code = getErrorCode(error);
  if (isDatabaseUnavailable(error)) {
    return 'PostgreSQL is not answering: start it, or set DATABASE_URL to where it runs.';
  }
  if (code.startsWith(INVALID_AUTHORIZATION_CLASS) || error.message.startsWith('SASL')) {
    return 'PostgreSQL refused the user name or password: set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.';
  }
  if (isUnknownDatabase(error)) {
    return 'The database in DATABASE_URL does not exist: create it, or correct the name.';
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `PostgreSQL said "${error.message}": grant that right, or set DATABASE_URL to a user who has it.`;
  }
  return null;
}
