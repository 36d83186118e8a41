import { randomUUID } from 'node:crypto';

import { accessRoutes } from '@stillpond/contract/routes/access';
import { admitInstall } from '@stillpond/server/features/access/admissions';
import {
  createStaffSession,
  STAFF_COOKIE_NAME,
} from '@stillpond/server/platform/auth/staffSessions';
import { issueToken } from '@stillpond/server/platform/auth/tokens';
import type { Clock } from '@stillpond/server/platform/clock';

import type { Factory } from '../../../dev/samples/factory';
import type { TestServer } from './testServer';

type Backend = Pick<TestServer, 'url' | 'db' | 'factory' | 'stranger'> & { clock: Clock };

/** A client for a new install that has joined with `code`, or else with a new code. */
export async function joinAsGuest(server: Backend, code?: { code: string }) {
  const installId = randomUUID();
  const body = { code: (code ?? (await server.factory.createCode())).code, installId };
  const { token } = await server.stranger.call(accessRoutes.validateCode, { body });
  return Object.assign(server.stranger.withToken(token), { token, installId });
}

/** A client for a new member, who is inserted directly instead of registering. */
export async function signInAsMember(
  server: Backend,
  fields?: Parameters<Factory['createMember']>[0],
) {
  const member = await server.factory.createMember(fields);
  const installId = randomUUID();
  const owner = {
    memberId: member.id,
    installId: await admitInstall(server.db, installId, member.codeId),
  };
  const token = await issueToken(server.db, owner, server.clock.now());
  return Object.assign(server.stranger.withToken(token), { ...member, token, installId });
}

/** A client with a console cookie. The default role is `owner`. */
export async function signInAsStaff(
  server: Backend,
  fields?: Parameters<Factory['createStaff']>[0],
) {
  const staff = await server.factory.createStaff(fields);
  const token = await createStaffSession(server.db, staff.id, server.clock.now());
  const client = server.stranger.withHeaders({ cookie: `${STAFF_COOKIE_NAME}=${token}` });
  const cookie = { name: STAFF_COOKIE_NAME, value: token, url: server.url };
  return Object.assign(client, { ...staff, cookie });
}
