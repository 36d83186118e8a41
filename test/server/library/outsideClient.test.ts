import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import type { TestClient } from '../rig/client';
import { setUpServer } from '../rig/setUpServer';
import { createSessionClient, logIn, PASSWORD_HASH } from '../staff/helpers';

// Other programs rely on these paths and fields, so they are written out and not imported.

const server = await setUpServer();
const { email } = await server.factory.createStaff({ passwordHash: PASSWORD_HASH });
const staff = createSessionClient(server, await logIn(server, email));

async function sendJson(client: TestClient, method: string, path: string, body?: object) {
  const headers = { 'content-type': 'application/json' };
  const response = await client.fetch(path, { method, headers, body: JSON.stringify(body) });
  return JSON.parse(await response.text());
}

function createRecord(resource: string, fields: object) {
  return sendJson(staff, 'POST', `/admin/api/${resource}`, fields);
}

function validateCode(code: string) {
  return sendJson(server.stranger, 'POST', '/codes/validate', { code, installId: randomUUID() });
}

async function findItem(client: TestClient, path: string, id: string) {
  const { items } = await sendJson(client, 'GET', path);
  return items.find((item: { id: string }) => item.id === id);
}

const course = await createRecord('courses', { name: 'Calm', weeks: 8, order: 1 });
const courseIds = [course.id];
const codeFields = { courseIds, validFrom: '2020-01-01', uses: 0, active: true };
await createRecord('codes', { ...codeFields, code: 'SPRING' });
const guest = server.stranger.withToken((await validateCode(' spring ')).token);

const { key: audioKey } = await server.factory.createMediaFile();
const publishedAt = '2020-01-01T00:00:00.000Z';
const title = 'A title';
const retitled = { title: 'Another title' };

const RESOURCES = {
  courses: { fields: { name: 'Rest', weeks: 6, order: 2 }, nulls: {}, changes: { weeks: 7 } },
  codes: {
    fields: { ...codeFields, code: 'AUTUMN' },
    nulls: { validTo: null, maxUses: null },
    changes: { active: false },
  },
  tracks: {
    fields: { kind: 'talk', title, courseIds, durationSec: 600, audioKey, publishedAt },
    nulls: { topic: null, week: null },
    changes: retitled,
  },
  readings: {
    fields: { title, topic: 'Stress', bodyMarkdown: 'Text', courseIds },
    nulls: { week: null },
    changes: retitled,
  },
  blog: {
    fields: { courseId: course.id, week: 2, title, bodyMarkdown: '', practices: [], publishedAt },
    nulls: {},
    changes: retitled,
  },
  wisdom: {
    fields: { type: 'quote', text: 'Begin again.' },
    nulls: { imageKey: null, attribution: null, showOn: null },
    changes: { showOn: '2027-03-28' },
  },
  events: {
    fields: {
      title,
      startsAt: '2099-01-01T10:00:00.000Z',
      endsAt: '2099-01-01T11:00:00.000Z',
      description: '',
    },
    nulls: { location: null, url: null },
    changes: retitled,
  },
  resources: {
    fields: { category: 'Books', title, url: 'https://example.org' },
    nulls: { note: null },
    changes: retitled,
  },
};

describe.each(Object.entries(RESOURCES))('%s', (resource, { fields, nulls, changes }) => {
  const path = `/admin/api/${resource}`;

  test.each([
    ['absent', fields],
    ['null', { ...fields, ...nulls }],
  ])('can be created, patched and deleted with optional fields %s', async (_name, body) => {
    const { id } = await createRecord(resource, body);
    await sendJson(staff, 'PATCH', `${path}/${id}`, changes);
    expect(await findItem(staff, path, id)).toMatchObject({ ...fields, ...nulls, ...changes });

    await sendJson(staff, 'DELETE', `${path}/${id}`);
    expect(await findItem(staff, path, id)).toBeUndefined();
  });
});

test.each(['tracks', 'readings', 'blog', 'wisdom', 'events', 'resources'] as const)(
  'a new record appears in /content/%s',
  async (resource) => {
    const { fields } = RESOURCES[resource];
    const { id } = await createRecord(resource, fields);

    expect(await findItem(guest, `/content/${resource}`, id)).toMatchObject(fields);
  },
);

test('a new code unlocks its course', async () => {
  expect((await validateCode('SPRING')).courses).toMatchObject([{ id: course.id, name: 'Calm' }]);
});

test('a code that is created with all its places used is refused', async () => {
  await createRecord('codes', { ...codeFields, code: 'WINTER', maxUses: 2, uses: 2 });

  expect((await validateCode('WINTER')).error.code).toBe('code_not_recognised');
});
