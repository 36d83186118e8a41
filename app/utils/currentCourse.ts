import type { Day } from '@stillpond/contract/fields';
import type { Course } from '@stillpond/contract/records/course';
import type { Group } from '@stillpond/contract/records/group';
import type { Profile } from '@stillpond/contract/records/personal';
import type { ContentItem } from '@stillpond/contract/routes/content';
import {
  type CoursePosition,
  type CourseSchedule,
  getCoursePosition,
} from '@stillpond/contract/rules/courseWeek';
import { countDaysBetween, DAYS_PER_WEEK, getLocalDay } from '@stillpond/contract/rules/days';

export interface CurrentCourse {
  course: ContentItem<'courses'>;
  run: number;
  mode: Profile['mode'];
  /** Null at one's own pace. */
  schedule: CourseSchedule | null;
  position: CoursePosition;
  /** The code's group, if it is taught this course. */
  group: Group | null;
  /** Whether `schedule` is the group's, with its start date and its breaks. */
  followsGroup: boolean;
}

interface CourseSources {
  profile: Profile | undefined;
  courses: readonly Course[];
  groups: readonly Group[];
  today: Day;
}

/** At one's own pace, `startDate` is the day on which the week was chosen. */
function getStartDate(profile: Profile): Day {
  return profile.startDate ?? getLocalDay(profile.updatedAt);
}

function getOwnPacePosition(profile: Profile, course: Course, today: Day): CoursePosition {
  const elapsedDays = Math.max(0, countDaysBetween(getStartDate(profile), today));
  return {
    phase: 'during',
    week: Math.min(profile.manualWeek ?? 1, course.weeks),
    dayOfWeek: (elapsedDays % DAYS_PER_WEEK) + 1,
  };
}

function getSchedule(profile: Profile, { weeks }: Course, group: Group | null): CourseSchedule {
  if (group && profile.startDate === null) {
    return { startDate: group.startDate, breaks: group.breaks, weeks };
  }
  return { startDate: getStartDate(profile), breaks: [], weeks };
}

/** Returns null until the person has a course that their code unlocks. */
export function deriveCurrentCourse(sources: CourseSources): CurrentCourse | null {
  const { profile, courses, groups, today } = sources;
  const course = courses.find(({ id }) => id === profile?.courseId);
  if (!profile || !course) {
    return null;
  }

  const group = groups.find(({ courseId }) => courseId === course.id) ?? null;
  const schedule = profile.mode === 'weekly' ? getSchedule(profile, course, group) : null;
  const position = schedule
    ? getCoursePosition(schedule, today)
    : getOwnPacePosition(profile, course, today);
  const followsGroup = schedule !== null && group !== null && profile.startDate === null;
  return { course, run: profile.run, mode: profile.mode, schedule, position, group, followsGroup };
}

/** Later weeks are marked only in weekly mode, and are never locked. */
export function isWeekComingUp(current: CurrentCourse | null, week: number | null): boolean {
  return current?.mode === 'weekly' && week !== null && week > current.position.week;
}
