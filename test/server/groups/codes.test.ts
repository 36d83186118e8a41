import { randomUUID } from 'node:crypto';

import { accessRoutes } from '@stillpond/contract/routes/access';
import { codeRoutes } from '@stillpond/contract/routes/admin/codes';
import { groupRoutes } from '@stillpond/contract/routes/admin/groups';
import { settingsRoutes } from '@stillpond/contract/routes/admin/settings';
import { describe, expect, test } from 'vitest';

import { joinAsGuest, signInAsMember, signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import { createGroup } from './helpers';

const server = await setUpServer();
const owner = await signInAsStaff(server);
const courseIds = [(await server.factory.createCourse()).id];

async function getJoinStatus(code: string, installId: string = randomUUID()) {
  const body = { code, installId };
  return (await server.stranger.send(accessRoutes.validateCode, { body })).status;
}

describe('creating a code', () => {
  test('needs no group', async () => {
    const body = { code: 'SPRING-27', courseIds, validFrom: '2020-01-01', validTo: null };
    await owner.call(codeRoutes.create, { body });
    expect(await getJoinStatus(' spring 27 ')).toBe(200);
  });

  test('generates the text when none is given', async () => {
    const { code } = await owner.call(codeRoutes.create, { body: { courseIds } });
    expect(await getJoinStatus(code)).toBe(200);
  });

  test('refuses text that differs from another code only in case and separators', async () => {
    await owner.call(codeRoutes.create, { body: { code: 'AUTUMN-27', courseIds } });
    const response = await owner.send(codeRoutes.create, {
      body: { code: 'autumn 27', courseIds },
    });
    expect(response.errorCode).toBe('already_exists');
  });

  test("always unlocks its group's course", async () => {
    const group = await server.factory.createGroup();
    const code = await owner.call(codeRoutes.create, { body: { courseIds, groupId: group.id } });
    expect(code.courseIds).toEqual([...courseIds, group.courseId]);
  });
});

describe('replacing a code', () => {
  async function replaceJoinedCode(maxUses: number | null = null) {
    const group = await createGroup(server, owner);
    const params = { id: group.codeId };
    await owner.call(codeRoutes.update, { params, body: { maxUses } });
    const guest = await joinAsGuest(server, group);
    return { group, guest, successor: await owner.call(codeRoutes.replace, { params }) };
  }

  test('locks nobody out, even a phone that has lost its token', async () => {
    const { group, guest } = await replaceJoinedCode();
    expect((await guest.send(accessRoutes.getMe)).status).toBe(200);
    expect(await getJoinStatus(group.code, guest.installId)).toBe(200);
  });

  test('admits new people by the new code only', async () => {
    const { group, successor } = await replaceJoinedCode();
    expect(await getJoinStatus(group.code)).toBe(422);
    expect(await getJoinStatus(successor.code)).toBe(200);
  });

  test("changes the group's invitation and keeps its people", async () => {
    const { group, successor } = await replaceJoinedCode();
    const updatedGroup = await owner.call(groupRoutes.get, { params: { id: group.id } });
    expect(updatedGroup).toMatchObject({ code: successor.code, peopleCount: 1 });
  });

  test('frees no places', async () => {
    const { successor } = await replaceJoinedCode(1);
    expect(successor.status).toBe('full');
  });

  test('cannot be done by editing the text of a code in use', async () => {
    const code = await server.factory.createCode();
    await joinAsGuest(server, code);
    const request = { params: { id: code.id }, body: { code: 'NEW-TEXT' } };
    expect((await owner.send(codeRoutes.update, request)).body.error.fields.code).toMatch(
      /Replace/,
    );
  });
});

describe('revoking a code', () => {
  test('is preceded by a count of those who still depend on it', async () => {
    const code = await server.factory.createCode();
    await joinAsGuest(server, code);
    await signInAsMember(server, { codeId: code.id });
    const movedGuest = await joinAsGuest(server, code);
    await getJoinStatus((await server.factory.createCode()).code, movedGuest.installId);
    expect((await owner.call(codeRoutes.get, { params: { id: code.id } })).peopleCount).toBe(2);
  });

  test('locks its people out until it is restored', async () => {
    const code = await server.factory.createCode();
    const guest = await joinAsGuest(server, code);
    await owner.call(codeRoutes.update, { params: { id: code.id }, body: { active: false } });
    expect((await guest.send(accessRoutes.getMe)).errorCode).toBe('code_revoked');
    await owner.call(codeRoutes.update, { params: { id: code.id }, body: { active: true } });
    expect((await guest.send(accessRoutes.getMe)).status).toBe(200);
  });
});

describe('the join page', () => {
  async function fetchJoinPage(code: string) {
    return (await server.stranger.fetch(`/join?${new URLSearchParams({ code })}`)).text();
  }

  test('links to the stores, and to the app with the code', async () => {
    const appStoreUrl = 'https://apps.example.org/stillpond';
    await owner.call(settingsRoutes.update, { body: { appStoreUrl } });
    const { code, joinUrl } = await owner.call(codeRoutes.create, { body: { courseIds } });
    const page = await (await fetch(joinUrl)).text();
    expect(page).toContain(`href="${appStoreUrl}"`);
    expect(page).toContain(`href="stillpond://join?code=${code}"`);
  });

  test('is the same for a real code as for a guess', async () => {
    const { code } = await server.factory.createCode();
    const guessPage = await fetchJoinPage('WRONG-GUESS');
    expect(await fetchJoinPage(code)).toBe(guessPage.replaceAll('WRONG-GUESS', code));
  });

  test('shows markup in the code as text', async () => {
    expect(await fetchJoinPage('"><b>bold</b>')).toContain('&quot;&gt;&lt;b&gt;bold');
  });
});
