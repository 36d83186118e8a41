import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';

const ETAG_DIGEST_LENGTH = 16;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i;

/** A JSON response that is encoded once and sent many times. */
export interface SerializedResponse {
  body: Buffer;
  gzipBody: Buffer;
  etag: string;
}

export async function serializeResponse(value: unknown): Promise<SerializedResponse> {
  const body = Buffer.from(JSON.stringify(value));
  const digest = hash('sha256', body, 'base64url').slice(0, ETAG_DIGEST_LENGTH);
  return { body, gzipBody: await promisify(gzip)(body), etag: `"${digest}"` };
}

/** Sets the status and headers that the request negotiates, and returns the body to send. */
export function negotiateResponse(reply: FastifyReply, response: SerializedResponse): Buffer {
  const { 'if-none-match': knownEtags = '', 'accept-encoding': encodings = '' } =
    reply.request.headers;
  reply.type('application/json; charset=utf-8').headers({
    etag: response.etag,
    'cache-control': 'private, no-cache',
    vary: 'Origin, Authorization, Accept-Encoding',
  });
  if (knownEtags.includes(response.etag)) {
    reply.status(304);
    return Buffer.alloc(0);
  }
  if (!ACCEPTS_GZIP.test(encodings)) {
    return response.body;
  }
  reply.header('content-encoding', 'gzip');
  return response.gzipBody;
}
