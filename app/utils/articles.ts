import type { BlogPost } from '@stillpond/contract/records/content';

import { type CurrentCourse, isWeekComingUp } from './currentCourse';

const WORDS_PER_MINUTE = 200;

export function estimateReadingMinutes(markdown: string): number {
  return Math.max(1, Math.round(markdown.split(/\s+/).length / WORDS_PER_MINUTE));
}

export function isPostComingUp(current: CurrentCourse | null, post: BlogPost): boolean {
  return post.courseId === current?.course.id && isWeekComingUp(current, post.week);
}

/** Newest first. Posts for weeks that have not begun follow, soonest first. */
export function orderPosts(posts: readonly BlogPost[], current: CurrentCourse | null): BlogPost[] {
  const newestFirst = [...posts].sort(
    (first, second) =>
      second.week - first.week || Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
  );
  return [
    ...newestFirst.filter((post) => !isPostComingUp(current, post)),
    ...newestFirst.filter((post) => isPostComingUp(current, post)).reverse(),
  ];
}
