import { ApiError } from '../../platform/errors';
import type { MediaFormat } from '../../platform/media/mediaFiles';

export interface UploadPaths {
  /** The file as it was received. */
  inputPath: string;
  /** An unused path for a converted copy. */
  outputPath: string;
}

/** An upload that has been checked, and converted where necessary. */
export interface PreparedFile extends MediaFormat {
  /** One of the `UploadPaths`. */
  path: string;
  /** The title in the file's tags. */
  title?: string;
}

/** @param signal Stops a long conversion. */
export type FilePreparer = (paths: UploadPaths, signal?: AbortSignal) => Promise<PreparedFile>;

export function createUnsupportedFileError(message: string): ApiError {
  return new ApiError('unsupported_media', message);
}
