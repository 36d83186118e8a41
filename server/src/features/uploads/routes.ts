import multipart from '@fastify/multipart';
import {
  type Upload,
  type UploadKind,
  uploadRoutes,
} from '@stillpond/contract/routes/admin/uploads';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../../platform/errors';
import { registerRoute } from '../../platform/http/registerRoute';
import { storeTemporaryFile } from '../../platform/media/mediaFiles';
import type { Server } from '../../platform/server';
import type { FilePreparer } from './preparedFile';
import { receiveFile } from './receiveFile';
import { deriveTitle } from './title';

/** The codecs are large, so a process loads each of them on its first upload of that kind. */
const PREPARERS: Record<UploadKind, FilePreparer> = {
  audio: async (paths, signal) =>
    (await import('./audio/prepareAudio')).prepareAudio(paths, signal),
  image: async (paths) => (await import('./prepareImage')).prepareImage(paths),
  handout: async (paths) => (await import('./prepareHandout')).prepareHandout(paths),
};

export async function registerUploadRoutes(server: Server): Promise<void> {
  // The plugin has a scope of its own, so that no other route accepts multipart bodies.
  await server.http.register(async (http) => {
    await http.register(multipart, { limits: { files: 1, fields: 0 }, throwFileSizeLimit: false });
    for (const kind of ['audio', 'image', 'handout'] as const) {
      registerRoute({ ...server, http }, uploadRoutes[kind], ({ request, reply }) =>
        storeUpload(server, request, kind, createDisconnectSignal(reply)),
      );
    }
  });
}

/** `request.signal` does not serve, because it aborts as soon as the body has been read. */
function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const reason = new ApiError('invalid_request', 'The upload was cancelled.');
  reply.raw.once('close', () => controller.abort(reason));
  return controller.signal;
}

function storeUpload(
  server: Pick<Server, 'db' | 'media' | 'clock'>,
  request: FastifyRequest,
  kind: UploadKind,
  signal: AbortSignal,
): Promise<Upload> {
  return server.media.withTemporaryFile(async (inputPath) => {
    const fileName = await receiveFile(request, kind, inputPath);
    return server.media.withTemporaryFile(async (outputPath) => {
      const prepared = await PREPARERS[kind]({ inputPath, outputPath }, signal);
      signal.throwIfAborted();
      const { key, durationSec } = await storeTemporaryFile(server, prepared.path, prepared);
      return { key, durationSec, title: deriveTitle(prepared.title, fileName) };
    });
  });
}
