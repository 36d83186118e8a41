import { PassThrough } from 'node:stream';

import {
  type ImportEvent,
  starterLibraryRoutes,
} from '@stillpond/contract/routes/admin/starterLibrary';
import type { FastifyBaseLogger } from 'fastify';

import { STARTER_PACK_DIRECTORY } from '../../paths';
import { writeAuditEntry } from '../../platform/admin/auditLog';
import type { StaffCaller } from '../../platform/auth/callers';
import { ApiError } from '../../platform/errors';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { importPack } from '../packs/importPack';
import { readPackManifest } from '../packs/readPack';

const FAILED_MESSAGE = 'The import did not finish. It is safe to try again.';

export function registerStarterLibraryRoutes(server: Server): void {
  registerRoute(server, starterLibraryRoutes.get, () => readPackManifest(STARTER_PACK_DIRECTORY));

  registerRoute(server, starterLibraryRoutes.import, async ({ caller, request, reply }) => {
    const body = new PassThrough();
    // `x-accel-buffering` keeps nginx from holding the lines back until the end.
    reply.type('application/x-ndjson').header('x-accel-buffering', 'no').send(body);
    await runImport(server, { caller, log: request.log }, (event) =>
      body.write(`${JSON.stringify(event)}\n`),
    );
    body.end();
    return reply;
  });
}

/** Reports a failure as an event, because the response's status has already been sent. */
async function runImport(
  server: Pick<Server, 'db' | 'media' | 'clock'>,
  { caller, log }: { caller: StaffCaller; log: FastifyBaseLogger },
  sendEvent: (event: ImportEvent) => void,
): Promise<void> {
  try {
    const { name, createdCount } = await importPack(server, STARTER_PACK_DIRECTORY, (progress) =>
      sendEvent({ type: 'progress', ...progress }),
    );
    await writeAuditEntry(
      { db: server.db, caller, now: server.clock.now() },
      { action: 'imported', noun: 'library', label: name },
    );
    sendEvent({ type: 'done', createdCount });
  } catch (error) {
    log.error({ err: error }, 'Starter library import failed');
    sendEvent({
      type: 'failed',
      message: error instanceof ApiError ? error.message : FAILED_MESSAGE,
    });
  }
}
