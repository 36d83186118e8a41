import type { FakeServer } from '../FakeServer';

/** Returns the state that tests may read and change. */
export function registerSyncHandlers(server: FakeServer) {
  return { server };
}
