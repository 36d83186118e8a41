import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../errors';

/** Inside the media directory, so that moving a finished file into place is atomic. */
const TEMPORARY_DIRECTORY_NAME = '.incoming';

/** The media directory, which every server process mounts. */
export class MediaStore {
  private readonly temporaryDirectory: string;

  private constructor(readonly directory: string) {
    this.temporaryDirectory = path.join(directory, TEMPORARY_DIRECTORY_NAME);
  }

  static async open(directory: string): Promise<MediaStore> {
    const store = new MediaStore(directory);
    try {
      await mkdir(store.temporaryDirectory, { recursive: true });
      await access(directory, constants.W_OK);
    } catch (cause) {
      const message = `Cannot write to ${directory}: set MEDIA_DIR to a writable directory.`;
      throw new OperatorError(message, { cause });
    }
    return store;
  }

  getPath(key: string): string {
    return path.join(this.directory, key);
  }

  /** Gives `use` an unused path, and afterwards deletes whatever is left there. */
  async withTemporaryFile<Result>(use: (filePath: string) => Promise<Result>): Promise<Result> {
    const filePath = path.join(this.temporaryDirectory, randomUUID());
    try {
      return await use(filePath);
    } finally {
      await rm(filePath, { force: true, recursive: true });
    }
  }

  /** Moves a temporary file to `key`. It is flushed first, so a key never names part of a file. */
  async commit(temporaryPath: string, key: string): Promise<void> {
    const file = await open(temporaryPath, 'r+');
    await file.sync().finally(() => file.close());
    await rename(temporaryPath, this.getPath(key));
  }

  async remove(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true });
  }

  /** Deletes what killed processes left behind. */
  async removeTemporaryFiles(modifiedBefore: Date): Promise<void> {
    for (const name of await readdir(this.temporaryDirectory)) {
      const filePath = path.join(this.temporaryDirectory, name);
      const { mtime } = await stat(filePath);
      if (mtime < modifiedBefore) {
        await rm(filePath, { force: true, recursive: true });
      }
    }
  }
}
