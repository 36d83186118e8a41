import type { Unsubscribe } from './subscription';

export interface StartupTask {
  /** Runs before the first screen, so it reads only what Home needs and never uses the network. */
  load?: () => Promise<void>;
  /** Starts the subject's subscriptions and background work, once everything is loaded. */
  start?: () => Unsubscribe;
}
