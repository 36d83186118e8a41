import { reviewRoutes, type SharedReview } from '@stillpond/contract/routes/reviews';

import type { FakeServer } from '../FakeServer';

/** Models one person's shares. Returns the state that tests may read and change. */
export function registerReviewHandlers(server: FakeServer) {
  const pendingByWeek = new Map<number, SharedReview>();
  const countedWeeks = new Set<number>();

  server.handle(reviewRoutes.share, ({ body, caller }) => {
    if (!caller.code.groupId) {
      return { status: 'notShared' as const };
    }
    if (countedWeeks.has(body.week)) {
      return { status: 'counted' as const };
    }
    pendingByWeek.set(body.week, body);
    return { status: 'pending' as const };
  });

  server.handle(reviewRoutes.withdraw, ({ body }) => {
    pendingByWeek.delete(body.week);
    return { status: countedWeeks.has(body.week) ? 'counted' : 'notShared' } as const;
  });

  return { pendingByWeek, countedWeeks };
}
