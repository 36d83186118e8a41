import { stat } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';

import { createUnsupportedFileError, type PreparedFile, type UploadPaths } from './preparedFile';
import { readBytes } from './readBytes';

/** PDF readers look for the end-of-file marker within this distance of the end. */
const TRAILER_SEARCH_BYTES = 1024;

export async function prepareHandout({ inputPath }: UploadPaths): Promise<PreparedFile> {
  const fileType = await fileTypeFromFile(inputPath).catch(() => undefined);
  if (fileType?.ext !== 'pdf') {
    throw createUnsupportedFileError(
      'This is not a PDF. Please use “Save as PDF” in the program that made it.',
    );
  }

  const { size } = await stat(inputPath);
  const trailer = await readBytes(
    inputPath,
    Math.max(0, size - TRAILER_SEARCH_BYTES),
    TRAILER_SEARCH_BYTES,
  );
  if (!trailer.includes('%%EOF')) {
    throw createUnsupportedFileError(
      'This PDF is damaged or incomplete. Please save or copy it again.',
    );
  }
  return { path: inputPath, extension: 'pdf' };
}
