import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { ERROR_STATUS, type ErrorCode, type ErrorResponse } from '@stillpond/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import {
  isDatabaseUnavailable,
  isForeignKeyViolation,
  isUniqueViolation,
} from '../database/failures';
import { ApiError, getErrorCode } from '../errors';

type RequestError = Error & Partial<FastifyError> & { headers?: Record<string, string> };

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG'];
const MAX_REPORTED_FIELDS = 20;

const MESSAGES = {
  invalid_request: 'We could not read that request.',
  not_found: 'We could not find that.',
  already_exists: 'That already exists.',
  edit_conflict: 'Something that this depends on has changed. Please reload and try again.',
  payload_too_large: 'That is too large to send.',
  unsupported_media: 'We cannot read that kind of content.',
  range_not_satisfiable: 'That range is outside the file.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'The server is not available just now. Please try again in a moment.',
  storage_full: "The server's disk is full. Please ask whoever runs it to free some space.",
} satisfies Partial<Record<ErrorCode, string>>;

type GenericErrorCode = keyof typeof MESSAGES;

const CODE_BY_STATUS: Record<number, GenericErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media',
  416: 'range_not_satisfiable',
};

/** Sends any error in the API's one error shape. */
export function handleError(
  error: RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = toApiError(error);
  const status = ERROR_STATUS[code];
  const logEntry = { req: request, status, errorCode: code };
  if (status >= 500) {
    request.log.error({ ...logEntry, err: error }, 'Request failed');
  } else {
    request.log.info(logEntry, 'Request refused');
  }

  const body: ErrorResponse = { error: { code, message, fields: details.fields } };
  reply
    .status(status)
    .headers({ 'cache-control': 'no-store', ...details.headers })
    .type('application/json')
    .send(body);
}

/** Sends the same shape for a request that Node.js could not parse, and that has no reply. */
export function handleClientError(error: Error, socket: Socket): void {
  const isTooLarge = getErrorCode(error) === 'HPE_HEADER_OVERFLOW';
  const code = isTooLarge ? 'payload_too_large' : 'invalid_request';
  const status = ERROR_STATUS[code];
  const body = JSON.stringify({ error: { code, message: MESSAGES[code] } } satisfies ErrorResponse);
  const headerLines = [
    `HTTP/1.1 ${status} ${String(STATUS_CODES[status])}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) {
    socket.write([...headerLines, '', body].join('\r\n'));
  }
  socket.destroy();
}

export function createNotFoundError(): ApiError {
  return new ApiError('not_found', MESSAGES.not_found);
}

function toApiError(error: RequestError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return createValidationError(error.validation);
  }
  const code = classifyError(error);
  return new ApiError(code, MESSAGES[code], { headers: error.headers });
}

function classifyError(error: RequestError): GenericErrorCode {
  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    return CODE_BY_STATUS[statusCode] ?? 'invalid_request';
  }
  if (isUniqueViolation(error)) {
    return 'already_exists';
  }
  if (isForeignKeyViolation(error)) {
    return 'edit_conflict';
  }
  if (isDatabaseUnavailable(error)) {
    return 'service_unavailable';
  }
  return DISK_FULL_CODES.includes(getErrorCode(error)) ? 'storage_full' : 'internal_error';
}

function createValidationError(issues: NonNullable<FastifyError['validation']>): ApiError {
  const fields = new Map<string, string>();
  for (const { instancePath, message = MESSAGES.invalid_request } of issues) {
    const path = instancePath.slice(1).replaceAll('/', '.');
    if (path !== '' && !fields.has(path)) {
      fields.set(path, message);
    }
    if (fields.size === MAX_REPORTED_FIELDS) {
      break;
    }
  }
  const message = issues[0]?.message ?? MESSAGES.invalid_request;
  return new ApiError('invalid_request', message, { fields: Object.fromEntries(fields) });
}
