import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Selectable } from 'kysely';

import type { MediaFiles } from '../database/schema';
import type { Server } from '../server';

const KEY_DIGEST_LENGTH = 32;

const CONTENT_TYPES = {
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  pdf: 'application/pdf',
};

export type MediaFile = Selectable<MediaFiles>;

export interface MediaFormat {
  extension: keyof typeof CONTENT_TYPES;
  /** For audio. */
  durationSec?: number;
}

export function getContentType(key: string): string {
  const entry = Object.entries(CONTENT_TYPES).find(([extension]) => key.endsWith(`.${extension}`));
  return entry?.[1] ?? 'application/octet-stream';
}

/** Streams `source` to disk and stores it as `storeTemporaryFile` does. */
export function storeMedia(
  context: Pick<Server, 'db' | 'media' | 'clock'>,
  source: Readable,
  format: MediaFormat,
): Promise<MediaFile> {
  return context.media.withTemporaryFile(async (temporaryPath) => {
    await pipeline(source, createWriteStream(temporaryPath));
    return storeTemporaryFile(context, temporaryPath, format);
  });
}

/**
 * Stores a file from `media.withTemporaryFile` under a key derived from its contents. Call it
 * outside any transaction: the row must outlive a rollback, or the sweep cannot find the file.
 */
export async function storeTemporaryFile(
  { db, media, clock }: Pick<Server, 'db' | 'media' | 'clock'>,
  temporaryPath: string,
  { extension, durationSec }: MediaFormat,
): Promise<MediaFile> {
  const { sha256, md5, bytes } = await digestFile(temporaryPath);
  const key = `${sha256.slice(0, KEY_DIGEST_LENGTH)}.${extension}`;
  const storedAt = clock.now();
  const mediaFile = await db
    .insertInto('mediaFiles')
    .values({ key, bytes, md5, contentType: CONTENT_TYPES[extension], durationSec, storedAt })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ storedAt }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await media.commit(temporaryPath, key);
  return mediaFile;
}

async function digestFile(
  filePath: string,
): Promise<{ sha256: string; md5: string; bytes: number }> {
  const sha256 = createHash('sha256');
  // MD5 is the digest that phones can compute natively to check a download.
  const md5 = createHash('md5');
  const stream = createReadStream(filePath);
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    sha256.update(chunk);
    md5.update(chunk);
  }
  return { sha256: sha256.digest('hex'), md5: md5.digest('hex'), bytes: stream.bytesRead };
}
