import { createReadStream, type ReadStream } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';

import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../clock';

const MAX_OPEN_FILES = 100;
const MAX_BUFFERED_BYTES = 256 * 1024;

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

/** `end` is inclusive. A large range is streamed. */
export async function readFileRange(
  filePath: string,
  { start, end }: { start: number; end: number },
): Promise<Buffer | ReadStream> {
  const length = end - start + 1;
  if (length > MAX_BUFFERED_BYTES) return createReadStream(filePath, { start, end });
  const { handle } = await openFiles.forceFetch(filePath);
  const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, start);
  return buffer.subarray(0, bytesRead);
}
