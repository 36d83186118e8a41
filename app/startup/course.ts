import { runInBackground } from '../services/crashService';
import { useContentStore } from '../stores/contentStore';
import { ensureProfile } from '../stores/enrolment';
import { profileStore } from '../stores/recordStores';
import type { StartupTask } from '../types/startup';
import { combineSubscriptions } from '../utils/subscriptions';

function ensureProfileInBackground(): void {
  runInBackground(ensureProfile(), 'ensureProfile');
}

export const courseStartup: StartupTask = {
  load: profileStore.load,
  start() {
    // Signing in or out can leave a person with courses but no profile.
    ensureProfileInBackground();
    return combineSubscriptions(
      profileStore.subscribe(ensureProfileInBackground),
      useContentStore.subscribe(ensureProfileInBackground),
    );
  },
};
