import type { Day } from '@stillpond/contract/fields';
import type { Course } from '@stillpond/contract/records/course';
import type { Group } from '@stillpond/contract/records/group';
import type { Profile } from '@stillpond/contract/records/personal';

export type CourseChoice = Pick<Profile, 'courseId' | 'mode' | 'startDate' | 'manualWeek'>;

interface UnlockedCourses {
  courses: readonly Course[];
  groups: readonly Group[];
}

/** The group's course, or else the only course. Null when the person has to choose. */
export function getDefaultChoice(
  { courses, groups: [group] }: UnlockedCourses,
  today: Day,
): CourseChoice | null {
  if (group && courses.some(({ id }) => id === group.courseId)) {
    return { courseId: group.courseId, mode: 'weekly', startDate: null, manualWeek: null };
  }
  const [course] = courses;
  if (course && courses.length === 1) {
    return { courseId: course.id, mode: 'weekly', startDate: today, manualWeek: null };
  }
  return null;
}
