import { mediaRoutes } from '@stillpond/contract/routes/media';

import { getServices } from './appServices';

/** A signed URL that needs no header. It expires, so create it on use and never store it. */
export async function createMediaUrl(key: string): Promise<string> {
  const { api } = getServices();
  const { path } = await api.request(mediaRoutes.createLink, { params: { key } });
  return api.resolveUrl(path);
}
