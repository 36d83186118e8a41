import { sessionRoutes } from '@stillpond/contract/routes/admin/session';
import { HOUR_MS, MINUTE_MS } from '@stillpond/server/platform/clock';
import { describe, expect, test } from 'vitest';

import { signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import { createSessionClient, logIn, PASSWORD_HASH, setPassword, takeLinkToken } from './helpers';

const server = await setUpServer();
const NEW_PASSWORD = 'lanterns on the water';

function createStaff() {
  return signInAsStaff(server, { passwordHash: PASSWORD_HASH });
}

describe('logging in', () => {
  test('ignores the case and spacing of the address', async () => {
    const { id, email } = await createStaff();
    const client = createSessionClient(server, await logIn(server, ` ${email.toUpperCase()} `));
    expect(await client.call(sessionRoutes.getIdentity)).toMatchObject({ id, email });
  });

  test('sets a cookie that scripts and other sites cannot use', async () => {
    const { headers } = await logIn(server, (await createStaff()).email);
    expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
  });

  test('answers a wrong password, an unknown address and a pending invitation alike', async () => {
    const wrongPassword = await logIn(server, (await createStaff()).email, 'wrong');
    const { email: invitedEmail } = await server.factory.createStaff();
    expect(wrongPassword.errorCode).toBe('invalid_credentials');
    expect((await logIn(server, 'nobody@example.org')).body).toEqual(wrongPassword.body);
    expect((await logIn(server, invitedEmail)).body).toEqual(wrongPassword.body);
  });

  test('is blocked for fifteen minutes after ten wrong passwords', async () => {
    const { email } = await createStaff();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await logIn(server, email, 'wrong');
    }
    expect((await logIn(server, email)).errorCode).toBe('rate_limited');
    server.clock.advance(15 * MINUTE_MS);
    expect((await logIn(server, email)).status).toBe(200);
  });
});

test('logging out invalidates the cookie on the server', async () => {
  const staff = await createStaff();
  await staff.call(sessionRoutes.logout);
  expect((await staff.send(sessionRoutes.getIdentity)).status).toBe(401);
});

describe('resetting a password', () => {
  function requestLink(email: string) {
    return server.stranger.call(sessionRoutes.requestPasswordLink, { body: { email } });
  }

  async function startReset() {
    const staff = await createStaff();
    await requestLink(staff.email);
    return { staff, token: await takeLinkToken(server, staff.email) };
  }

  test('replaces the old password', async () => {
    const { staff, token } = await startReset();
    await setPassword(server, token, NEW_PASSWORD);
    expect((await logIn(server, staff.email)).status).toBe(401);
    expect((await logIn(server, staff.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('ends other sessions', async () => {
    const { staff, token } = await startReset();
    await setPassword(server, token, NEW_PASSWORD);
    expect((await staff.send(sessionRoutes.getIdentity)).status).toBe(401);
  });

  test('works once, even for simultaneous requests', async () => {
    const { token } = await startReset();
    const responses = await Promise.all([setPassword(server, token), setPassword(server, token)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('expires after an hour', async () => {
    const { token } = await startReset();
    server.clock.advance(HOUR_MS);
    expect((await setPassword(server, token)).errorCode).toBe('invalid_challenge');
  });

  test('keeps the link usable after a weak password', async () => {
    const { token } = await startReset();
    expect((await setPassword(server, token, 'mindfulness')).errorCode).toBe('weak_password');
    expect((await setPassword(server, token, NEW_PASSWORD)).status).toBe(200);
  });

  test('answers the same for an unknown address', async () => {
    const { email } = await createStaff();
    expect(await requestLink('nobody@example.org')).toEqual(await requestLink(email));
  });
});
