import type { BlockedMember, Post, Reply, Thread } from '@stillpond/contract/records/community';
import {
  type FeedQuery,
  type NewReply,
  type NewReport,
  type NewThread,
  replyRoutes,
  safetyRoutes,
  threadRoutes,
} from '@stillpond/contract/routes/community';

import { hasErrorCode } from '../utils/apiError';
import type { Page } from '../utils/paging';
import { isThread } from '../utils/posts';
import { getServices } from './appServices';

export function fetchFeedPage(query: FeedQuery): Promise<Page<Thread>> {
  return getServices().api.request(threadRoutes.list, { query });
}

export function createThread(body: NewThread): Promise<Thread> {
  return getServices().api.request(threadRoutes.create, { body });
}

export function createReply(threadId: string, body: NewReply): Promise<Reply> {
  return getServices().api.request(replyRoutes.create, { params: { id: threadId }, body });
}

export function updatePost(post: Post, body: { title?: string; body: string }): Promise<Post> {
  const { api } = getServices();
  const input = { params: { id: post.id }, body };
  return isThread(post)
    ? api.request(threadRoutes.update, input)
    : api.request(replyRoutes.update, input);
}

/** Also resolves if the post has already gone, as it has after a lost response. */
export async function deletePost(post: Post): Promise<void> {
  const route = isThread(post) ? threadRoutes.remove : replyRoutes.remove;
  try {
    await getServices().api.request(route, { params: { id: post.id } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}

export async function reportPost(
  post: Post,
  details: Pick<NewReport, 'reason' | 'note'>,
): Promise<void> {
  const targetType = isThread(post) ? 'thread' : 'reply';
  await getServices().api.request(safetyRoutes.report, {
    body: { ...details, targetType, targetId: post.id },
  });
}

export async function sendGuidelinesAcceptance(): Promise<void> {
  await getServices().api.request(safetyRoutes.acceptGuidelines);
}

export async function fetchBlockedMembers(): Promise<BlockedMember[]> {
  return (await getServices().api.request(safetyRoutes.listBlocks)).items;
}

export async function setBlocked(memberId: string, isBlocked: boolean): Promise<void> {
  const route = isBlocked ? safetyRoutes.block : safetyRoutes.unblock;
  await getServices().api.request(route, { params: { id: memberId } });
}
