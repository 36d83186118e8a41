export interface DownloadedFile {
  /** The file's media key. */
  key: string;
  sizeBytes: number;
}

export interface DownloadRequest extends DownloadedFile {
  url: string;
  md5: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** The audio files on the device. */
export interface DownloadStore {
  /** Lists complete files only. */
  listFiles: () => Promise<DownloadedFile[]>;
  /**
   * Keeps the file only if its size and digest match the request's.
   * Rejects with a `StorageError` when free space is the cause.
   */
  downloadFile: (request: DownloadRequest) => Promise<void>;
  /** Resolves to null when there is no such file. The URI is valid until the app exits. */
  getFileUri: (key: string) => Promise<string | null>;
  removeFile: (key: string) => Promise<void>;
  /** Replaces the timer's MP3 file, which `listFiles` leaves out, and resolves to its URI. */
  writeTimerFile: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
}
