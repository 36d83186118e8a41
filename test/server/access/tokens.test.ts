import { accessRoutes } from '@stillpond/contract/routes/access';
import { DAY_MS } from '@stillpond/server/platform/clock';
import { expect, test } from 'vitest';

import { joinAsGuest, signInAsMember, signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const { db, clock } = server;

test('an unknown token is refused as unauthenticated, not as revoked', async () => {
  const response = await server.stranger.withToken('unknown').send(accessRoutes.getMe);

  expect(response).toMatchObject({ status: 401, errorCode: 'unauthenticated' });
});

test('simultaneous requests are each answered for their own token', async () => {
  const members = await Promise.all(Array.from({ length: 8 }, () => signInAsMember(server)));
  const clients = [server.stranger.withToken('unknown'), ...members];

  const responses = await Promise.all(clients.map((client) => client.send(accessRoutes.getMe)));

  expect(responses.map(({ body }) => body.member?.id)).toEqual([
    undefined,
    ...members.map(({ id }) => id),
  ]);
});

test('neither the token nor the install id is stored', async () => {
  const guest = await joinAsGuest(server);

  const storedText = JSON.stringify([
    await db.selectFrom('tokens').selectAll().execute(),
    await db.selectFrom('installs').selectAll().execute(),
  ]);

  expect(storedText).not.toContain(guest.token);
  expect(storedText).not.toContain(guest.installId);
});

test('a token expires after 180 days without use', async () => {
  const guest = await joinAsGuest(server);

  clock.advance(181 * DAY_MS);

  expect((await guest.send(accessRoutes.getMe)).status).toBe(401);
});

test('using a token renews it', async () => {
  const guest = await joinAsGuest(server);
  clock.advance(170 * DAY_MS);
  await guest.call(accessRoutes.getMe);

  clock.advance(170 * DAY_MS);

  expect((await guest.send(accessRoutes.getMe)).status).toBe(200);
});

test('the sweep keeps a token that is still valid', async () => {
  const guest = await joinAsGuest(server);
  clock.advance(170 * DAY_MS);

  await server.runSweeps();

  expect((await guest.send(accessRoutes.getMe)).status).toBe(200);
});

test.each(['tokens', 'staffSessions', 'throttleWindows'] as const)(
  'the sweep deletes expired %s',
  async (table) => {
    await joinAsGuest(server);
    await signInAsStaff(server);
    await server.stranger.send(accessRoutes.validateCode, { body: { code: 'x', installId: 'x' } });
    clock.advance(1_000 * DAY_MS);

    await server.runSweeps();

    expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
  },
);
