import type { ErrorCode } from '@stillpond/contract/errors';

interface ApiErrorDetails {
  /** A message for each invalid request field, keyed by its dotted path. */
  fields?: Record<string, string>;
  headers?: Record<string, string>;
}

/** A refusal. `message` is shown to the user, so it says what happened and what to do. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

/** A problem that the operator can fix. A process prints `message` alone and exits. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

/** The `code` of a Node.js, PostgreSQL or Fastify error, or an empty string. */
export function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : '';
}
