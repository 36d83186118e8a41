import type { Day, Instant } from '@stillpond/contract/fields';
import type { Post, Thread } from '@stillpond/contract/records/community';
import { getLocalDay } from '@stillpond/contract/rules/days';

import { i18n } from '../configs/i18n';
import { formatRelativeDay, formatTime } from './dateFormat';

export function isThread(post: Post): post is Thread {
  return 'title' in post;
}

export function getAuthorName({ authorRole, authorName }: Post): string {
  return authorRole === 'formerMember' ? i18n.t('community:post.formerMember') : authorName;
}

/** "Yesterday, 18:30" */
export function formatPostTime(instant: Instant, today: Day): string {
  const day = formatRelativeDay(getLocalDay(instant), today);
  return i18n.t('community:post.dayAndTime', { day, time: formatTime(instant) });
}
