import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

/** Reads up to `length` bytes from `offset`. */
export function readBytes(filePath: string, offset: number, length: number): Promise<Buffer> {
  return buffer(createReadStream(filePath, { start: offset, end: offset + length - 1 }));
}
