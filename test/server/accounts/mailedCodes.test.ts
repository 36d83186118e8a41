import { randomUUID } from 'node:crypto';

import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { MINUTE_MS } from '@stillpond/server/platform/clock';
import { expect, test } from 'vitest';

import { takeMailedCode } from '../rig/accounts';
import { signInAsMember } from '../rig/callers';
import { dumpDatabase } from '../rig/databaseDump';
import { setUpServer, waitForJobs } from '../rig/setUpServer';

const server = await setUpServer();
const { stranger } = server;

const requestCode = (email: string, purpose = 'signIn') =>
  stranger.send(accountRoutes.requestCode, { body: { email, purpose } });
const verifyCode = (body: object) => stranger.send(accountRoutes.verify, { body });
const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');

async function receiveCode(email?: string, purpose?: string) {
  const address = email ?? (await signInAsMember(server)).email;
  const { challengeId } = (await requestCode(address, purpose)).body;
  return { challengeId, code: await takeMailedCode(server, address) };
}

async function guessFiveTimes({ challengeId, code }: { challengeId: string; code: string }) {
  const responses = [];
  for (let count = 0; count < 5; count += 1) {
    responses.push((await verifyCode({ challengeId, code: getWrongCode(code) })).body);
  }
  return responses;
}

test('a code signs its member in, however it is spaced', async () => {
  const member = await signInAsMember(server);
  const { challengeId, code } = await receiveCode(member.email);

  const { body } = await verifyCode({
    challengeId,
    code: ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  });

  expect(body.member.id).toBe(member.id);
});

test('a code works once, even when sent twice at the same time', async () => {
  const answer = await receiveCode();

  const responses = await Promise.all([verifyCode(answer), verifyCode(answer)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a code expires after fifteen minutes', async () => {
  const answer = await receiveCode();

  server.clock.advance(15 * MINUTE_MS);

  expect((await verifyCode(answer)).errorCode).toBe('invalid_challenge');
});

test('five wrong guesses end a code', async () => {
  const answer = await receiveCode();

  await guessFiveTimes(answer);

  expect((await verifyCode(answer)).errorCode).toBe('invalid_challenge');
});

test('asking for new codes does not give unlimited guesses', async () => {
  const { email } = await signInAsMember(server);
  for (let count = 0; count < 6; count += 1) {
    await guessFiveTimes(await receiveCode(email));
  }

  expect((await verifyCode(await receiveCode(email))).errorCode).toBe('rate_limited');
});

test('a code for a reset does not sign in', async () => {
  const answer = await receiveCode(undefined, 'resetPassword');

  expect((await verifyCode(answer)).errorCode).toBe('invalid_challenge');
});

test('a code is not readable in the database', async () => {
  const { code } = await receiveCode();

  expect(await dumpDatabase(server)).not.toMatch(new RegExp(`(?<![\\w.])${code}\\b`));
});

test('an unknown address gets no mail', async () => {
  await requestCode('nobody@example.org');
  await waitForJobs(server);

  expect(server.mailbox.mails.flatMap(({ to }) => to)).not.toContain('nobody@example.org');
});

test('wrong guesses get the same responses for an unknown address as for a member', async () => {
  const { challengeId } = (await requestCode('nobody@example.org')).body;

  expect(await guessFiveTimes({ challengeId, code: '' })).toEqual(
    await guessFiveTimes(await receiveCode()),
  );
});

test('one address can be sent ten codes an hour', async () => {
  const email = `${randomUUID()}@example.org`;
  for (let count = 0; count < 10; count += 1) {
    await requestCode(email);
  }

  expect((await requestCode(email)).errorCode).toBe('rate_limited');
});

test('the sweep removes an expired challenge with its address', async () => {
  await requestCode('passer-by@example.org');

  server.clock.advance(15 * MINUTE_MS);
  await server.runSweeps();

  expect(await dumpDatabase(server)).not.toContain('passer-by@example.org');
});
