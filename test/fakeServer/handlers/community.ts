import type { FakeServer } from '../FakeServer';

/** Returns the state that tests may read and change. */
export function registerCommunityHandlers(server: FakeServer) {
  return { server };
}
