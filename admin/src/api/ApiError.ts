import { type ErrorCode, errorResponseSchema } from '@stillpond/contract/errors';
import type { AxiosError } from 'axios';

const UNREACHABLE_MESSAGE =
  'We could not reach the server. Please check your connection and try again.';

/** An error whose `message` is written for the person using the console. */
export class UserFacingError extends Error {}

export class ApiError extends UserFacingError {
  readonly code: string;
  /** A message for each invalid request field, keyed by its dotted path. */
  readonly fields: Record<string, string>;

  constructor(cause: AxiosError) {
    const error = errorResponseSchema.safeParse(cause.response?.data).data?.error;
    super(error?.message ?? UNREACHABLE_MESSAGE, { cause });
    this.name = 'ApiError';
    this.code = error?.code ?? 'service_unavailable';
    this.fields = error?.fields ?? {};
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : 'Something went wrong. Please try again.';
}
