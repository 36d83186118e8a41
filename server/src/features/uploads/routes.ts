import multipart from '@fastify/multipart';
import {
  type Upload,
  type UploadKind,
  uploadRoutes,
} from '@stillpond/contract/routes/admin/uploads';
import type { FastifyRequest } from 'fastify';

import { registerRoute } from '../../platform/http/registerRoute';
import { storeTemporaryFile } from '../../platform/media/mediaFiles';
import type { Server } from '../../platform/server';
import type { PreparedFile, UploadPaths } from './preparedFile';
import { receiveFile } from './receiveFile';
import { deriveTitle } from './title';

/** The codecs are large, so a process loads each of them on its first upload of that kind. */
const PREPARERS: Record<UploadKind, (paths: UploadPaths) => Promise<PreparedFile>> = {
  audio: async (paths) => (await import('./audio/prepareAudio')).prepareAudio(paths),
  image: async (paths) => (await import('./prepareImage')).prepareImage(paths),
  handout: async (paths) => (await import('./prepareHandout')).prepareHandout(paths),
};

export async function registerUploadRoutes(server: Server): Promise<void> {
  // The plugin has a scope of its own, so that no other route accepts multipart bodies.
  await server.http.register(async (http) => {
    await http.register(multipart, { limits: { files: 1, fields: 0 }, throwFileSizeLimit: false });
    for (const kind of ['audio', 'image', 'handout'] as const) {
      registerRoute({ ...server, http }, uploadRoutes[kind], ({ request }) =>
        storeUpload(server, request, kind),
      );
    }
  });
}

function storeUpload(
  server: Pick<Server, 'db' | 'media' | 'clock'>,
  request: FastifyRequest,
  kind: UploadKind,
): Promise<Upload> {
  return server.media.withTemporaryFile(async (inputPath) => {
    const fileName = await receiveFile(request, kind, inputPath);
    return server.media.withTemporaryFile(async (outputPath) => {
      const prepared = await PREPARERS[kind]({ inputPath, outputPath });
      const { key, durationSec } = await storeTemporaryFile(server, prepared.path, prepared);
      return { key, durationSec, title: deriveTitle(prepared.title, fileName) };
    });
  });
}
