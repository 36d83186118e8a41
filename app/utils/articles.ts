import type { BlogPost, Reading } from '@stillpond/contract/records/content';

import { i18n } from '../configs/i18n';
import { type CurrentCourse, isWeekComingUp } from './currentCourse';
import { groupIntoSections, type Section } from './sections';

const WORDS_PER_MINUTE = 200;

export function estimateReadingMinutes(markdown: string): number {
  return Math.max(1, Math.round(markdown.split(/\s+/).length / WORDS_PER_MINUTE));
}

/** By topic, in the order in which the course reaches them. A reading for any week comes first. */
export function groupReadings(readings: readonly Reading[]): Section<Reading>[] {
  const sorted = [...readings].sort((first, second) => (first.week ?? 0) - (second.week ?? 0));
  return groupIntoSections(sorted, ({ topic }) => topic);
}

function compareNewestFirst(first: BlogPost, second: BlogPost): number {
  return second.week - first.week || Date.parse(second.publishedAt) - Date.parse(first.publishedAt);
}

/** One course's posts, newest first. Those whose week has not begun follow, soonest first. */
export function groupPosts(
  posts: readonly BlogPost[],
  courseId: string | undefined,
  current: CurrentCourse | null,
): Section<BlogPost>[] {
  const sorted = posts.filter((post) => post.courseId === courseId).sort(compareNewestFirst);
  if (current?.mode !== 'weekly' || current.course.id !== courseId) {
    return groupIntoSections(sorted, () => i18n.t('learn:blog.all'));
  }
  const begunPosts = sorted.filter(({ week }) => !isWeekComingUp(current, week));
  const laterPosts = sorted.filter(({ week }) => isWeekComingUp(current, week)).reverse();
  return [
    ...groupIntoSections(begunPosts, ({ week }) =>
      i18n.t(week === current.position.week ? 'learn:blog.thisWeek' : 'learn:blog.earlier'),
    ),
    ...groupIntoSections(laterPosts, () => i18n.t('learn:blog.later')),
  ];
}
