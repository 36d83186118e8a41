import { createListSchema } from '@stillpond/contract/fields';
import { type Thread, threadSchema } from '@stillpond/contract/records/community';
import type { NewThread } from '@stillpond/contract/routes/community';

import { createThread, fetchFeedPage, setBlocked } from '../../services/communityService';
import { runInBackground } from '../../services/crashService';
import { appendPage, fetchPages, type Page } from '../../utils/paging';
import { createOwnedStore } from './createOwnedStore';
import { guardRequest } from './memberAccess';

export const FEED_FILTERS = ['all', 'group'] as const;
export type FeedFilter = (typeof FEED_FILTERS)[number];

const STORED_THREAD_COUNT = 20;

/** A feed for each filter that has been opened. */
export const feedStore = createOwnedStore('feeds', createListSchema(threadSchema), trimFeed);

/** The next refresh restores the cursor. */
function trimFeed({ items }: Page<Thread>): Page<Thread> {
  return { items: items.slice(0, STORED_THREAD_COUNT) };
}

function fetchPage(filter: FeedFilter, cursor?: string): Promise<Page<Thread>> {
  return guardRequest(fetchFeedPage({ audience: filter === 'all' ? undefined : filter, cursor }));
}

function saveFeed(filter: FeedFilter, feed: Page<Thread>): void {
  runInBackground(feedStore.saveValue(filter, feed), 'saveFeed');
}

function updateFeeds(
  update: (threads: Thread[]) => Thread[],
  filters: readonly FeedFilter[] = FEED_FILTERS,
): void {
  for (const filter of filters) {
    const feed = feedStore.getValue(filter);
    if (feed) {
      saveFeed(filter, { ...feed, items: update(feed.items) });
    }
  }
}

/** Fetches as many threads as are loaded, so that the list keeps its scroll position. */
export async function refreshFeed(filter: FeedFilter): Promise<void> {
  const feed = feedStore.getValue(filter);
  const newFeed = await fetchPages((cursor) => fetchPage(filter, cursor), feed?.items.length ?? 0);
  // The response may predate a change that was made while it was in flight.
  if (feed !== feedStore.getValue(filter)) {
    return refreshFeed(filter);
  }
  saveFeed(filter, newFeed);
}

export async function loadOlderThreads(filter: FeedFilter): Promise<void> {
  const cursor = feedStore.getValue(filter)?.nextCursor;
  if (cursor === undefined) {
    return;
  }
  const page = await fetchPage(filter, cursor);
  const feed = feedStore.getValue(filter);
  if (feed?.nextCursor === cursor) {
    saveFeed(filter, appendPage(feed, page));
  }
}

/** Forgets the older pages, so that the next visit refreshes only the first. */
export function trimFeeds(): void {
  for (const filter of FEED_FILTERS) {
    const feed = feedStore.getValue(filter);
    if (feed) {
      saveFeed(filter, trimFeed(feed));
    }
  }
}

export function findFeedThread(threadId: string): Thread | undefined {
  const threads = FEED_FILTERS.flatMap((filter) => feedStore.getValue(filter)?.items ?? []);
  return threads.find(({ id }) => id === threadId);
}

export function replaceFeedThread(thread: Thread): void {
  updateFeeds((threads) => threads.map((other) => (other.id === thread.id ? thread : other)));
}

export function removeFeedThread(threadId: string): void {
  updateFeeds((threads) => threads.filter(({ id }) => id !== threadId));
}

export async function postThread(newThread: NewThread): Promise<Thread> {
  const thread = await guardRequest(createThread(newThread));
  removeFeedThread(thread.id);
  updateFeeds(
    (threads) => [
      ...threads.filter(({ pinned }) => pinned),
      thread,
      ...threads.filter(({ pinned }) => !pinned),
    ],
    thread.audience === 'group' ? FEED_FILTERS : ['all'],
  );
  return thread;
}

export async function blockMember(memberId: string): Promise<void> {
  await guardRequest(setBlocked(memberId, true));
  updateFeeds((threads) => threads.filter(({ authorId }) => authorId !== memberId));
}
