import type { DownloadRequest, DownloadStore } from '@stillpond/app/types/downloads';

export class FakeDownloadStore implements DownloadStore {
  /** The size of each complete file, by media key. */
  readonly files = new Map<string, number>();
  timerBytes: Uint8Array | null = null;
  /** Replace it to delay or fail downloads. */
  transferFile: (request: DownloadRequest) => Promise<void> = () => Promise.resolve();

  listFiles = async () => Array.from(this.files, ([key, sizeBytes]) => ({ key, sizeBytes }));

  downloadFile = async (request: DownloadRequest) => {
    await new Promise((resolve, reject) => {
      request.signal.addEventListener('abort', () => reject(new Error('Cancelled')));
      this.transferFile(request).then(resolve, reject);
    });
    this.files.set(request.key, request.sizeBytes);
  };

  getFileUri = async (key: string) => (this.files.has(key) ? `file:///downloads/${key}` : null);

  removeFile = async (key: string) => void this.files.delete(key);

  writeTimerFile = async (bytes: Uint8Array) => {
    this.timerBytes = bytes;
    return 'file:///cache/timer.mp3';
  };
}
