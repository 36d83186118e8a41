import { buildPath } from '@stillpond/contract/route';
import { mediaRoutes } from '@stillpond/contract/routes/media';

export function getMediaUrl(key: string): string {
  return buildPath(mediaRoutes.getFile, { key });
}
