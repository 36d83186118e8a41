import type { FastifyInstance } from 'fastify';

import { ApiError } from '../errors';

/** Validation reports on every value, so a few megabytes of `[0,0,…]` would cost it seconds. */
const MAX_JSON_VALUES = 100_000;

/** Makes JSON the only accepted body. A feature that takes another adds a parser in its scope. */
export function acceptJsonBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many clients send `Content-Type: application/json` on a DELETE that has no body.
      void parseJson(request, text === '' ? 'null' : text, (error, body: unknown) => {
        done(error ?? findSizeError(body), body);
      });
    },
  );
}

function findSizeError(body: unknown): ApiError | null {
  // Iterative, because the nesting may be deeper than the call stack.
  const values = [body];
  for (const value of values) {
    const children = typeof value === 'object' && value !== null ? Object.values(value) : [];
    if (values.length + children.length > MAX_JSON_VALUES) {
      return new ApiError('payload_too_large', 'That is too many items to send at once.');
    }
    for (const child of children) {
      values.push(child);
    }
  }
  return null;
}
