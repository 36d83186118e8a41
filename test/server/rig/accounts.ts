import { randomUUID } from 'node:crypto';

import { accountRoutes } from '@stillpond/contract/routes/accounts';

import { joinAsGuest } from './callers';
import type { TestServer } from './testServer';

export const TEST_PASSWORD = 'lantern over quiet water';

/** Valid and unused details for `POST /auth/register`. */
export function createRegistration(fields = {}) {
  const suffix = randomUUID().slice(0, 8);
  return {
    email: `wren-${suffix}@example.org`,
    password: TEST_PASSWORD,
    displayName: `Wren ${suffix}`,
    ...fields,
  };
}

export async function takeMailedCode({ mailbox }: Pick<TestServer, 'mailbox'>, email: string) {
  const { text } = await mailbox.takeMail(email);
  return /\b\d{6}\b/.exec(text)![0];
}

/** A client for a member who has registered through the API and the mailed code. */
export async function registerMember(
  server: TestServer,
  fields = {},
  accessCode?: { code: string },
) {
  const guest = await joinAsGuest(server, accessCode);
  const body = createRegistration(fields);
  const { challengeId } = await guest.call(accountRoutes.register, { body });
  const code = await takeMailedCode(server, body.email);
  const { token, member } = await guest.call(accountRoutes.verify, { body: { challengeId, code } });
  const { installId } = guest;
  return Object.assign(guest.withToken(token), {
    ...member,
    password: body.password,
    token,
    installId,
  });
}
