import { FakeServer } from './FakeServer';
import { registerAccessHandlers } from './handlers/access';
import { registerAccountHandlers } from './handlers/accounts';
import { registerCommunityHandlers } from './handlers/community';
import { registerContentHandlers } from './handlers/content';
import { registerReviewHandlers } from './handlers/reviews';
import { registerSyncHandlers } from './handlers/sync';

export function createFakeServer() {
  const server = new FakeServer();
  registerAccessHandlers(server);
  registerContentHandlers(server);
  return Object.assign(server, {
    accounts: registerAccountHandlers(server),
    sync: registerSyncHandlers(server),
    community: registerCommunityHandlers(server),
    reviews: registerReviewHandlers(server),
  });
}
