import type { ErrorCode } from '@stillpond/contract/errors';

/** The failures that leave no error response to read. */
type TransportErrorCode = 'network_error' | 'timeout' | 'cancelled' | 'invalid_response';

export type ApiErrorCode = ErrorCode | TransportErrorCode;

interface ApiErrorDetails {
  /** The server's message, which is written for the person using the app. */
  message?: string;
  status?: number;
  fields?: Record<string, string>;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** An `ApiErrorCode`, or a code that a later server added. */
  readonly code: string;
  /** Null when no response arrived. */
  readonly status: number | null;
  /** A message for each invalid request field, keyed by its dotted path. */
  readonly fields: Record<string, string>;

  constructor(code: string, { message = code, status, fields = {} }: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = status ?? null;
    this.fields = fields;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** Whether the server could not be reached, or did not respond in time. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout');
}
