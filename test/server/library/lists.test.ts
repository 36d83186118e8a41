import { readingRoutes } from '@stillpond/contract/routes/admin/readings';
import { describe, expect, test } from 'vitest';

import { signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const staff = await signInAsStaff(server, { role: 'facilitator' });
const course = await server.factory.createCourse();
await server.factory.createReading({ title: 'anchors', bodyMarkdown: 'You don’t need to try.' });
await server.factory.createReading({ title: 'Breath and body', courseIds: [course.id] });
await server.factory.createReading({ title: 'Calm, 100% of the time', publishedAt: null });
await server.factory.createReading({ title: 'Doubt', publishedAt: '2099-01-01T00:00:00Z' });

async function listTitles(query: object) {
  const { items } = await staff.call(readingRoutes.list, {
    query: { sort: 'title', order: 'asc', ...query },
  });
  return items.map(({ title }) => title);
}

describe('a console list', () => {
  test('sorts text without regard to case', async () => {
    expect(await listTitles({ order: 'desc' })).toEqual([
      'Doubt',
      'Calm, 100% of the time',
      'Breath and body',
      'anchors',
    ]);
  });

  test('gives the total and a cursor with its first page', async () => {
    const page = await staff.call(readingRoutes.list, { query: { limit: 3 } });

    expect(page).toMatchObject({ items: { length: 3 }, total: 4, nextCursor: '3' });
  });

  test('gives no cursor with its last page', async () => {
    const page = await staff.call(readingRoutes.list, { query: { limit: 3, cursor: 3 } });

    expect(page).toEqual({ items: [expect.anything()], total: 4 });
  });

  test.each([
    ['words in any order and case', ' BODY  breath ', ['Breath and body']],
    ['a curly apostrophe by a straight one', "don't", ['anchors']],
    ['a wildcard as plain text', '%', ['Calm, 100% of the time']],
  ])('searches for %s', async (_description, q, expected) => {
    expect(await listTitles({ q })).toEqual(expected);
  });

  test.each([
    ['draft', ['Calm, 100% of the time']],
    ['scheduled', ['Doubt']],
    ['published', ['anchors', 'Breath and body']],
  ])('filters by the status %s', async (status, expected) => {
    expect(await listTitles({ status })).toEqual(expected);
  });

  test('filters by course', async () => {
    expect(await listTitles({ courseId: course.id })).toEqual(['Breath and body']);
  });

  test('refuses a sort field that the contract does not list', async () => {
    const { errorCode } = await staff.send(readingRoutes.list, { query: { sort: 'bodyMarkdown' } });

    expect(errorCode).toBe('invalid_request');
  });
});
