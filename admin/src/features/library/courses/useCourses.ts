import type { AdminCourse } from '@stillpond/contract/routes/admin/courses';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAllRecords } from '../../../api/useAllRecords';

/** Every course, in the app's order. */
export function useCourses(): UseQueryResult<AdminCourse[]> {
  return useAllRecords('courses', 'order');
}

/** Returns a function that joins the names of the given courses. */
export function useCourseNames(): (courseIds: string[]) => string {
  const { data: courses = [] } = useCourses();
  return (courseIds) => {
    const names = courses.filter(({ id }) => courseIds.includes(id)).map(({ name }) => name);
    return names.length > 1 && names.length === courses.length ? 'All courses' : names.join(', ');
  };
}
