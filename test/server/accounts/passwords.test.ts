import { randomUUID } from 'node:crypto';

import { accessRoutes } from '@stillpond/contract/routes/access';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { describe, expect, test } from 'vitest';

import { registerMember, takeMailedCode } from '../rig/accounts';
import { joinAsGuest } from '../rig/callers';
import type { TestClient } from '../rig/client';
import { setUpServer } from '../rig/setUpServer';

const NEW_PASSWORD = 'mist above the weir';

const server = await setUpServer();
const { db, factory, stranger } = server;

function logIn({ email, password }: { email: string; password: string }, installId?: string) {
  return stranger.send(accountRoutes.login, { body: { email, password, installId } });
}

async function signInOnSecondPhone(credentials: { email: string; password: string }) {
  return stranger.withToken((await logIn(credentials)).body.token);
}

const getStatus = async (client: TestClient) => (await client.send(accessRoutes.getMe)).status;

describe('signing in', () => {
  test("ignores the address's case and the password's Unicode form", async () => {
    const member = await registerMember(server, { password: 'caf\u00E9 by the river' });

    const email = ` ${member.email.toUpperCase()}`;
    const { body } = await logIn({ email, password: 'cafe\u0301 by the river' });

    expect(body.member.id).toBe(member.id);
  });

  test('refuses a wrong password and an unknown address alike', async () => {
    const { email } = await registerMember(server);

    const known = await logIn({ email, password: 'not this one' });
    const unknown = await logIn({ email: 'nobody@example.org', password: 'not this one' });

    expect([known.status, known.body]).toEqual([401, unknown.body]);
  });

  test('stops after ten wrong passwords, for that account only', async () => {
    const [member, classmate] = [await registerMember(server), await registerMember(server)];

    for (let count = 0; count < 10; count += 1) {
      await logIn({ ...member, password: 'wrong' });
    }

    expect([(await logIn(member)).status, (await logIn(classmate)).status]).toEqual([429, 200]);
  });

  test('lets a new phone become a guest, though the code has no place left', async () => {
    const { code } = await factory.createCode({ maxUses: 1 });
    const installId = randomUUID();

    await logIn(await registerMember(server, {}, { code }), installId);

    const { status } = await stranger.send(accessRoutes.validateCode, {
      body: { code, installId },
    });
    expect(status).toBe(200);
  });

  async function registerUnderRevokedCode() {
    const accessCode = await factory.createCode();
    const member = await registerMember(server, {}, accessCode);
    await db
      .updateTable('accessCodes')
      .set({ active: false })
      .where('id', '=', accessCode.id)
      .execute();
    return member;
  }

  test('works after the access code is revoked, and does not restore access', async () => {
    const member = await registerUnderRevokedCode();

    const { status, body } = await logIn(member, member.installId);

    expect([status, await getStatus(stranger.withToken(body.token))]).toEqual([200, 403]);
  });

  test('replaces a revoked code with the one that the phone has joined', async () => {
    const member = await registerUnderRevokedCode();
    const newCode = await factory.createCode();
    const { installId } = await joinAsGuest(server, newCode);

    const { body } = await logIn(member, installId);

    expect(body.codeUsed).toBe(newCode.code);
    expect(await getStatus(stranger.withToken(body.token))).toBe(200);
  });

  test("keeps an active code on someone else's phone", async () => {
    const ownCode = await factory.createCode();
    const member = await registerMember(server, {}, ownCode);
    const { installId } = await joinAsGuest(server);

    expect((await logIn(member, installId)).body.codeUsed).toBe(ownCode.code);
  });
});

test('signing out ends that sign-in only', async () => {
  const member = await registerMember(server);
  const secondPhone = await signInOnSecondPhone(member);

  await member.call(accountRoutes.logout);

  expect([await getStatus(member), await getStatus(secondPhone)]).toEqual([401, 200]);
});

describe('changing the password', () => {
  test('ends the other sign-ins', async () => {
    const member = await registerMember(server);
    const secondPhone = await signInOnSecondPhone(member);

    const body = { currentPassword: member.password, password: NEW_PASSWORD };
    await member.call(accountRoutes.changePassword, { body });

    expect([await getStatus(member), await getStatus(secondPhone)]).toEqual([200, 401]);
  });

  test('needs the current password', async () => {
    const member = await registerMember(server);

    const body = { currentPassword: 'a guess', password: NEW_PASSWORD };
    const response = await member.send(accountRoutes.changePassword, { body });

    expect(Object.keys(response.body.error.fields)).toEqual(['currentPassword']);
  });
});

describe('resetting the password', () => {
  async function startReset() {
    const member = await registerMember(server);
    const { challengeId } = await stranger.call(accountRoutes.requestCode, {
      body: { email: member.email, purpose: 'resetPassword' },
    });
    const code = await takeMailedCode(server, member.email);
    const submitReset = (password: string) =>
      stranger.send(accountRoutes.resetPassword, { body: { challengeId, code, password } });
    return { member, submitReset };
  }

  test('replaces the old password', async () => {
    const { member, submitReset } = await startReset();

    await submitReset(NEW_PASSWORD);

    expect((await logIn(member)).status).toBe(401);
    expect((await logIn({ ...member, password: NEW_PASSWORD })).status).toBe(200);
  });

  test('ends the other sign-ins, and tells the member by mail', async () => {
    const { member, submitReset } = await startReset();

    await submitReset(NEW_PASSWORD);

    expect(await getStatus(member)).toBe(401);
    expect((await server.mailbox.takeMail(member.email)).subject).toContain('password was changed');
  });

  test('keeps the code usable after a weak password', async () => {
    const { submitReset } = await startReset();

    expect((await submitReset('aaaaaaaa')).errorCode).toBe('weak_password');
    expect((await submitReset(NEW_PASSWORD)).status).toBe(200);
  });
});
