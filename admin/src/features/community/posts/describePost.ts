import type { ModeratedPost } from '@stillpond/contract/routes/admin/threads';

import { formatCount } from '../../../utils/format';

export function getPostNoun({ id, threadId }: ModeratedPost): 'thread' | 'reply' {
  return id === threadId ? 'thread' : 'reply';
}

/** The thread's page, scrolled to the post. */
export function getPostPath({ id, threadId }: ModeratedPost): string {
  return `/threads/${threadId}?post=${id}`;
}

export function describeAudience({ groupName }: ModeratedPost): string {
  return groupName ?? 'Everyone';
}

/** Why a post is in the report queue. */
export function describeFlag({ status, heldWords, reportCount }: ModeratedPost): string {
  if (heldWords.length > 0) {
    return 'Held by the word list';
  }
  return status === 'hidden'
    ? 'Hidden after reports'
    : `${formatCount(reportCount, 'report')}, still visible`;
}
