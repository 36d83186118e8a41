import { inspect } from 'node:util';

import { describeConnectionFailure } from './database/failures';
import { ApiError, OperatorError } from './errors';

/** Ends a process that could not start or finish: with a sentence if the cause is a known one. */
export function exitWithError(error: unknown): never {
  const isExplained = error instanceof OperatorError || error instanceof ApiError;
  const message = isExplained ? error.message : describeConnectionFailure(error);
  process.stderr.write(`${message ?? inspect(error)}\n`);
  process.exit(1);
}
