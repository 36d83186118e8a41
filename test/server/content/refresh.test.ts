import { accessRoutes } from '@stillpond/contract/routes/access';
import { contentRoutes } from '@stillpond/contract/routes/content';
import { providerRoutes } from '@stillpond/contract/routes/provider';
import { addMilliseconds, HOUR_MS } from '@stillpond/server/platform/clock';
import { expect, onTestFinished, test } from 'vitest';

import { signInAsMember } from '../rig/callers';
import { TestClient } from '../rig/client';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const { db, factory, clock } = server;
const { id: codeId, courseIds } = await factory.createCode();
const member = await signInAsMember(server, { codeId });

/** The names whose version in /me differs after `change`. */
async function listChangedVersions(change: () => unknown) {
  const before = (await member.call(accessRoutes.getMe)).versions;
  await change();
  const after = (await member.call(accessRoutes.getMe)).versions;
  return Object.keys(after).filter((name) => after[name] !== before[name]);
}

test('the online check is under 1 KB', async () => {
  const response = await member.fetch('/me');

  expect(response.status).toBe(200);
  expect((await response.arrayBuffer()).byteLength).toBeLessThan(1_000);
});

test.each(Object.entries({ ...contentRoutes, provider: providerRoutes.getProvider }))(
  'the version of %s in /me is its current ETag',
  async (name, route) => {
    const { versions } = await member.call(accessRoutes.getMe);

    const response = await member.send(route, { headers: { 'if-none-match': versions[name]! } });

    expect(response).toMatchObject({ status: 304, body: '' });
  },
);

test("publishing changes only that list's version", async () => {
  expect(await listChangedVersions(() => factory.createReading({ courseIds }))).toEqual([
    'readings',
  ]);
});

test('publishing for another course changes no version', async () => {
  expect(await listChangedVersions(() => factory.createReading())).toEqual([]);
});

test('a scheduled publication changes the version when its time comes', async () => {
  await factory.createResource({ publishedAt: addMilliseconds(clock.now(), HOUR_MS) });

  expect(await listChangedVersions(() => clock.advance(HOUR_MS))).toEqual(['resources']);
});

test("saving the provider's settings changes their version", async () => {
  const update = db.updateTable('providerSettings').set({ settings: '{"name":"Lakeside"}' });

  expect(await listChangedVersions(() => update.execute())).toEqual(['provider']);
});

test('a second process drops a deleted track from its cached list at once', async () => {
  const sibling = await server.startSibling();
  onTestFinished(sibling.stop);
  const client = new TestClient(sibling.url, member.headers);
  const { id } = await factory.createTrack({ courseIds });
  expect((await client.call(contentRoutes.tracks)).items).toHaveLength(1);

  await db.deleteFrom('tracks').where('id', '=', id).execute();

  expect((await client.call(contentRoutes.tracks)).items).toEqual([]);
});

test('a list that was read during an open transaction is not kept after its commit', async () => {
  const { id } = await factory.createWisdomItem({ text: 'Before' });

  await db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('wisdomItems')
      .set({ text: 'After' })
      .where('id', '=', id)
      .execute();
    await member.call(contentRoutes.wisdom);
  });

  expect((await member.call(contentRoutes.wisdom)).items).toMatchObject([{ text: 'After' }]);
});

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['br, gzip;q=0.5', 'gzip'],
  ['gzip;q=0', null],
  ['identity', null],
])('Accept-Encoding %j gets Content-Encoding %j', async (acceptedEncodings, expectedEncoding) => {
  const headers = { 'accept-encoding': acceptedEncodings };

  const response = await member.send(contentRoutes.courses, { headers });

  expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
  expect(response.body.items).toHaveLength(1);
});
