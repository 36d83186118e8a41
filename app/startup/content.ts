import { subscribeToForeground } from '../services/appLifecycle';
import { runInBackground } from '../services/crashService';
import { loadContent } from '../stores/contentStore';
import { subscribeToReconnect } from '../stores/networkStore';
import { refreshContent } from '../stores/refreshStore';
import { useSessionStore } from '../stores/sessionStore';
import type { StartupTask } from '../types/startup';
import { combineSubscriptions } from '../utils/subscriptions';

function refreshInBackground(): void {
  runInBackground(refreshContent(), 'refreshContent');
}

export const contentStartup: StartupTask = {
  load: loadContent,
  start() {
    refreshInBackground();
    return combineSubscriptions(
      subscribeToForeground(refreshInBackground),
      subscribeToReconnect(refreshInBackground),
      useSessionStore.subscribe(({ generation }, previousSession) => {
        if (generation !== previousSession.generation) {
          refreshInBackground();
        }
      }),
    );
  },
};
