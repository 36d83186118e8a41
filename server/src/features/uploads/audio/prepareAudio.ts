import { ALL_FORMATS, FilePathSource, HLS, Input, Logging, LogLevel } from 'mediabunny';

import type { PreparedFile, UploadPaths } from '../preparedFile';
import { compressToAac } from './compressToAac';
import { inspectAudio } from './inspectAudio';

/** A playlist refers to other files, which an upload must not be able to read. */
const SELF_CONTAINED_FORMATS = ALL_FORMATS.filter((format) => format !== HLS);

// Mediabunny's warnings would bypass the server's structured log.
Logging.level = LogLevel.Silent;

/** Accepts MP3 and AAC unchanged, and compresses WAV. */
export async function prepareAudio(
  { inputPath, outputPath }: UploadPaths,
  signal?: AbortSignal,
): Promise<PreparedFile> {
  const input = new Input({
    source: new FilePathSource(inputPath),
    formats: SELF_CONTAINED_FORMATS,
  });
  try {
    const { extension, ...details } = await inspectAudio(input, inputPath);
    if (extension !== 'wav') {
      return { ...details, extension, path: inputPath };
    }
    await compressToAac(input, outputPath, signal);
    return { ...details, extension: 'm4a', path: outputPath };
  } finally {
    input.dispose();
  }
}
