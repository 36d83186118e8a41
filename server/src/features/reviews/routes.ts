import { reviewRoutes } from '@stillpond/contract/routes/reviews';

import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { toSharer } from './sharers';
import { deleteExpiredSharers, shareReview, withdrawReview } from './shares';

export function registerReviewRoutes(server: Server): void {
  const { clock, jobs } = server;

  registerRoute(server, reviewRoutes.share, ({ caller, body }) =>
    server.db.transaction().execute(async (db) => {
      const context = { db, sharer: toSharer(caller), groupId: caller.code.groupId };
      return { status: await shareReview({ ...context, now: clock.now() }, body) };
    }),
  );

  registerRoute(server, reviewRoutes.withdraw, ({ caller, body }) =>
    server.db.transaction().execute(async (db) => {
      const context = { db, sharer: toSharer(caller), groupId: caller.code.groupId };
      return { status: await withdrawReview(context, body) };
    }),
  );

  jobs.addSweep('review_sharers', () => deleteExpiredSharers(server.db, clock.now()));
}
