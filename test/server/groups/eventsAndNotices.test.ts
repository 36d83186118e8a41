import { eventRoutes } from '@stillpond/contract/routes/admin/events';
import { noticeRoutes } from '@stillpond/contract/routes/admin/notices';
import { overviewRoutes } from '@stillpond/contract/routes/admin/overview';
import { contentRoutes } from '@stillpond/contract/routes/content';
import { describe, expect, test } from 'vitest';

import { joinAsGuest, signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import { createGroup, listEvents } from './helpers';

const server = await setUpServer();
const teacher = await signInAsStaff(server, { role: 'facilitator' });
const group = await createGroup(server, teacher);
const groupGuest = await joinAsGuest(server, group);
const otherGuest = await joinAsGuest(server, await createGroup(server, teacher));

describe('events', () => {
  const fields = {
    title: 'Quiet day',
    startsAt: '2027-03-06T10:00:00Z',
    endsAt: '2027-03-06T16:00:00Z',
  };

  test('an event with no group reaches everyone', async () => {
    const { id } = await teacher.call(eventRoutes.create, { body: fields });
    expect(await listEvents(otherGuest)).toContainEqual(expect.objectContaining({ id }));
  });

  test("a group's event reaches that group only", async () => {
    const { id } = await teacher.call(eventRoutes.create, {
      body: { ...fields, groupId: group.id },
    });
    expect(await listEvents(groupGuest)).toContainEqual(expect.objectContaining({ id }));
    expect(await listEvents(otherGuest)).not.toContainEqual(expect.objectContaining({ id }));
  });

  test('the start cannot be moved past the end', async () => {
    const { id } = await teacher.call(eventRoutes.create, { body: fields });
    const body = { startsAt: '2027-03-07T10:00:00Z' };
    const response = await teacher.send(eventRoutes.update, { params: { id }, body });
    expect(response.body.error.fields).toHaveProperty('endsAt');
  });

  test('a class in progress is still upcoming', async () => {
    server.clock.set('2027-03-02T19:00:00Z');
    const staff = await signInAsStaff(server);
    const { id: groupId } = await createGroup(server, staff);
    const { items } = await staff.call(eventRoutes.list, {
      query: { groupId, period: 'upcoming' },
    });
    expect(items).toMatchObject([{ title: 'Class 8' }]);
  });
});

describe('notices', () => {
  const fields = { groupId: group.id, text: 'Tonight is cancelled.', showUntil: '2099-01-01' };

  test("a notice reaches its group's guests only", async () => {
    const { id } = await teacher.call(noticeRoutes.create, { body: fields });
    expect((await groupGuest.call(contentRoutes.notices)).items[0]).toMatchObject({
      id,
      ...fields,
    });
    expect((await otherGuest.call(contentRoutes.notices)).items).toEqual([]);
  });

  test('a handout can be read by its group only', async () => {
    const { key } = await server.factory.createMediaFile(Buffer.from('%PDF-'), {
      extension: 'pdf',
    });
    await teacher.call(noticeRoutes.create, { body: { ...fields, handoutKey: key } });
    expect(await (await groupGuest.fetch(`/media/${key}`)).text()).toBe('%PDF-');
    expect((await otherGuest.fetch(`/media/${key}`)).ok).toBe(false);
  });

  test('a notice that nobody would see is refused', async () => {
    const body = { ...fields, showUntil: '2020-01-01' };
    const response = await teacher.send(noticeRoutes.create, { body });
    expect(response.body.error.fields).toHaveProperty('showUntil');
  });
});

test('the overview lists drafts of every kind, and nothing that is published', async () => {
  await server.factory.createNotice({ publishedAt: null, text: 'Bring a mat.\nAnd a blanket.' });
  await server.factory.createBlogPost({ publishedAt: null, title: 'Week four' });
  await server.factory.createReading();
  expect((await teacher.call(overviewRoutes.listDrafts, { query: {} })).items).toMatchObject([
    { resource: 'blog', title: 'Week four' },
    { resource: 'notices', title: 'Bring a mat…' },
  ]);
});
