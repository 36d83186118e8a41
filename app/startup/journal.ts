import { subscribeToForeground } from '../services/appLifecycle';
import { loadJournalLock, lockJournalOnBackground } from '../stores/journal/lockStore';
import { loadShareReceipts, syncReviewShares } from '../stores/journal/reviewShareStore';
import { subscribeToReconnect } from '../stores/networkStore';
import { getRecordScope, subscribeToOwnerChange } from '../stores/records/recordScopeStore';
import type { StartupTask } from '../types/startup';
import type { Unsubscribe } from '../types/subscription';
import { combineSubscriptions } from '../utils/subscriptions';

/** Syncs the current person's shares now, and after each change to their reviews. */
function watchReviews(): Unsubscribe {
  syncReviewShares();
  return getRecordScope().replicas.surveys.subscribe(syncReviewShares);
}

export const journalStartup: StartupTask = {
  async load() {
    await Promise.all([loadJournalLock(), loadShareReceipts()]);
  },
  start() {
    let stopWatchingReviews = watchReviews();
    return combineSubscriptions(
      lockJournalOnBackground(),
      subscribeToForeground(syncReviewShares),
      subscribeToReconnect(syncReviewShares),
      subscribeToOwnerChange(() => {
        stopWatchingReviews();
        stopWatchingReviews = watchReviews();
      }),
      () => stopWatchingReviews(),
    );
  },
};
