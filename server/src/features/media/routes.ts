import { mediaRoutes } from '@stillpond/contract/routes/media';
import type { FastifyRequest } from 'fastify';

import { authenticateRequest, getBearerToken } from '../../platform/auth/authenticate';
import { findStaffCaller } from '../../platform/auth/staffSessions';
import { createNotFoundError } from '../../platform/http/errorHandler';
import { registerRoute, registerRouteWithAuthenticator } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import type { Catalog } from '../content/catalog';
import { sendMedia } from './sendMedia';
import { createSignedLink, hasValidSignature } from './signedLinks';
import { deleteUnusedMedia } from './sweep';

export function registerMediaRoutes(server: Server, catalog: Catalog): void {
  registerRouteWithAuthenticator(
    server,
    mediaRoutes.getFile,
    (request) => assertMayReadFile(server, catalog, request),
    ({ params, reply }) => sendMedia(reply, server.media, params.key),
  );

  registerRoute(server, mediaRoutes.createLink, async ({ caller, params }) => {
    if (!(await catalog.includesMedia(caller, params.key))) {
      throw createNotFoundError();
    }
    return createSignedLink(server, params.key);
  });

  server.jobs.addSweep('media', () => deleteUnusedMedia(server));
}

/** Admits a signed link, a member of staff, or a participant whose content uses the file. */
async function assertMayReadFile(
  server: Server,
  catalog: Catalog,
  request: FastifyRequest,
): Promise<void> {
  const { key } = request.params as { key: string };
  if (getBearerToken(request) === null) {
    if (hasValidSignature(server, key, request.query)) {
      return;
    }
    if (await findStaffCaller(server, request)) {
      return;
    }
  }
  const caller = await authenticateRequest(server, request, 'participant');
  if (!(await catalog.includesMedia(caller, key))) {
    throw createNotFoundError();
  }
}
