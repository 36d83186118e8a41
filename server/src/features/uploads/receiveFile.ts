import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type { MultipartFile } from '@fastify/multipart';
import { UPLOAD_LIMITS, type UploadKind } from '@stillpond/contract/routes/admin/uploads';
import type { FastifyRequest } from 'fastify';

import { ApiError } from '../../platform/errors';

/** Covers the multipart boundaries and headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 16_384;
const INCOMPLETE_MESSAGE = 'The file did not arrive whole. Please upload it again.';

/** Streams the request's file to `filePath`, and returns the name that the client gave it. */
export async function receiveFile(
  request: FastifyRequest,
  kind: UploadKind,
  filePath: string,
): Promise<string> {
  const { maxBytes, tooLargeMessage } = UPLOAD_LIMITS[kind];
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw new ApiError('payload_too_large', tooLargeMessage);
  }

  const part = await writeFilePart(request, maxBytes, filePath);
  if (!part) {
    throw new ApiError('invalid_request', INCOMPLETE_MESSAGE);
  }
  // The parser cuts the stream at `maxBytes` without an error.
  if (part.file.truncated) {
    throw new ApiError('payload_too_large', tooLargeMessage);
  }
  return part.filename;
}

/** Resolves to undefined if the body is malformed, is interrupted or holds no file. */
async function writeFilePart(
  request: FastifyRequest,
  maxBytes: number,
  filePath: string,
): Promise<MultipartFile | undefined> {
  try {
    const part = await request.file({ limits: { fileSize: maxBytes } });
    if (part) {
      await pipeline(part.file, createWriteStream(filePath));
    }
    return part;
  } catch (error) {
    // A browser reads the response only after it has sent the whole body, so the rest is discarded.
    request.raw.unpipe().resume();
    if (isFileSystemError(error)) {
      throw error;
    }
    return undefined;
  }
}

function isFileSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}
