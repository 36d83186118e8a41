import type { Unsubscribe } from '../../types/subscription';
import { findPlayable, getPractice } from '../../utils/practice/playable';
import { combineSubscriptions } from '../../utils/subscriptions';
import { getToday, useClockStore } from '../clockStore';
import { useContentStore } from '../contentStore';
import { getRecordScope, subscribeToOwnerChange } from '../records/recordScopeStore';
import { discardPractice } from './activePractice';
import { selectIsCompleted, usePlaybackStore } from './playbackStore';

/** Nobody wants the last seconds of yesterday's completed practice in place of today's. */
function discardExpiredPractice(): void {
  const state = usePlaybackStore.getState();
  if (!state.practice || state.status !== 'paused') {
    return;
  }
  const { playable, session } = state.practice;
  const { tracks } = useContentStore.getState();
  const isRemoved = tracks.length > 0 && !findPlayable(getPractice(playable), tracks);
  if (isRemoved || (selectIsCompleted(state) && session.date !== getToday())) {
    discardPractice();
  }
}

/** A guest's practice follows them into their account. A member's never passes to anyone else. */
function watchOwner(): Unsubscribe {
  let { ownerEmail } = getRecordScope();
  return subscribeToOwnerChange(() => {
    if (ownerEmail !== null) {
      discardPractice();
    }
    ownerEmail = getRecordScope().ownerEmail;
  });
}

/** Drops the active practice once it should no longer be continued. */
export function watchPracticeExpiry(): Unsubscribe {
  discardExpiredPractice();
  return combineSubscriptions(
    useClockStore.subscribe(discardExpiredPractice),
    useContentStore.subscribe(discardExpiredPractice),
    watchOwner(),
  );
}
