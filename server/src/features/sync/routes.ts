import { syncRoutes } from '@stillpond/contract/routes/sync';

import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { loadDataKey } from './dataKey';
import { clearCollection, deleteExpiredCursors } from './queries';
import { syncRecords } from './syncRecords';

export async function registerSyncRoutes(server: Server): Promise<void> {
  const { db, clock, config, http, jobs } = server;
  const context = { db, clock, log: http.log, dataKey: await loadDataKey(db, config.secretKey) };

  registerRoute(server, syncRoutes.syncCollection, ({ caller, params, body }) =>
    syncRecords(context, { memberId: caller.member.id, collection: params.collection }, body),
  );

  registerRoute(server, syncRoutes.clearCollection, async ({ caller, params, body }) => {
    const owner = { memberId: caller.member.id, collection: params.collection };
    await db.transaction().execute((db) => clearCollection(db, owner, body.cursor));
    return {};
  });

  jobs.addSweep('sync_cursors', () => deleteExpiredCursors(db, clock.now()));
}
