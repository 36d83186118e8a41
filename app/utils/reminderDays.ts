import type { Day, TimeOfDay } from '@stillpond/contract/fields';
import type { BlogPost } from '@stillpond/contract/records/content';
import { listWeekStartDates } from '@stillpond/contract/rules/courseWeek';
import { countDaysBetween, DAYS_PER_WEEK } from '@stillpond/contract/rules/days';

import type { CurrentCourse } from './currentCourse';
import { getRingTime } from './ringTimes';

/**
 * The first day of each week whose post can be read by `time` on that day. At one's own pace,
 * weeks have no dates.
 */
export function listPostDays(
  current: CurrentCourse | null,
  posts: readonly BlogPost[],
  time: TimeOfDay,
): Day[] {
  if (!current?.schedule) {
    return [];
  }
  const { id: courseId, scheduledPosts = [] } = current.course;
  const visiblePosts = posts.filter((post) => post.courseId === courseId);
  return listWeekStartDates(current.schedule).filter((day, index) => {
    const ringTime = getRingTime(day, time);
    const duePosts = scheduledPosts.filter(({ publishedAt }) => new Date(publishedAt) <= ringTime);
    return [...visiblePosts, ...duePosts].some(({ week }) => week === index + 1);
  });
}

/** The days after `today`, up to the first gap, which a weekly calendar entry cannot skip. */
export function listUnbrokenWeeklyDays(days: readonly Day[], today: Day): Day[] {
  const laterDays = days.filter((day) => day > today);
  const [firstDay = today] = laterDays;
  return laterDays.filter(
    (day, index) => countDaysBetween(firstDay, day) === index * DAYS_PER_WEEK,
  );
}
