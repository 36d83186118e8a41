import { accessRoutes } from '@stillpond/contract/routes/access';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { codeRoutes } from '@stillpond/contract/routes/admin/codes';
import { moderationRoutes } from '@stillpond/contract/routes/admin/moderation';
import { replyRoutes } from '@stillpond/contract/routes/community';
import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from '@stillpond/contract/routes/live';
import { MAX_SOCKETS_PER_MEMBER } from '@stillpond/server/features/community/live/subscriptions';
import { hashPassword } from '@stillpond/server/platform/auth/passwords';
import { issueToken } from '@stillpond/server/platform/auth/tokens';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { TEST_PASSWORD } from '../rig/accounts';
import { joinAsGuest, signInAsMember, signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import {
  hideByReports,
  openSocket,
  postReply,
  requestSubscription,
  subscribeToThread,
} from './helpers';

// Every request goes to `server`, and every socket to `sibling`.
const server = await setUpServer();
const sibling = await server.startSibling();
afterAll(() => sibling.stop());

const { db, factory } = server;
const owner = await signInAsStaff(server);
const author = await signInAsMember(server);
const reader = await signInAsMember(server);
const passwordHash = await hashPassword(TEST_PASSWORD);

async function watchNewThread(member: { token: string } = reader) {
  const thread = await factory.createThread();
  return { thread, ...(await subscribeToThread(sibling.url, member, thread)) };
}

async function watchNewReply(member = reader) {
  const connection = await watchNewThread(member);
  const reply = await postReply(author, connection.thread);
  await connection.takeMessage();
  return { ...connection, reply, params: { id: reply.id } };
}

describe('a subscriber', () => {
  test('gets a reply of 4,000 Chinese characters whole', async () => {
    const { thread, takeMessage } = await watchNewThread();

    const reply = await postReply(author, thread, { body: '静'.repeat(4_000) });

    expect(reply.body).toHaveLength(4_000);
    expect(await takeMessage()).toEqual({ type: 'replySaved', reply });
  });

  test('gets an edit', async () => {
    const { params, takeMessage } = await watchNewReply();

    const reply = await author.call(replyRoutes.update, { params, body: { body: 'Rarely.' } });

    expect(await takeMessage()).toEqual({ type: 'replySaved', reply });
  });

  test('gets a deletion', async () => {
    const { params, takeMessage } = await watchNewReply();

    await author.call(replyRoutes.remove, { params });

    expect(await takeMessage()).toEqual({ type: 'replyRemoved', replyId: params.id });
  });

  test('loses a reply at its third report', async () => {
    const { reply, takeMessage } = await watchNewReply();

    await hideByReports(server, reply);

    expect(await takeMessage()).toEqual({ type: 'replyRemoved', replyId: reply.id });
  });

  test('is told when their own reply is hidden', async () => {
    const { reply, takeMessage } = await watchNewReply(author);

    await hideByReports(server, reply);

    expect(await takeMessage()).toMatchObject({ reply: { id: reply.id, status: 'hidden' } });
  });

  test('is disconnected when the thread is hidden', async () => {
    const { thread, closeCode } = await watchNewThread();

    await hideByReports(server, thread);

    expect(await closeCode).toBe(CLOSE_CODES.threadNotFound);
  });

  test('gets nothing from other threads', async () => {
    const { thread, takeMessage } = await watchNewThread();

    await postReply(author, (await watchNewThread()).thread);
    const reply = await postReply(author, thread);

    expect(await takeMessage()).toEqual({ type: 'replySaved', reply });
  });
});

describe('a socket closes', () => {
  type Member = typeof reader;

  async function signInOnAnotherPhone({ id: memberId }: Member) {
    const token = await issueToken(db, { memberId, installId: null }, server.clock.now());
    return server.stranger.withToken(token);
  }

  const accessChanges: Record<string, (member: Member) => Promise<unknown>> = {
    'sign-out': (member) => member.call(accountRoutes.logout),
    'a password change on another phone': async (member) =>
      (await signInOnAnotherPhone(member)).call(accountRoutes.changePassword, {
        body: { currentPassword: TEST_PASSWORD, password: 'mist along the far bank' },
      }),
    suspension: ({ id }) => owner.call(moderationRoutes.suspendMember, { params: { id } }),
    revocation: ({ codeId }) =>
      owner.call(codeRoutes.update, { params: { id: codeId! }, body: { active: false } }),
    'a move to another code': async (member) =>
      member.call(accessRoutes.validateCode, {
        body: { code: (await factory.createCode()).code, installId: member.installId },
      }),
    'account deletion': (member) =>
      member.call(accountRoutes.deleteAccount, { body: { password: TEST_PASSWORD } }),
  };

  test.each(Object.entries(accessChanges))('on %s', async (_name, changeAccess) => {
    const member = await signInAsMember(server, { passwordHash });
    const { closeCode } = await watchNewThread(member);

    await changeAccess(member);

    expect(await closeCode).toBe(CLOSE_CODES.accessDenied);
  });

  test('only on the phone that signs out', async () => {
    const { thread, takeMessage } = await watchNewThread();

    await (await signInOnAnotherPhone(reader)).call(accountRoutes.logout);
    await postReply(author, thread);

    expect(await takeMessage()).toMatchObject({ type: 'replySaved' });
  });

  test("for a guest's token", async () => {
    const [guest, thread] = [await joinAsGuest(server), await factory.createThread()];

    const { closeCode } = await requestSubscription(sibling.url, guest, thread);

    expect(await closeCode).toBe(CLOSE_CODES.accessDenied);
  });

  test.each([
    { problem: 'is not JSON', message: '{', expectedCode: CLOSE_CODES.invalidMessage },
    { problem: 'has no token', message: '{}', expectedCode: CLOSE_CODES.invalidMessage },
    { problem: 'is too large', message: 'x'.repeat(2_000), expectedCode: 1009 },
  ])('for a message that $problem', async ({ message, expectedCode }) => {
    const { socket, closeCode } = await openSocket(sibling.url);

    socket.send(message);

    expect(await closeCode).toBe(expectedCode);
  });

  test('when its member opens too many newer ones', async () => {
    const member = await signInAsMember(server);
    const { thread, closeCode } = await watchNewThread(member);

    for (let count = 0; count < MAX_SOCKETS_PER_MEMBER; count += 1) {
      await requestSubscription(sibling.url, member, thread);
    }

    expect(await closeCode).toBe(CLOSE_CODES.tooManySockets);
  });

  test('when it leaves a heartbeat unanswered', async () => {
    const { thread } = await watchNewThread();
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const connection = await subscribeToThread(sibling.url, reader, thread, { autoPong: false });

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    expect(await connection.takeMessage()).toEqual({ type: 'heartbeat' });
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await connection.closeCode).toBe(1006);
  });

  test('when LISTEN is lost, and the next one gets replies again', async () => {
    const { thread, closeCode } = await watchNewThread();

    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'stillpond-live'
    `.execute(db);

    expect(await closeCode).toBe(CLOSE_CODES.tryAgainLater);
    const { takeMessage } = await subscribeToThread(sibling.url, reader, thread);
    const reply = await postReply(author, thread);
    expect(await takeMessage()).toEqual({ type: 'replySaved', reply });
  });
});
