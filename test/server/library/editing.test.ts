import { randomUUID } from 'node:crypto';

import { blogRoutes } from '@stillpond/contract/routes/admin/blog';
import { readingRoutes } from '@stillpond/contract/routes/admin/readings';
import { resourceLinkRoutes } from '@stillpond/contract/routes/admin/resourceLinks';
import { wisdomRoutes } from '@stillpond/contract/routes/admin/wisdom';
import { contentRoutes } from '@stillpond/contract/routes/content';
import { describe, expect, test } from 'vitest';

import { joinAsGuest, signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const staff = await signInAsStaff(server, { role: 'facilitator', name: 'Ada Reed' });
const course = await server.factory.createCourse({ weeks: 6 });
const guest = await joinAsGuest(
  server,
  await server.factory.createCode({ courseIds: [course.id] }),
);

const READING = {
  title: 'On stress',
  topic: 'Stress',
  bodyMarkdown: 'Text',
  courseIds: [course.id],
};

function createReading(fields = {}) {
  return staff.call(readingRoutes.create, { body: { ...READING, ...fields } });
}

function patchReading(id: string, body: object) {
  return staff.send(readingRoutes.update, { params: { id }, body });
}

async function listVisibleIds(listName: 'readings' | 'blog' | 'wisdom' | 'resources') {
  return (await guest.call(contentRoutes[listName])).items.map(({ id }) => id);
}

describe('creating', () => {
  test.each([
    ['readings', readingRoutes, READING],
    ['blog', blogRoutes, { courseId: course.id, week: 2, title: 'Week two', bodyMarkdown: 'Text' }],
    ['wisdom', wisdomRoutes, { type: 'quote', text: 'Begin again.' }],
    [
      'resources',
      resourceLinkRoutes,
      { category: 'app', title: 'A timer', url: 'https://example.org' },
    ],
  ] as const)('publishes to %s at once by default', async (listName, routes, body) => {
    const { body: record } = await staff.send(routes.create, { body });

    expect(await listVisibleIds(listName)).toContain(record.id);
  });

  test('hides a draft from participants', async () => {
    const { id } = await createReading({ publishedAt: null });

    expect(await listVisibleIds('readings')).not.toContain(id);
  });

  test('shows a scheduled record only from its time', async () => {
    const publishedAt = new Date(server.clock.now().getTime() + 3_600_000).toISOString();
    const { id } = await createReading({ publishedAt });
    expect(await listVisibleIds('readings')).not.toContain(id);

    server.clock.advance(3_600_000);

    expect(await listVisibleIds('readings')).toContain(id);
  });

  test('refuses a course that does not exist', async () => {
    const { body } = await staff.send(readingRoutes.create, {
      body: { ...READING, courseIds: [randomUUID()] },
    });

    expect(body.error.fields).toHaveProperty('courseIds');
  });

  test('refuses a post for a week after the end of its course', async () => {
    const post = { courseId: course.id, week: 7, title: 'Week seven', bodyMarkdown: '' };

    const { body } = await staff.send(blogRoutes.create, { body: post });

    expect(body.error.fields.week).toContain('6 weeks');
  });

  test('refuses a recording as a photo', async () => {
    const { key } = await server.factory.createMediaFile();

    const { body } = await staff.send(wisdomRoutes.create, {
      body: { type: 'photo', imageKey: key },
    });

    expect(body.error.fields).toHaveProperty('imageKey');
  });
});

describe('updating', () => {
  test('leaves the fields that were not sent, even those with a default', async () => {
    const { id } = await createReading({ week: 3, publishedAt: null });

    const { body } = await patchReading(id, { title: 'Renamed' });

    expect(body).toMatchObject({ ...READING, title: 'Renamed', week: 3, status: 'draft' });
  });

  test('accepts only one of two edits of the same version', async () => {
    const { id, version } = await createReading();

    const responses = await Promise.all(
      ['A', 'B'].map((title) => patchReading(id, { title, version })),
    );

    expect(responses.map(({ errorCode }) => errorCode).sort()).toEqual([
      'edit_conflict',
      undefined,
    ]);
  });

  test('keeps the version when nothing differs', async () => {
    const { id, version, title } = await createReading();

    expect((await patchReading(id, { title })).body.version).toBe(version);
  });

  test('checks rules across fields against the stored record', async () => {
    const { id } = await server.factory.createWisdomItem({ type: 'quote' });

    const { body } = await staff.send(wisdomRoutes.update, {
      params: { id },
      body: { type: 'photo' },
    });

    expect(body.error.fields).toEqual({ imageKey: 'Please add a photo.' });
  });

  test('answers 404 for a deleted record', async () => {
    const { id } = await createReading();
    await staff.call(readingRoutes.remove, { params: { id } });

    expect((await patchReading(id, { title: 'Renamed' })).status).toBe(404);
  });
});

test('the audit log records who created, changed and deleted a record', async () => {
  const { id } = await createReading({ title: 'Audited' });
  await patchReading(id, { title: 'Audited', week: 2 });
  await staff.call(readingRoutes.remove, { params: { id } });

  const entries = await server.db
    .selectFrom('auditEntries')
    .selectAll()
    .where('label', '=', 'Audited')
    .orderBy('id')
    .execute();

  expect(entries).toMatchObject([
    { staffName: 'Ada Reed', action: 'created', noun: 'reading' },
    { staffName: 'Ada Reed', action: 'changed', changedFields: ['week'] },
    { staffName: 'Ada Reed', action: 'deleted' },
  ]);
});
