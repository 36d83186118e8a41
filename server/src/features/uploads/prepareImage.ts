import { writeFile } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

import { createUnsupportedFileError, type PreparedFile, type UploadPaths } from './preparedFile';

const READABLE_EXTENSIONS = ['jpg', 'png', 'apng', 'webp', 'gif', 'tif', 'avif'];
export const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 82;

const MESSAGES = {
  heic: 'This photo is in Apple’s HEIC format. Please export it from Photos as a JPEG, and upload that.',
  unknownFormat: 'This is not a photo that we can read. Please choose a JPEG, PNG or WebP file.',
  damaged: 'This photo is damaged or incomplete. Please save or copy it again.',
};

// Each input is read once, so libvips' cache would only hold memory and open files.
sharp.cache(false);

/** Converts a photo to an upright, phone-sized JPEG with no metadata, and so no location. */
export async function prepareImage({ inputPath, outputPath }: UploadPaths): Promise<PreparedFile> {
  const fileType = await fileTypeFromFile(inputPath).catch(() => undefined);
  if (fileType?.ext === 'heic') {
    throw createUnsupportedFileError(MESSAGES.heic);
  }
  if (!READABLE_EXTENSIONS.includes(fileType?.ext ?? '')) {
    throw createUnsupportedFileError(MESSAGES.unknownFormat);
  }
  await writeFile(outputPath, await convertToJpeg(inputPath));
  return { path: outputPath, extension: 'jpg' };
}

async function convertToJpeg(inputPath: string): Promise<Buffer> {
  try {
    return await sharp(inputPath, { autoOrient: true, failOn: 'error' })
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw createUnsupportedFileError(MESSAGES.damaged);
  }
}
