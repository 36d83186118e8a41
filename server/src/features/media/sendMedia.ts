import type { FastifyReply } from 'fastify';
import parseRange, { type Range } from 'range-parser';

import { ApiError, getErrorCode } from '../../platform/errors';
import { createNotFoundError } from '../../platform/http/errorHandler';
import { getFileSize, readFileRange } from '../../platform/media/fileReader';
import { getContentType } from '../../platform/media/mediaFiles';
import type { MediaStore } from '../../platform/media/mediaStore';

const UNSATISFIABLE_RANGE = -1;

/** A key's contents never change, so the key is the ETag and `If-Range` always holds. */
export async function sendMedia(
  reply: FastifyReply,
  media: MediaStore,
  key: string,
): Promise<FastifyReply> {
  const { range: rangeHeader = '', 'if-none-match': knownEtags = '' } = reply.request.headers;
  const filePath = media.getPath(key);
  const size = await getFileSize(filePath).catch((error: unknown) => {
    throw getErrorCode(error) === 'ENOENT' ? createNotFoundError() : error;
  });
  const range = selectRange(rangeHeader, size);

  reply.type(getContentType(key)).headers({
    'accept-ranges': 'bytes',
    'cache-control': 'private, max-age=86400, immutable',
    etag: `"${key}"`,
  });
  if (knownEtags.includes(key)) {
    return reply.status(304).send();
  }

  const { start, end } = range ?? { start: 0, end: size - 1 };
  const contents = await readFileRange(filePath, { start, end }, reply.raw);
  if (range) {
    reply.status(206).header('content-range', `bytes ${start}-${end}/${size}`);
  }
  return reply.header('content-length', end - start + 1).send(contents);
}

/** As HTTP allows, a header that is malformed or asks for several ranges gets the whole file. */
function selectRange(header: string, size: number): Range | undefined {
  // range-parser would refuse a suffix that is longer than the file.
  if (Number(/^bytes=-(\d+)$/.exec(header)?.[1]) > size) {
    return { start: 0, end: size - 1 };
  }
  const ranges = parseRange(size, header, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    throw new ApiError('range_not_satisfiable', 'That range is outside the file.', {
      headers: { 'content-range': `bytes */${size}` },
    });
  }
  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isSingleRange ? ranges[0] : undefined;
}
