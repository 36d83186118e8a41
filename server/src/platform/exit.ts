import { inspect } from 'node:util';

import { describeConnectionFailure } from './database/failures';
import { ApiError, OperatorError } from './errors';

/** Ends a process that could not start or finish: with a sentence if the cause is a known one. */
export function exitWithError(error: unknown): never {
  process.stderr.write(`${describeError(error)}\n`);
  process.exit(1);
}

function describeError(error: unknown): string {
  if (error instanceof OperatorError || error instanceof ApiError) {
    return error.message;
  }
  // A failed system call's message names the path and the cause, and its stack adds nothing.
  const isSystemError = error instanceof Error && 'syscall' in error;
  return describeConnectionFailure(error) ?? (isSystemError ? error.message : inspect(error));
}
