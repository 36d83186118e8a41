import { randomBytes } from 'node:crypto';

import { mediaRoutes } from '@stillpond/contract/routes/media';
import { DAY_MS } from '@stillpond/server/platform/clock';
import { describe, expect, test } from 'vitest';

import { joinAsGuest, signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const { factory, stranger } = server;
const { id: groupId, courseId } = await factory.createGroup();
const courseIds = [courseId];
const guest = await joinAsGuest(server, await factory.createCode({ courseIds, groupId }));
const { key } = await factory.createMediaFile(Buffer.from('0123456789'));
const params = { key };
await factory.createTrack({ courseIds, audioKey: key });

describe('a file', () => {
  test('is served whole, with its type, and never from a shared cache', async () => {
    const { body, headers } = await guest.send(mediaRoutes.getFile, { params });

    expect(body).toBe('0123456789');
    expect(headers.get('content-type')).toBe('audio/mp4');
    expect(headers.get('cache-control')).toMatch(/^private/);
  });

  test.each([
    ['bytes=0-1', '01', 'bytes 0-1/10'],
    ['bytes=7-', '789', 'bytes 7-9/10'],
    ['bytes=-2', '89', 'bytes 8-9/10'],
    ['bytes=-99', '0123456789', 'bytes 0-9/10'],
    ['bytes=8-99', '89', 'bytes 8-9/10'],
  ])('is served in the range %s', async (range, expectedBody, expectedRange) => {
    const response = await guest.send(mediaRoutes.getFile, { params, headers: { range } });

    expect(response).toMatchObject({ status: 206, body: expectedBody });
    expect(response.headers.get('content-range')).toBe(expectedRange);
  });

  test.each(['bytes=0-1,8-9', 'seconds=0-1', 'nonsense'])(
    'is served whole for %s',
    async (range) => {
      const response = await guest.send(mediaRoutes.getFile, { params, headers: { range } });

      expect(response).toMatchObject({ status: 200, body: '0123456789' });
    },
  );

  test('is served in a range too large to buffer', async () => {
    const contents = randomBytes(600_000);
    const { key } = await factory.createMediaFile(contents);
    await factory.createTrack({ courseIds, audioKey: key });

    const response = await guest.fetch(`/media/${key}`, { headers: { range: 'bytes=1000-' } });

    expect(contents.subarray(1000).equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test('is served correctly in many ranges at once', async () => {
    const ranges = Array.from({ length: 60 }, () => randomBytes(50_000));
    const { key } = await factory.createMediaFile(Buffer.concat(ranges));
    await factory.createTrack({ courseIds, audioKey: key });

    const comparisons = ranges.map(async (expectedBytes, index) => {
      const range = `bytes=${index * 50_000}-${(index + 1) * 50_000 - 1}`;
      const response = await guest.fetch(`/media/${key}`, { headers: { range } });
      return expectedBytes.equals(Buffer.from(await response.arrayBuffer()));
    });

    expect(await Promise.all(comparisons)).not.toContain(false);
  });

  test('gives its length in answer to HEAD', async () => {
    const { headers } = await guest.fetch(`/media/${key}`, { method: 'HEAD' });

    expect(headers.get('content-length')).toBe('10');
  });

  test('is not sent again to a client that has it', async () => {
    const etag = (await guest.send(mediaRoutes.getFile, { params })).headers.get('etag')!;

    const response = await guest.send(mediaRoutes.getFile, {
      params,
      headers: { 'if-none-match': etag },
    });

    expect(response.status).toBe(304);
  });

  test('has no range beyond its end', async () => {
    const response = await guest.send(mediaRoutes.getFile, {
      params,
      headers: { range: 'bytes=10-' },
    });

    expect(response).toMatchObject({ status: 416, errorCode: 'range_not_satisfiable' });
    expect(response.headers.get('content-range')).toBe('bytes */10');
  });

  test('that is missing from the disk is not found', async () => {
    const { audioKey } = await factory.createTrack({ courseIds });
    await server.media.remove(audioKey);

    const response = await guest.send(mediaRoutes.getFile, { params: { key: audioKey } });

    expect(response.errorCode).toBe('not_found');
  });
});

describe('access', () => {
  test('is refused to a stranger', async () => {
    expect((await stranger.send(mediaRoutes.getFile, { params })).status).toBe(401);
  });

  test.each([
    ['a wisdom photo', (imageKey: string) => factory.createWisdomItem({ imageKey })],
    ["the group's handout", (handoutKey: string) => factory.createNotice({ groupId, handoutKey })],
  ])('covers %s', async (_description, useFile) => {
    const { key } = await factory.createMediaFile();
    await useFile(key);

    expect((await guest.send(mediaRoutes.getFile, { params: { key } })).status).toBe(200);
  });

  test.each([
    ["another course's track", (audioKey: string) => factory.createTrack({ audioKey })],
    [
      'a draft',
      (audioKey: string) => factory.createTrack({ audioKey, courseIds, publishedAt: null }),
    ],
    ["another group's handout", (handoutKey: string) => factory.createNotice({ handoutKey })],
  ])('does not cover %s, by token or by link', async (_description, useFile) => {
    const { key } = await factory.createMediaFile();
    await useFile(key);

    expect((await guest.send(mediaRoutes.getFile, { params: { key } })).status).toBe(404);
    expect((await guest.send(mediaRoutes.createLink, { params: { key } })).status).toBe(404);
  });

  test('lets staff listen to an upload that no track uses yet', async () => {
    const staff = await signInAsStaff(server, { role: 'facilitator' });
    const { key } = await factory.createMediaFile();

    expect((await staff.send(mediaRoutes.getFile, { params: { key } })).status).toBe(200);
  });

  test.each(['../outside.txt', '.incoming'])('does not let staff name %s', async (key) => {
    const staff = await signInAsStaff(server);

    expect((await staff.send(mediaRoutes.getFile, { params: { key } })).status).toBe(400);
  });
});

describe('a signed link', async () => {
  const { path } = await guest.call(mediaRoutes.createLink, { params });

  test('needs no token', async () => {
    expect(await (await stranger.fetch(path)).text()).toBe('0123456789');
  });

  test('expires', async () => {
    server.clock.advance(DAY_MS);

    expect((await stranger.fetch(path)).status).toBe(401);
  });

  test('cannot be extended', async () => {
    expect((await stranger.fetch(path.replace('expires=', 'expires=9'))).status).toBe(401);
  });

  test('opens no other file', async () => {
    const otherFile = await factory.createMediaFile();

    expect((await stranger.fetch(path.replace(key, otherFile.key))).status).toBe(401);
  });
});
