import { randomUUID } from 'node:crypto';

import { accessRoutes } from '@stillpond/contract/routes/access';
import { describe, expect, test } from 'vitest';

import { joinAsGuest, signInAsMember } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const { db, factory, stranger } = server;

function validateCode(code: string, installId: string = randomUUID(), client = stranger) {
  return client.send(accessRoutes.validateCode, { body: { code, installId } });
}

async function getUseCount(codeId: string) {
  const query = db.selectFrom('accessCodes').select('uses').where('id', '=', codeId);
  return (await query.executeTakeFirstOrThrow()).uses;
}

function updateCode(codeId: string, changes: object) {
  return db.updateTable('accessCodes').set(changes).where('id', '=', codeId).execute();
}

describe('joining', () => {
  test("returns only the code's courses", async () => {
    const course = await factory.createCourse({ name: 'Self-care' });
    await factory.createCourse({ name: 'Cognitive therapy' });
    const { code } = await factory.createCode({ courseIds: [course.id] });

    const { body } = await validateCode(code);

    expect(body.courses).toMatchObject([{ id: course.id, name: 'Self-care' }]);
  });

  test("returns the code's group, with its days unshifted", async () => {
    const group = await factory.createGroup({ startDate: '2027-03-22', breaks: ['2027-04-05'] });
    const { code } = await factory.createCode({ courseIds: [group.courseId], groupId: group.id });

    const { body } = await validateCode(code);

    expect(body.group).toMatchObject({ startDate: '2027-03-22', breaks: ['2027-04-05'] });
  });

  describe('accepts a code as people type it', async () => {
    await factory.createCode({ code: 'K7M4-QX9D' });

    test.each([' k7m4-qx9d ', 'K7M4QX9D', 'k7m4 qx9d', 'K7M4–QX9D\n', 'Ｋ７Ｍ４－ＱＸ９Ｄ'])(
      '%j',
      async (typedCode) => {
        expect((await validateCode(typedCode)).status).toBe(200);
      },
    );
  });

  test('refuses an unknown code with "Code not recognised"', async () => {
    const { status, body } = await validateCode('NOT-A-CODE');

    expect(status).toBe(422);
    expect(body).toEqual({
      error: { code: 'code_not_recognised', message: 'Code not recognised' },
    });
  });

  test.each([
    ['revoked', { active: false }],
    ['closed', { closed: true }],
    ['expired', { validTo: '2020-01-01' }],
    ['not yet valid', { validFrom: '2099-01-01' }],
    ['used up', { maxUses: 2, uses: 2 }],
  ])('refuses a code that is %s', async (_state, fields) => {
    const { code } = await factory.createCode(fields);

    expect((await validateCode(code)).errorCode).toBe('code_not_recognised');
  });

  test.each([
    ['2027-03-02T07:59:00Z', 200],
    ['2027-03-02T08:01:00Z', 422],
  ])("ends a code's last day in its group's time zone (%s)", async (now, expectedStatus) => {
    const group = await factory.createGroup({ timeZone: 'America/Los_Angeles' });
    const { code } = await factory.createCode({ groupId: group.id, validTo: '2027-03-01' });
    server.clock.set(now);

    expect((await validateCode(code)).status).toBe(expectedStatus);
  });
});

describe('counting uses', () => {
  test('counts an install once, however often and concurrently it calls', async () => {
    const { id, code } = await factory.createCode({ maxUses: 1 });
    const installId = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => validateCode(code, installId)),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(await getUseCount(id)).toBe(1);
  });

  test('admits exactly maxUses of many installs that race', async () => {
    const { id, code } = await factory.createCode({ maxUses: 3 });

    const responses = await Promise.all(Array.from({ length: 12 }, () => validateCode(code)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(await getUseCount(id)).toBe(3);
  });

  test('does not count an install again when it returns from another code', async () => {
    const firstCode = await factory.createCode();
    const guest = await joinAsGuest(server, firstCode);

    await validateCode((await factory.createCode()).code, guest.installId);
    await validateCode(firstCode.code, guest.installId);

    expect(await getUseCount(firstCode.id)).toBe(1);
  });
});

describe.each([
  ['its last place is used', { maxUses: 1 }],
  ['it expires', { validTo: '2020-01-01' }],
  ['it is closed', { closed: true }],
])('an install that joined a code before %s', (_event, changes) => {
  test('keeps its access', async () => {
    const code = await factory.createCode();
    const guest = await joinAsGuest(server, code);
    await updateCode(code.id, changes);

    expect((await guest.send(accessRoutes.getMe)).status).toBe(200);
  });

  test('gets another token', async () => {
    const code = await factory.createCode();
    const guest = await joinAsGuest(server, code);
    await updateCode(code.id, changes);

    expect((await validateCode(code.code, guest.installId)).status).toBe(200);
  });
});

describe('revoking', () => {
  test('ends access on the next request', async () => {
    const code = await factory.createCode();
    const guest = await joinAsGuest(server, code);
    await guest.call(accessRoutes.getMe);

    await updateCode(code.id, { active: false });

    const response = await guest.send(accessRoutes.getMe);
    expect(response).toMatchObject({ status: 403, errorCode: 'code_revoked' });
  });

  test('gives a known install no new token', async () => {
    const code = await factory.createCode();
    const guest = await joinAsGuest(server, code);

    await updateCode(code.id, { active: false });

    expect((await validateCode(code.code, guest.installId)).status).toBe(422);
  });

  test('is also what deleting a code does', async () => {
    const code = await factory.createCode();
    const guest = await joinAsGuest(server, code);

    await db.deleteFrom('accessCodes').where('id', '=', code.id).execute();

    expect((await guest.send(accessRoutes.getMe)).errorCode).toBe('code_revoked');
  });
});

describe('a member', () => {
  test('stays a member on entering a new code after a revocation', async () => {
    const member = await signInAsMember(server);
    await updateCode(member.codeId!, { active: false });
    const { code } = await factory.createCode();

    const { body } = await validateCode(code, member.installId, member);

    const me = await stranger.withToken(body.token).call(accessRoutes.getMe);
    expect(me).toMatchObject({ member: { id: member.id }, codeUsed: code });
  });

  test("cannot be impersonated with their phone's install id", async () => {
    const code = await factory.createCode();
    const member = await signInAsMember(server, { codeId: code.id });

    const { body } = await validateCode(code.code, member.installId);

    expect((await stranger.withToken(body.token).call(accessRoutes.getMe)).member).toBeNull();
  });

  test('uses no place on entering their own code on a new phone', async () => {
    const code = await factory.createCode({ maxUses: 1, uses: 1 });
    const member = await signInAsMember(server, { codeId: code.id });

    expect((await validateCode(code.code, randomUUID(), member)).status).toBe(200);
    expect(await getUseCount(code.id)).toBe(1);
  });
});
