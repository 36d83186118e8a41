import { eventRoutes } from '@stillpond/contract/routes/admin/events';
import { contentRoutes } from '@stillpond/contract/routes/content';
import { expect, test } from 'vitest';

import { joinAsGuest, signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import { createGroup, listEvents } from './helpers';

const server = await setUpServer();
const staff = await signInAsStaff(server);

/** The group's classes are on 6, 13, 20 and 27 January 2099, and so on. */
async function cancelClass(title: string, postpones: boolean) {
  const group = await createGroup(server, staff, { startDate: '2099-01-06' });
  const { items } = await staff.call(eventRoutes.list, { query: { groupId: group.id } });
  const { id, version } = items.find((event) => event.title === title)!;
  const request = { params: { id }, body: { postpones, version, noticeText: 'No class tonight.' } };
  await staff.call(eventRoutes.cancel, request);

  const guest = await joinAsGuest(server, group);
  const events = await listEvents(guest);
  const days = Object.fromEntries(
    events.map((event) => [event.title, event.startsAt.slice(0, 10)]),
  );
  return { request, guest, days };
}

test('a cancellation posts a notice until the day of the class', async () => {
  const { guest } = await cancelClass('Class 3', true);

  expect((await guest.call(contentRoutes.notices)).items).toMatchObject([
    { text: 'No class tonight.', showUntil: '2099-01-20' },
  ]);
});

test('a class that is not postponed leaves the other dates unchanged', async () => {
  const { days } = await cancelClass('Class 3', false);

  expect([days['Class 3'], days['Class 4']]).toEqual([undefined, '2099-01-27']);
});

test('a postponed class moves the later classes with it', async () => {
  const { days } = await cancelClass('Class 3', true);

  expect(days).toMatchObject({
    'Class 2': '2099-01-13',
    'Class 3': '2099-01-27',
    'Class 8': '2099-03-03',
  });
});

test('postponing the first class moves the start date', async () => {
  const { guest } = await cancelClass('Class 1', true);

  expect((await guest.call(contentRoutes.groups)).items).toMatchObject([
    { startDate: '2099-01-13', breaks: [] },
  ]);
});

test('a repeated request does not postpone twice', async () => {
  const { request } = await cancelClass('Class 3', true);

  expect((await staff.send(eventRoutes.cancel, request)).errorCode).toBe('edit_conflict');
});
