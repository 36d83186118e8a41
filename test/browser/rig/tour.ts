import type { Backend } from './backend';

/** A morning in week 3 of the tour's group. */
export const TOUR_TIME = '2027-01-20T10:00:00Z';

/** The group meets on Tuesdays from 5 January 2027, with a break after week 5. */
export function createTourGroup({ factory, course }: Backend) {
  return factory.createGroup({
    courseId: course.id,
    startDate: '2027-01-05',
    breaks: ['2027-02-09'],
  });
}

export async function createTourCode(backend: Backend) {
  return backend.createCode({ groupId: (await createTourGroup(backend)).id });
}
