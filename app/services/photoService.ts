import { buildPath } from '@stillpond/contract/route';
import { mediaRoutes } from '@stillpond/contract/routes/media';
import { Image, type ImageSource } from 'expo-image';

import { getServices } from './appServices';

/** The cache keeps the whole file, so a prefetch need only decode a thumbnail. */
const PREFETCH_DECODE_OPTIONS = { maxWidth: 32, maxHeight: 32 };

/** Unlike a signed link, this URL never changes, so expo-image finds it in its disk cache offline. */
export function getPhotoSource(imageKey: string, token: string): ImageSource {
  return {
    uri: getServices().api.resolveUrl(buildPath(mediaRoutes.getFile, { key: imageKey })),
    headers: { Authorization: `Bearer ${token}` },
  };
}

export async function prefetchPhoto(imageKey: string, token: string): Promise<void> {
  const image = await Image.loadAsync(getPhotoSource(imageKey, token), PREFETCH_DECODE_OPTIONS);
  image.release();
}
