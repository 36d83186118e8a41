import type { ErrorCode } from '@stillpond/contract/errors';

/** Thrown by a handler to answer with one of the contract's errors. */
export class FakeServerError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = code,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}
