import sharp from 'sharp';

import type { PreparedFile, UploadPaths } from '../uploads/preparedFile';
import { MAX_SIDE_PIXELS, prepareImage } from '../uploads/prepareImage';

/**
 * Converts a picture as an upload is converted, unless it is already fit for a phone. Encoding it
 * again would lose quality with each export and import.
 */
export async function preparePackImage(paths: UploadPaths): Promise<PreparedFile> {
  const extension = await getReadyExtension(paths.inputPath).catch(() => null);
  return extension ? { path: paths.inputPath, extension } : prepareImage(paths);
}

async function getReadyExtension(filePath: string): Promise<'jpg' | 'webp' | null> {
  const image = sharp(filePath, { failOn: 'error' });
  const { format, width, height, exif, xmp, iptc } = await image.metadata();
  const mayHoldLocation = Boolean(exif ?? xmp ?? iptc);
  if (mayHoldLocation || Math.max(width, height) > MAX_SIDE_PIXELS) {
    return null;
  }
  // Decoding rejects for a truncated file.
  await image.raw().toBuffer();
  if (format === 'jpeg') {
    return 'jpg';
  }
  return format === 'webp' ? format : null;
}
