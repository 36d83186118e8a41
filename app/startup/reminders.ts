import { subscribeToForeground } from '../services/appLifecycle';
import { runInBackground } from '../services/crashService';
import { useContentStore } from '../stores/contentStore';
import { profileStore } from '../stores/recordStores';
import { applyReminderSchedules } from '../stores/reminderScheduling';
import { loadReminderSettings } from '../stores/reminderStore';
import { useSessionStore } from '../stores/sessionStore';
import type { StartupTask } from '../types/startup';
import { combineSubscriptions } from '../utils/subscriptions';

function applySchedulesInBackground(): void {
  runInBackground(applyReminderSchedules(), 'applyReminderSchedules');
}

export const remindersStartup: StartupTask = {
  load: loadReminderSettings,
  start() {
    applySchedulesInBackground();
    return combineSubscriptions(
      subscribeToForeground(applySchedulesInBackground),
      profileStore.subscribe(applySchedulesInBackground),
      useContentStore.subscribe(applySchedulesInBackground),
      useSessionStore.subscribe(applySchedulesInBackground),
    );
  },
};
