import type { Day } from '@stillpond/contract/fields';
import type { Group } from '@stillpond/contract/records/group';
import { addDays, DAYS_PER_WEEK } from '@stillpond/contract/rules/days';

import type { CourseChoice } from './courseChoice';
import type { CurrentCourse } from './currentCourse';

/** Holds a value for both modes, so that switching between them loses nothing. */
export interface CourseFormValues {
  courseId: string;
  mode: CourseChoice['mode'];
  followsGroup: boolean;
  startDate: Day;
  manualWeek: number;
}

/** The form for a course that begins now, or with its group. */
export function createStartValues(
  courseId: string,
  group: Group | undefined,
  today: Day,
): CourseFormValues {
  const followsGroup = group?.courseId === courseId;
  return { courseId, mode: 'weekly', followsGroup, startDate: today, manualWeek: 1 };
}

/** The form for the course in progress. Either mode keeps the person in their current week. */
export function createCurrentValues(current: CurrentCourse, today: Day): CourseFormValues {
  const { course, mode, schedule, position, followsGroup } = current;
  const elapsedDays = (position.week - 1) * DAYS_PER_WEEK + position.dayOfWeek - 1;
  return {
    courseId: course.id,
    mode,
    followsGroup: schedule ? followsGroup : current.group !== null,
    startDate: schedule?.startDate ?? addDays(today, -elapsedDays),
    manualWeek: position.week,
  };
}

export function createOwnPaceChoice(courseId: string, week: number, today: Day): CourseChoice {
  return { courseId, mode: 'ownPace', startDate: today, manualWeek: week };
}

export function convertToChoice(values: CourseFormValues, today: Day): CourseChoice {
  const { courseId, mode, followsGroup, startDate, manualWeek } = values;
  return mode === 'weekly'
    ? { courseId, mode, startDate: followsGroup ? null : startDate, manualWeek: null }
    : createOwnPaceChoice(courseId, manualWeek, today);
}
