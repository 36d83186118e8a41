import { Directory, File, Paths } from 'expo-file-system';

import type { DownloadedFile, DownloadRequest, DownloadStore } from '../../types/downloads';
import { StorageError } from '../../utils/storageError';

/** Audio never takes the last free space, which the journal needs. */
const RESERVED_BYTES = 20 * 1024 * 1024;

function assertFreeSpace(sizeBytes: number, cause?: unknown): void {
  if (Paths.availableDiskSpace < sizeBytes + RESERVED_BYTES) {
    throw new StorageError(`Not enough free space for ${sizeBytes} bytes`, { cause });
  }
}

function removeIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

/** Rejects on abort by itself, because on Android a cancelled task may never settle. */
function transferFile({ url, signal, onProgress }: DownloadRequest, file: File): Promise<unknown> {
  const task = File.createDownloadTask(url, file, {
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The download was cancelled')));
    task.downloadAsync().then(resolve, reject);
  });
}

/** The directory is the only index. No path is stored, because iOS moves it in an update. */
export function createDownloadStore(): DownloadStore {
  const directory = new Directory(Paths.document, 'downloads');

  function listFiles(): DownloadedFile[] {
    const entries = directory.exists ? directory.list() : [];
    return entries.map(({ name, size }) => ({ key: name, sizeBytes: size ?? 0 }));
  }

  async function downloadFile(request: DownloadRequest): Promise<void> {
    const { key, sizeBytes, md5 } = request;
    assertFreeSpace(sizeBytes);
    // The system clears the cache, and with it a partial file that a killed app left behind.
    const file = new File(Paths.cache, `${key}.partial`);
    try {
      await transferFile(request, file);
      if (file.size !== sizeBytes || file.md5 !== md5) {
        throw new Error(`The download of "${key}" does not match its size and digest`);
      }
      directory.create({ idempotent: true });
      await file.move(new File(directory, key), { overwrite: true });
    } catch (error) {
      removeIfPresent(file);
      assertFreeSpace(sizeBytes, error);
      throw error;
    }
  }

  function getFileUri(key: string): string | null {
    const file = new File(directory, key);
    return file.exists ? file.uri : null;
  }

  function writeTimerFile(bytes: Uint8Array): string {
    const file = new File(Paths.cache, 'timer.mp3');
    try {
      file.create({ overwrite: true });
      file.write(bytes);
    } catch (error) {
      assertFreeSpace(bytes.length, error);
      throw error;
    }
    return file.uri;
  }

  return {
    downloadFile,
    listFiles: () => runAsync(listFiles),
    getFileUri: (key) => runAsync(() => getFileUri(key)),
    removeFile: (key) => runAsync(() => removeIfPresent(new File(directory, key))),
    writeTimerFile: (bytes) => runAsync(() => writeTimerFile(bytes)),
  };
}

/** Turns a synchronous file-system exception into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}
