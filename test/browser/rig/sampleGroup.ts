import type { Backend } from './backend';

/** A morning in week 3 of the sample group. */
export const WEEK_3_TIME = '2027-01-20T10:00:00Z';

/** The group meets on Tuesdays from 5 January 2027, with a break after week 5. */
export async function createSampleGroup({ factory, course }: Backend) {
  const group = await factory.createGroup({
    courseId: course.id,
    startDate: '2027-01-05',
    breaks: ['2027-02-09'],
  });
  await factory.createEvent({
    groupId: group.id,
    title: 'Class 4',
    startsAt: '2027-01-26T18:30:00Z',
    endsAt: '2027-01-26T20:30:00Z',
    location: 'The Old Library, 12 Mill Lane',
    url: 'https://example.org/join',
    description: 'Please bring a blanket.',
  });
  await factory.createEvent({ groupId: group.id, title: 'A day of silence' });
  return group;
}

export async function createSampleGroupCode(backend: Backend) {
  return backend.createCode({ groupId: (await createSampleGroup(backend)).id });
}
