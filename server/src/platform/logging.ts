import type { FastifyRequest, FastifyServerOptions } from 'fastify';

import type { Config } from './config';

export interface LogStream {
  write: (line: string) => void;
}

interface LoggedError {
  type: string;
  message: string;
  stack: string;
  [field: string]: unknown;
}

/** Every other field of a log entry is dropped, so user text cannot be logged by accident. */
const LOGGED_FIELDS = ['req', 'err', 'status', 'errorCode', 'job', 'count'];

/** Identifiers only. PostgreSQL's `detail` and SMTP's `response` quote user text. */
const LOGGED_ERROR_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'responseCode'];

export function createLoggerOptions(
  level: Config['logLevel'],
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    formatters: { log: (entry) => pickFields(entry, LOGGED_FIELDS) },
    serializers: { req: serializeRequest, err: serializeError },
  };
}

/** Logs the route's pattern: a real URL can hold an access code, a signature or a search. */
function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
}

/** Leaves the message out, because parsers and drivers quote their input in it. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: '', stack: '' };
  }
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .filter((line) => line.startsWith('    at '));
  return {
    ...pickFields(error, LOGGED_ERROR_FIELDS),
    type: error.constructor.name,
    message: '',
    stack: frames.join('\n'),
  };
}

function pickFields(source: object, names: string[]): Record<string, unknown> {
  return Object.fromEntries(Object.entries(source).filter(([name]) => names.includes(name)));
}
