import { sessionRoutes } from '@stillpond/contract/routes/admin/session';
import { hashPassword } from '@stillpond/server/platform/auth/passwords';

import type { TestServer } from '../rig/testServer';

export const PASSWORD = 'heron among the reeds';
export const PASSWORD_HASH = await hashPassword(PASSWORD);

export function logIn(server: TestServer, email: string, password = PASSWORD) {
  return server.stranger.send(sessionRoutes.login, { body: { email, password } });
}

/** A client with the session cookie that `response` set. */
export function createSessionClient(server: TestServer, response: { headers: Headers }) {
  return server.stranger.withHeaders({
    cookie: response.headers.get('set-cookie')!.split(';')[0]!,
  });
}

export async function takeLinkToken(server: TestServer, email: string) {
  const { text } = await server.mailbox.takeMail(email);
  return /\/admin\/#\/password\/([\w-]+)\/choose/.exec(text)![1]!;
}

export function setPassword(server: TestServer, token: string, password = PASSWORD) {
  return server.stranger.send(sessionRoutes.setPassword, { body: { token, password } });
}
