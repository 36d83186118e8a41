import { getServices } from '../services/appServices';
import { migrateStorage } from '../services/storage/migrations';
import { watchClock } from '../stores/clockStore';
import { watchInvitations } from '../stores/invitationStore';
import { watchNetwork } from '../stores/networkStore';
import { loadSession } from '../stores/sessionStore';
import type { StartupTask } from '../types/startup';
import type { Unsubscribe } from '../types/subscription';
import { combineSubscriptions } from '../utils/subscriptions';
import { communityStartup } from './community';
import { contentStartup } from './content';
import { courseStartup } from './course';
import { journalStartup } from './journal';
import { playerStartup } from './player';
import { remindersStartup } from './reminders';
import { settingsStartup } from './settings';
import { syncStartup } from './sync';

/** A task may rely on those that precede it. */
const STARTUP_TASKS: StartupTask[] = [
  { start: watchClock },
  { start: watchNetwork },
  { load: loadSession, start: watchInvitations },
  settingsStartup,
  contentStartup,
  syncStartup,
  courseStartup,
  playerStartup,
  journalStartup,
  remindersStartup,
  communityStartup,
];

/** Resolves when the first screen can be drawn. It never waits for the network. */
export async function startApp(): Promise<Unsubscribe> {
  await migrateStorage(getServices().keyValueStore);
  for (const { load } of STARTUP_TASKS) {
    await load?.();
  }
  return combineSubscriptions(...STARTUP_TASKS.flatMap(({ start }) => start?.() ?? []));
}
