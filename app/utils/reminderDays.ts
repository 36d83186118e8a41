import type { Day } from '@stillpond/contract/fields';
import type { BlogPost } from '@stillpond/contract/records/content';
import { listWeekStartDates } from '@stillpond/contract/rules/courseWeek';
import { countDaysBetween, DAYS_PER_WEEK } from '@stillpond/contract/rules/days';

import type { CurrentCourse } from './currentCourse';

/** The first day of each week that has a post. At one's own pace, weeks have no dates. */
export function listPostDays(current: CurrentCourse | null, posts: readonly BlogPost[]): Day[] {
  if (!current?.schedule) {
    return [];
  }
  const postWeeks = new Set(
    posts.filter(({ courseId }) => courseId === current.course.id).map(({ week }) => week),
  );
  return listWeekStartDates(current.schedule).filter((_, index) => postWeeks.has(index + 1));
}

/** The days after `today`, up to the first gap, which a weekly calendar entry cannot skip. */
export function listUnbrokenWeeklyDays(days: readonly Day[], today: Day): Day[] {
  const laterDays = days.filter((day) => day > today);
  const [firstDay = today] = laterDays;
  return laterDays.filter(
    (day, index) => countDaysBetween(firstDay, day) === index * DAYS_PER_WEEK,
  );
}
