import { randomUUID } from 'node:crypto';

import { auditRoutes } from '@stillpond/contract/routes/admin/audit';
import { sessionRoutes, type StaffRole } from '@stillpond/contract/routes/admin/session';
import { settingsRoutes } from '@stillpond/contract/routes/admin/settings';
import { staffRoutes } from '@stillpond/contract/routes/admin/staff';
import { providerRoutes } from '@stillpond/contract/routes/provider';
import { DAY_MS } from '@stillpond/server/platform/clock';
import { beforeEach, describe, expect, test } from 'vitest';

import { signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import { createSessionClient, PASSWORD_HASH, setPassword, takeLinkToken } from './helpers';

const server = await setUpServer();
let owner: Awaited<ReturnType<typeof signInAsStaff>>;

beforeEach(async () => {
  await server.db.deleteFrom('staff').execute();
  owner = await signInAsStaff(server, { passwordHash: PASSWORD_HASH });
});

async function inviteStaff(role: StaffRole = 'facilitator') {
  const body = { name: 'Tom Reed', email: `${randomUUID()}@example.org`, role };
  const { id, email } = await owner.call(staffRoutes.create, { body });
  return { params: { id }, email, token: await takeLinkToken(server, email) };
}

describe('an invitation', () => {
  test('signs its recipient in once they have chosen a password', async () => {
    const { email, token } = await inviteStaff();
    const client = createSessionClient(server, await setPassword(server, token));
    expect(await client.call(sessionRoutes.getIdentity)).toMatchObject({
      email,
      role: 'facilitator',
    });
  });

  test('can be sent again after it has expired', async () => {
    const { params, email, token } = await inviteStaff();
    server.clock.advance(7 * DAY_MS);
    await owner.call(staffRoutes.resendInvitation, { params });
    expect((await setPassword(server, token)).status).toBe(422);
    expect((await setPassword(server, await takeLinkToken(server, email))).status).toBe(200);
  });

  test('moves to the corrected address when the first was mistyped', async () => {
    const { params, token } = await inviteStaff();
    const email = 'corrected@example.org';
    await owner.call(staffRoutes.update, { params, body: { email } });
    expect((await setPassword(server, token)).status).toBe(422);
    expect((await setPassword(server, await takeLinkToken(server, email))).status).toBe(200);
  });

  test('stops working when its account is removed', async () => {
    const { params, token } = await inviteStaff();
    await owner.call(staffRoutes.remove, { params });
    expect((await setPassword(server, token)).errorCode).toBe('invalid_challenge');
  });
});

test('removing a facilitator ends their sessions', async () => {
  const facilitator = await signInAsStaff(server, { role: 'facilitator' });
  await owner.call(staffRoutes.remove, { params: { id: facilitator.id } });
  expect((await facilitator.send(sessionRoutes.getIdentity)).status).toBe(401);
});

describe('the last owner', () => {
  function demoteSelf(staff: typeof owner) {
    return staff.send(staffRoutes.update, {
      params: { id: staff.id },
      body: { role: 'facilitator' },
    });
  }

  test('cannot be removed, even with another owner invited', async () => {
    await inviteStaff('owner');
    const response = await owner.send(staffRoutes.remove, { params: { id: owner.id } });
    expect(response.errorCode).toBe('in_use');
  });

  test('remains when two owners step down at once', async () => {
    const secondOwner = await signInAsStaff(server, { passwordHash: PASSWORD_HASH });
    const responses = await Promise.all([demoteSelf(owner), demoteSelf(secondOwner)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('provider settings', () => {
  test('reach the app, and leave unsent fields as they were', async () => {
    const provider = await server.stranger.call(providerRoutes.getProvider);
    const body = { crisisLines: [{ name: 'Duty team', phone: '0117 496 0000', note: null }] };
    await owner.call(settingsRoutes.update, { body });
    expect(await server.stranger.call(providerRoutes.getProvider)).toEqual({
      ...provider,
      ...body,
    });
  });

  test('refuse an edit that is based on an old version', async () => {
    const { version } = await owner.call(settingsRoutes.get);
    await owner.call(settingsRoutes.update, { body: { version, name: 'Riverside' } });
    const response = await owner.send(settingsRoutes.update, {
      body: { version, name: 'Hillside' },
    });
    expect(response.errorCode).toBe('edit_conflict');
  });
});

test('the change log still names a person who has been removed', async () => {
  const formerOwner = await signInAsStaff(server, { name: 'Ada Marsh' });
  await formerOwner.call(settingsRoutes.update, { body: { replyTime: 'a week' } });
  await owner.call(staffRoutes.remove, { params: { id: formerOwner.id } });
  expect((await owner.call(auditRoutes.list, { query: { q: 'marsh' } })).items).toMatchObject([
    { staffName: owner.name, action: 'deleted', label: 'Ada Marsh' },
    { staffName: 'Ada Marsh', action: 'changed', changedFields: ['replyTime'] },
  ]);
});
