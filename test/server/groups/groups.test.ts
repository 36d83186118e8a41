import { codeRoutes } from '@stillpond/contract/routes/admin/codes';
import { courseRoutes } from '@stillpond/contract/routes/admin/courses';
import { eventRoutes } from '@stillpond/contract/routes/admin/events';
import { groupRoutes } from '@stillpond/contract/routes/admin/groups';
import { noticeRoutes } from '@stillpond/contract/routes/admin/notices';
import { contentRoutes } from '@stillpond/contract/routes/content';
import { describe, expect, test } from 'vitest';

import { joinAsGuest, signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import { createGroup, formatInZone, GROUP_FIELDS, listEvents } from './helpers';

const server = await setUpServer();
const teacher = await signInAsStaff(server, { role: 'facilitator' });

async function createJoinedGroup(fields?: Parameters<typeof createGroup>[2]) {
  const group = await createGroup(server, teacher, fields);
  return { group, params: { id: group.id }, guest: await joinAsGuest(server, group) };
}

describe('creating a group', () => {
  test('makes a readable code with no limit on places', async () => {
    const group = await createGroup(server, teacher);
    expect(group.code).toMatch(/^[A-Z\d]{4}-[A-Z\d]{4}$/);
    expect(group.code).not.toMatch(/[0O1IL2Z5S8BUV]/);
    expect(group.maxUses).toBeNull();
  });

  test('makes one class for each week of the course', async () => {
    const course = await server.factory.createCourse({ weeks: 6 });
    const { guest } = await createJoinedGroup({ courseId: course.id });
    const events = await listEvents(guest);
    expect(events).toHaveLength(6);
    expect(events[5]).toMatchObject({
      title: 'Class 6',
      startsAt: '2027-02-16T18:30:00.000Z',
      endsAt: '2027-02-16T20:30:00.000Z',
      location: 'The Old Library',
    });
  });

  test.each([
    { timeZone: 'Europe/London', startDate: '2027-03-09' },
    { timeZone: 'Europe/London', startDate: '2027-10-10' },
    { timeZone: 'America/Los_Angeles', startDate: '2027-02-28' },
    { timeZone: 'Australia/Lord_Howe', startDate: '2027-03-16' },
  ])('keeps 18:30 across the clock change in $timeZone after $startDate', async (fields) => {
    const { guest } = await createJoinedGroup(fields);
    const startTimes = (await listEvents(guest)).map(({ startsAt }) => startsAt);
    const localTimes = startTimes.map((instant) =>
      formatInZone(instant, fields.timeZone).slice(-5),
    );
    expect(localTimes).toEqual(Array(8).fill('18:30'));
    expect(new Set(startTimes.map((instant) => instant.slice(11))).size).toBe(2);
  });

  test('skips the class of a break and adds one at the end', async () => {
    const { guest } = await createJoinedGroup({ breaks: ['2027-01-19'] });
    const days = (await listEvents(guest)).map(({ startsAt }) => startsAt.slice(5, 10));
    expect(days).toEqual(['01-12', '01-26', '02-02', '02-09', '02-16', '02-23', '03-02', '03-09']);
  });

  test('names an unknown time zone as the cause of a refusal', async () => {
    const { id: courseId } = await server.factory.createCourse();
    const body = { ...GROUP_FIELDS, courseId, timeZone: 'Europe/Atlantis' };
    const response = await teacher.send(groupRoutes.create, { body });
    expect(response.body.error.fields).toEqual({ timeZone: 'Please choose a time zone.' });
  });
});

describe('editing a group', () => {
  test('sends a moved date to the phones, with the same events moved', async () => {
    const { params, guest } = await createJoinedGroup();
    const [firstClass] = await listEvents(guest);
    await teacher.call(groupRoutes.update, { params, body: { startDate: '2027-01-20' } });

    expect((await guest.call(contentRoutes.groups)).items[0]?.startDate).toBe('2027-01-20');
    expect((await listEvents(guest))[0]).toMatchObject({
      id: firstClass!.id,
      startsAt: '2027-01-20T18:30:00.000Z',
    });
  });

  test('keeps the time of a class that was moved by hand when the place changes', async () => {
    const { params, guest } = await createJoinedGroup();
    const [firstClass] = await listEvents(guest);
    const startsAt = '2027-01-12T17:00:00.000Z';
    await teacher.call(eventRoutes.update, { params: { id: firstClass!.id }, body: { startsAt } });
    await teacher.call(groupRoutes.update, { params, body: { location: 'The Barn' } });
    expect((await listEvents(guest))[0]).toMatchObject({ startsAt, location: 'The Barn' });
  });

  test('gives a new start time only to the classes that were not moved by hand', async () => {
    const { params, guest } = await createJoinedGroup();
    const [firstClass] = await listEvents(guest);
    const startsAt = '2027-01-11T18:30:00.000Z';
    await teacher.call(eventRoutes.update, { params: { id: firstClass!.id }, body: { startsAt } });
    await teacher.call(groupRoutes.update, { params, body: { classTime: '19:00' } });
    expect((await listEvents(guest)).slice(0, 2)).toMatchObject([
      { startsAt },
      { startsAt: '2027-01-19T19:00:00.000Z' },
    ]);
  });

  test('does not restore a deleted class', async () => {
    const { params, guest } = await createJoinedGroup();
    await teacher.call(eventRoutes.remove, { params: { id: (await listEvents(guest))[2]!.id } });
    await teacher.call(groupRoutes.update, { params, body: { classTime: '19:00' } });
    expect(await listEvents(guest)).toHaveLength(7);
  });

  test('moves the code and the classes to another course', async () => {
    const { params, guest } = await createJoinedGroup();
    const course = await server.factory.createCourse({ weeks: 6 });
    await teacher.call(groupRoutes.update, { params, body: { courseId: course.id } });
    expect((await guest.call(contentRoutes.courses)).items).toMatchObject([{ id: course.id }]);
    expect(await listEvents(guest)).toHaveLength(6);
  });

  test('adds classes when its course becomes longer', async () => {
    const { id } = await server.factory.createCourse({ weeks: 6 });
    const { guest } = await createJoinedGroup({ courseId: id });
    await teacher.call(courseRoutes.update, { params: { id }, body: { weeks: 8 } });
    expect(await listEvents(guest)).toHaveLength(8);
  });
});

describe('copying a group', () => {
  function copyToSummer({ id, courseId }: { id: string; courseId: string }) {
    const body = { ...GROUP_FIELDS, courseId, startDate: '2027-04-20' };
    return teacher.call(groupRoutes.copy, { params: { id }, body });
  }

  test('gives an empty group with a new code and the same number of places', async () => {
    const { group } = await createJoinedGroup();
    await teacher.call(codeRoutes.update, { params: { id: group.codeId }, body: { maxUses: 16 } });
    const copy = await copyToSummer(group);
    expect(copy).toMatchObject({ peopleCount: 0, uses: 0, maxUses: 16 });
    expect(copy.code).not.toBe(group.code);
  });

  test('turns its own events into drafts at the same local time', async () => {
    const group = await createGroup(server, teacher);
    await server.factory.createEvent({ groupId: group.id, startsAt: '2027-03-06T10:00:00Z' });
    const query = { groupId: (await copyToSummer(group)).id, status: 'draft' as const };
    const { items } = await teacher.call(eventRoutes.list, { query });
    expect(items.map(({ startsAt }) => formatInZone(startsAt, 'Europe/London'))).toEqual([
      '2027-06-12 10:00',
    ]);
  });

  test('turns only the notices with a handout into drafts', async () => {
    const group = await createGroup(server, teacher);
    const { key: handoutKey } = await server.factory.createMediaFile();
    await server.factory.createNotice({ groupId: group.id, handoutKey, showUntil: '2027-01-19' });
    await server.factory.createNotice({ groupId: group.id, text: 'Tonight is cancelled.' });
    const query = { groupId: (await copyToSummer(group)).id };
    expect((await teacher.call(noticeRoutes.list, { query })).items).toMatchObject([
      { handoutKey, status: 'draft', showUntil: '2027-04-27' },
    ]);
  });
});

describe('deleting a group', () => {
  test('is refused while people use its code', async () => {
    const { group, params } = await createJoinedGroup();
    const response = await teacher.send(groupRoutes.remove, { params });
    expect(response.errorCode).toBe('in_use');
    expect(response.body.error.message).toContain(group.code);
  });

  test('also deletes its unused code', async () => {
    const group = await createGroup(server, teacher);
    await teacher.call(groupRoutes.remove, { params: { id: group.id } });
    expect((await teacher.send(codeRoutes.get, { params: { id: group.codeId } })).status).toBe(404);
  });
});
