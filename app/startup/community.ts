import { draftStore } from '../stores/community/draftStore';
import { feedStore } from '../stores/community/feedStore';
import { messageStore } from '../stores/community/messageStore';
import type { StartupTask } from '../types/startup';
import { combineSubscriptions } from '../utils/subscriptions';

export const communityStartup: StartupTask = {
  start: () =>
    combineSubscriptions(
      draftStore.watchOwner(),
      feedStore.watchOwner(),
      messageStore.watchOwner(),
    ),
};
