import { contentRoutes, type ContentListName } from '@stillpond/contract/routes/content';
import { addMilliseconds, HOUR_MS } from '@stillpond/server/platform/clock';
import { describe, expect, test } from 'vitest';

import { joinAsGuest } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const { factory, clock } = server;
const { id: groupId, courseId } = await factory.createGroup();
const courseIds = [courseId];
const guest = await joinAsGuest(server, await factory.createCode({ courseIds, groupId }));

async function listIds(name: ContentListName, client = guest) {
  return (await client.call(contentRoutes[name])).items.map(({ id }) => id);
}

describe.each<[ContentListName, (fields: object) => Promise<{ id: string }>]>([
  ['tracks', (fields) => factory.createTrack({ courseIds, ...fields })],
  ['transcripts', (fields) => factory.createTrack({ courseIds, script: 'Begin.', ...fields })],
  ['readings', (fields) => factory.createReading({ courseIds, ...fields })],
  ['blog', (fields) => factory.createBlogPost({ courseId, ...fields })],
  ['wisdom', (fields) => factory.createWisdomItem(fields)],
  ['events', (fields) => factory.createEvent({ groupId, ...fields })],
  ['resources', (fields) => factory.createResource(fields)],
  ['notices', (fields) => factory.createNotice({ groupId, ...fields })],
])('%s', (name, createRecord) => {
  test('shows a new record on the next request', async () => {
    await listIds(name);

    const { id } = await createRecord({});

    expect(await listIds(name)).toContain(id);
  });

  test('hides a draft', async () => {
    const { id } = await createRecord({ publishedAt: null });

    expect(await listIds(name)).not.toContain(id);
  });

  test('shows a scheduled record only once its time has come', async () => {
    const { id } = await createRecord({ publishedAt: addMilliseconds(clock.now(), HOUR_MS) });
    expect(await listIds(name)).not.toContain(id);

    clock.advance(HOUR_MS);

    expect(await listIds(name)).toContain(id);
  });
});

test('a course lists the week and time of its scheduled posts, and no draft', async () => {
  const { id } = await factory.createCourse();
  const publishedAt = addMilliseconds(clock.now(), HOUR_MS).toISOString();
  await factory.createBlogPost({ courseId: id, week: 2, publishedAt });
  await factory.createBlogPost({ courseId: id, week: 3, publishedAt: null });
  const client = await joinAsGuest(server, await factory.createCode({ courseIds: [id] }));

  const { items } = await client.call(contentRoutes.courses);

  expect(items[0]?.scheduledPosts).toEqual([{ week: 2, publishedAt }]);
});

test.each<[ContentListName, (group: { id: string; courseId: string }) => Promise<{ id: string }>]>([
  ['courses', async (group) => ({ id: group.courseId })],
  ['groups', async (group) => group],
  ['tracks', (group) => factory.createTrack({ courseIds: [group.courseId] })],
  ['transcripts', (group) => factory.createTrack({ courseIds: [group.courseId], script: 'Hi.' })],
  ['readings', (group) => factory.createReading({ courseIds: [group.courseId] })],
  ['blog', (group) => factory.createBlogPost({ courseId: group.courseId })],
  ['events', (group) => factory.createEvent({ groupId: group.id })],
  ['notices', (group) => factory.createNotice({ groupId: group.id })],
])("%s of another code's course or group reach only that code", async (name, createRecord) => {
  const group = await factory.createGroup();
  const code = await factory.createCode({ courseIds: [group.courseId], groupId: group.id });
  const { id } = await createRecord(group);

  expect(await listIds(name, await joinAsGuest(server, code))).toContain(id);
  expect(await listIds(name)).not.toContain(id);
});

test('a code without a group sees only the events that are for everybody', async () => {
  const { id } = await factory.createEvent();
  await factory.createEvent({ groupId });

  expect(await listIds('events', await joinAsGuest(server))).toEqual([id]);
});

test("a track carries its file's size and digest", async () => {
  const { key } = await factory.createMediaFile(Buffer.from('abc'));
  const { id } = await factory.createTrack({ courseIds, audioKey: key });

  const { items } = await guest.call(contentRoutes.tracks);

  expect(items.find((track) => track.id === id)).toMatchObject({
    audioBytes: 3,
    audioMd5: '900150983cd24fb0d6963f7d28e17f72',
  });
});

test('a transcript is the script without its cues', async () => {
  const { id } = await factory.createTrack({ courseIds, script: '[bell]\nSit.\n[pause 5]\nRest.' });

  const { items } = await guest.call(contentRoutes.transcripts);

  expect(items).toContainEqual({ id, text: 'Sit. Rest.' });
});

test('blog posts come newest first', async () => {
  const code = await factory.createCode();
  const [courseId] = code.courseIds;
  const olderPost = await factory.createBlogPost({ courseId, publishedAt: '2021-01-01T00:00:00Z' });
  const newerPost = await factory.createBlogPost({ courseId, publishedAt: '2022-01-01T00:00:00Z' });

  expect(await listIds('blog', await joinAsGuest(server, code))).toEqual([
    newerPost.id,
    olderPost.id,
  ]);
});
