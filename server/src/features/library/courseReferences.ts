import { createFieldError } from '../../platform/admin/resource';
import type { Database } from '../../platform/database/database';

const DELETED_COURSE_MESSAGE = 'That course has been deleted. Please choose another.';

/**
 * Returns the courses with the given ids, locked against deletion until the transaction ends.
 *
 * @throws ApiError for the request field `field` if one of them does not exist.
 */
export async function requireCourses(
  db: Database,
  field: string,
  courseIds: string[],
): Promise<{ id: string; weeks: number }[]> {
  const courses = await db
    .selectFrom('courses')
    .select(['id', 'weeks'])
    .where('id', 'in', courseIds)
    .forKeyShare()
    .execute();
  const distinctIds = new Set(courseIds.map((id) => id.toLowerCase()));
  return [...distinctIds].map((id) => {
    const course = courses.find((candidate) => candidate.id === id);
    if (!course) {
      throw createFieldError(field, DELETED_COURSE_MESSAGE);
    }
    return course;
  });
}

/** Checks a `courseIds` field, which no foreign key can cover, and removes its duplicates. */
export async function requireCourseIds(db: Database, courseIds: string[]): Promise<string[]> {
  const courses = await requireCourses(db, 'courseIds', courseIds);
  return courses.map(({ id }) => id);
}
