import { type InboxMessage, inboxRoutes } from '@stillpond/contract/routes/admin/inbox';
import { moderationRoutes } from '@stillpond/contract/routes/admin/moderation';
import type { ModeratedPost } from '@stillpond/contract/routes/admin/threads';

import { useRouteQuery } from '../../api/routeHooks';
import {
  WAITING_ITEMS_PER_SOURCE,
  type WaitingItem,
  type WaitingSource,
} from '../overview/waitingItems';
import { CATEGORY_LABELS, getMessageExcerpt } from './inbox/describeMessage';
import { describeFlag, getPostNoun, getPostPath } from './posts/describePost';

const OLDEST_FIRST = { order: 'asc', limit: WAITING_ITEMS_PER_SOURCE } as const;
const QUERY_OPTIONS = { refetchInterval: 30_000 };

export function useWaitingMessages(): WaitingSource {
  const query = { ...OLDEST_FIRST, status: 'open' } as const;
  const { data, error, refetch } = useRouteQuery(inboxRoutes.list, { query }, QUERY_OPTIONS);
  return { items: data?.items.map(toWaitingMessage), total: data?.total ?? 0, error, refetch };
}

export function useWaitingReports(): WaitingSource {
  const input = { query: OLDEST_FIRST };
  const { data, error, refetch } = useRouteQuery(moderationRoutes.listQueue, input, QUERY_OPTIONS);
  return { items: data?.items.map(toWaitingReport), total: data?.total ?? 0, error, refetch };
}

function toWaitingMessage(message: InboxMessage): WaitingItem {
  return {
    kind: CATEGORY_LABELS[message.category],
    text: getMessageExcerpt(message),
    since: message.createdAt,
    path: `/inbox/${message.id}`,
    actionLabel: 'Reply',
  };
}

function toWaitingReport(post: ModeratedPost): WaitingItem {
  const subject = getPostNoun(post) === 'thread' ? 'the thread' : 'a reply in';
  return {
    kind: 'Report',
    text: `${describeFlag(post)}: ${subject} “${post.threadTitle}”`,
    since: post.flaggedAt ?? post.createdAt,
    path: getPostPath(post),
    actionLabel: 'Review',
  };
}
