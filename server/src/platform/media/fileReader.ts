import { createReadStream, type ReadStream } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import type { ServerResponse } from 'node:http';

import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../clock';

const MAX_OPEN_FILES = 100;
const MAX_BUFFERED_BYTES = 256 * 1024;
const MAX_POOLED_BUFFERS = 32;

/** V8 lets tens of megabytes of discarded buffers build up before it collects them. */
const bufferPool: Buffer[] = [];

/** Players ask for many small ranges. With the file kept open, each costs one system call. */
const openFiles = new LRUCache<string, { handle: FileHandle; size: number }>({
  max: MAX_OPEN_FILES,
  ttl: MINUTE_MS,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  async fetchMethod(filePath) {
    const handle = await open(filePath);
    return { handle, size: (await handle.stat()).size };
  },
  dispose: ({ handle }) => void handle.close(),
});

/** `filePath` must name a file that never changes. */
export async function getFileSize(filePath: string): Promise<number> {
  return (await openFiles.forceFetch(filePath)).size;
}

/** `end` is inclusive. A large range is streamed; a buffer is valid until `response` finishes. */
export async function readFileRange(
  filePath: string,
  { start, end }: { start: number; end: number },
  response: ServerResponse,
): Promise<Buffer | ReadStream> {
  const length = end - start + 1;
  if (length > MAX_BUFFERED_BYTES) {
    return createReadStream(filePath, { start, end });
  }
  const { handle } = await openFiles.forceFetch(filePath);
  const { buffer, bytesRead } = await handle.read(acquireBuffer(response), 0, length, start);
  return buffer.subarray(0, bytesRead);
}

function acquireBuffer(response: ServerResponse): Buffer {
  const buffer = bufferPool.pop() ?? Buffer.allocUnsafe(MAX_BUFFERED_BYTES);
  response.once('finish', () => {
    if (bufferPool.length < MAX_POOLED_BUFFERS) {
      bufferPool.push(buffer);
    }
  });
  return buffer;
}
