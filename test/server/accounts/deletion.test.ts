import { accessRoutes } from '@stillpond/contract/routes/access';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { describe, expect, test } from 'vitest';

import { registerMember, takeMailedCode } from '../rig/accounts';
import { dumpDatabase } from '../rig/databaseDump';
import { setUpServer } from '../rig/setUpServer';
import { createNote, putRecords } from '../sync/requests';

const server = await setUpServer();
const { db, factory, stranger } = server;

describe('DELETE /account', () => {
  test("leaves the member's id, address and name nowhere in the database", async () => {
    const member = await registerMember(server);
    await putRecords(member, [createNote()]);
    await stranger.call(accountRoutes.requestCode, { body: { email: member.email } });

    await member.call(accountRoutes.deleteAccount, { body: { password: member.password } });

    const dump = await dumpDatabase(server);
    expect(
      [member.id, member.email, member.displayName].filter((text) => dump.includes(text)),
    ).toEqual([]);
  });

  test('needs the password', async () => {
    const member = await registerMember(server);

    const { errorCode } = await member.send(accountRoutes.deleteAccount, {
      body: { password: 'no' },
    });

    expect(errorCode).toBe('invalid_credentials');
    expect((await member.send(accessRoutes.getMe)).status).toBe(200);
  });

  test('works after the access code has gone', async () => {
    const accessCode = await factory.createCode();
    const member = await registerMember(server, {}, accessCode);
    await db.deleteFrom('accessCodes').where('id', '=', accessCode.id).execute();

    const body = { password: member.password };

    expect((await member.send(accountRoutes.deleteAccount, { body })).status).toBe(200);
  });
});

describe('the public page', () => {
  async function postForm(path: string, fields: Record<string, string>) {
    const response = await stranger.fetch(path, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });
    return response.text();
  }

  async function requestDeletion(email: string) {
    const page = await postForm('/delete-account', { email });
    return { page, challengeId: /name="challengeId"[^>]*value="(.+?)"/.exec(page)![1]! };
  }

  test('deletes the account with a mailed code', async () => {
    const member = await registerMember(server);
    const { challengeId } = await requestDeletion(member.email);
    const code = await takeMailedCode(server, member.email);

    const page = await postForm('/delete-account/confirm', { challengeId, code });

    expect(page).toContain('Your account is deleted');
    expect(await dumpDatabase(server)).not.toContain(member.id);
  });

  test('keeps the account after a wrong code', async () => {
    const member = await registerMember(server);
    const { challengeId } = await requestDeletion(member.email);
    const code = (await takeMailedCode(server, member.email)) === '000000' ? '111111' : '000000';

    const page = await postForm('/delete-account/confirm', { challengeId, code });

    expect(page).toContain('That code is not right');
    expect((await member.send(accessRoutes.getMe)).status).toBe(200);
  });

  test('looks the same for an unknown address', async () => {
    const known = await requestDeletion((await registerMember(server)).email);
    const unknown = await requestDeletion('nobody@example.org');

    expect(unknown.page.replace(unknown.challengeId, known.challengeId)).toBe(known.page);
  });

  test('shows a mistyped address as text', async () => {
    const page = await postForm('/delete-account', { email: '"><b>wren' });

    expect(page).toContain('value="&quot;&gt;&lt;b&gt;wren"');
  });
});
