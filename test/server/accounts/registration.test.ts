import { accessRoutes } from '@stillpond/contract/routes/access';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { describe, expect, test } from 'vitest';

import { createRegistration, registerMember, takeMailedCode } from '../rig/accounts';
import { joinAsGuest, signInAsMember } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const { db, factory, stranger } = server;
const guest = await joinAsGuest(server);

function sendRegistration(fields = {}) {
  return guest.send(accountRoutes.register, { body: createRegistration(fields) });
}

async function startRegistration(fields = {}, client = guest) {
  const body = createRegistration(fields);
  const { challengeId } = await client.call(accountRoutes.register, { body });
  return { ...body, challengeId, code: await takeMailedCode(server, body.email) };
}

describe('registering', () => {
  test("makes a member under the guest's access code", async () => {
    const accessCode = await factory.createCode();

    const member = await registerMember(server, { displayName: '  Reed   Warbler ' }, accessCode);

    expect(await member.call(accessRoutes.getMe)).toMatchObject({
      codeUsed: accessCode.code,
      member: { displayName: 'Reed Warbler' },
    });
  });

  test('allows no sign-in before the code is confirmed', async () => {
    const body = await startRegistration();

    expect((await stranger.send(accountRoutes.login, { body })).errorCode).toBe(
      'invalid_credentials',
    );
  });

  test('stores the password as an Argon2id hash', async () => {
    const { id } = await registerMember(server);

    const query = db.selectFrom('members').select('passwordHash').where('id', '=', id);

    expect((await query.executeTakeFirstOrThrow()).passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('lets thirty people in from one address, though each mistypes twice', async () => {
    const accessCode = await factory.createCode();
    async function joinAndRegister() {
      const body = await startRegistration({}, await joinAsGuest(server, accessCode));
      const wrongCode = body.code === '000000' ? '111111' : '000000';
      await stranger.send(accountRoutes.verify, { body: { ...body, code: wrongCode } });
      await stranger.call(accountRoutes.verify, { body });
      await stranger.send(accountRoutes.login, { body: { ...body, password: 'mistyped' } });
      return (await stranger.send(accountRoutes.login, { body })).status;
    }

    const statuses = await Promise.all(Array.from({ length: 30 }, joinAndRegister));

    expect(statuses).toEqual(Array(30).fill(200));
  });
});

describe('an address that has an account', () => {
  test('gets the same response as a new one', async () => {
    const { email } = await signInAsMember(server);

    const { status, body } = await sendRegistration({ email });

    expect({ status, body }).toEqual({ status: 200, body: { challengeId: expect.any(String) } });
  });

  test('is mailed a hint and no code, however it was typed', async () => {
    const { email } = await signInAsMember(server);

    await sendRegistration({ email: ` ${email.toUpperCase()} ` });

    const mail = await server.mailbox.takeMail(email);
    expect(mail.subject).toBe('You already have a Stillpond account');
    expect(mail.text).not.toMatch(/\d{6}/);
  });
});

describe('passwords', () => {
  test.each([
    ['aaaaaaaa', 'Repeated characters'],
    ['mindfulness', 'words about this app'],
    ['compassionate', 'too common'],
    ['Password123!', 'too common'],
    ['kingfisher.blue@example.org', 'your address'],
  ])('%j is refused with a reason', async (password, reason) => {
    const { body } = await sendRegistration({ password, email: 'kingfisher.blue@example.org' });

    expect(body.error).toMatchObject({
      code: 'weak_password',
      fields: { password: expect.stringContaining(reason) },
    });
  });
});

describe('display names', () => {
  test('are unique whatever their case and Unicode form', async () => {
    await registerMember(server, { displayName: 'Zo\u00EB Finch' });

    expect((await sendRegistration({ displayName: 'ZOE\u0308 finch' })).errorCode).toBe(
      'display_name_taken',
    );
  });

  test('go to the first of two people who confirms', async () => {
    const first = await startRegistration({ displayName: 'Moorhen' });
    const second = await startRegistration({ displayName: 'Moorhen' });
    await stranger.call(accountRoutes.verify, { body: second });

    const { errorCode } = await stranger.send(accountRoutes.verify, { body: first });

    expect(errorCode).toBe('display_name_taken');
  });

  test.each(['Former member', '\u3164\u3164\u3164', 'wren@example.org', '\u202Erotatilicaf'])(
    'cannot be %j',
    async (displayName) => {
      expect((await sendRegistration({ displayName })).body.error.fields).toHaveProperty(
        'displayName',
      );
    },
  );

  test('can be changed', async () => {
    const member = await signInAsMember(server);

    await member.call(accountRoutes.changeDisplayName, { body: { displayName: 'Dipper' } });

    expect((await member.call(accessRoutes.getMe)).member?.displayName).toBe('Dipper');
  });

  test("cannot be changed to another member's", async () => {
    await registerMember(server, { displayName: 'Little Grebe' });
    const member = await signInAsMember(server);

    const body = { displayName: 'little grebe' };
    const { errorCode } = await member.send(accountRoutes.changeDisplayName, { body });

    expect(errorCode).toBe('display_name_taken');
  });

  test("cannot be changed to a facilitator's", async () => {
    await factory.createStaff({ name: 'Imogen Hale' });
    const member = await signInAsMember(server);

    const body = { displayName: 'lmogen Hale' };
    const { errorCode } = await member.send(accountRoutes.changeDisplayName, { body });

    expect(errorCode).toBe('display_name_taken');
  });
});
