import { replyRoutes, safetyRoutes, threadRoutes } from '@stillpond/contract/routes/community';
import { CLOSE_CODES } from '@stillpond/contract/routes/live';
import { describe, expect, test } from 'vitest';

import { signInAsMember } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import {
  getThread,
  listFeedIds,
  listReplies,
  postThread,
  reportPost,
  requestSubscription,
  signInToNewGroup,
  subscribeToThread,
} from './helpers';

const server = await setUpServer();
const { factory } = server;
const reader = await signInToNewGroup(server);

const MARKER = 'kingfisher-marker';

async function createBlockedAuthor() {
  const { id } = await factory.createMember();
  await reader.call(safetyRoutes.block, { params: { id } });
  return { authorId: id };
}

/** Names `id` in every way that a participant can, on every route that they can call. */
async function requestOnEveryRoute(id: string, threadId = id) {
  const routes = server.routes.filter(({ access }) => ['participant', 'member'].includes(access));
  const fields = { id, targetId: id, title: 'A title', body: 'A body', category: 'practice' };
  const responses = [];
  for (const route of routes) {
    for (const [targetType, pathId] of Object.entries({ thread: threadId, reply: id })) {
      const body = route.body && { ...fields, targetType };
      responses.push(await reader.send(route, { params: { id: pathId, key: id }, body }));
    }
  }
  return JSON.stringify(responses);
}

describe.each([
  { kind: 'a hidden thread', createFields: async () => ({ status: 'hidden' as const }) },
  { kind: 'a deleted thread', createFields: async () => ({ status: 'deleted' as const }) },
  { kind: "a blocked member's thread", createFields: createBlockedAuthor },
  {
    kind: "another group's thread",
    createFields: async () => ({ groupId: (await factory.createGroup()).id }),
  },
])('$kind', ({ createFields }) => {
  test('is returned by no route, and nor are its replies', async () => {
    const thread = await factory.createThread({ ...(await createFields()), body: MARKER });
    const reply = await factory.createReply(thread, { body: MARKER });

    expect(await requestOnEveryRoute(thread.id)).not.toContain(MARKER);
    expect(await requestOnEveryRoute(reply.id, thread.id)).not.toContain(MARKER);
  });

  test('accepts no reply', async () => {
    const { id } = await factory.createThread(await createFields());

    const response = await reader.send(replyRoutes.create, {
      params: { id },
      body: { body: 'Hi' },
    });

    expect(response.errorCode).toBe('not_found');
  });

  test('accepts no socket', async () => {
    const thread = await factory.createThread(await createFields());

    const { closeCode } = await requestSubscription(server.url, reader, thread);

    expect(await closeCode).toBe(CLOSE_CODES.threadNotFound);
  });
});

describe.each([
  { kind: 'a hidden reply', createFields: async () => ({ status: 'hidden' as const }) },
  { kind: "a blocked member's reply", createFields: createBlockedAuthor },
])('$kind', ({ createFields }) => {
  test('is returned by no route', async () => {
    const thread = await factory.createThread();
    const reply = await factory.createReply(thread, { ...(await createFields()), body: MARKER });

    expect(await requestOnEveryRoute(reply.id, thread.id)).not.toContain(MARKER);
  });

  test('is not announced on the socket', async () => {
    const thread = await factory.createThread();
    const { takeMessage } = await subscribeToThread(server.url, reader, thread);

    await factory.createReply(thread, await createFields());
    const nextReply = await factory.createReply(thread);

    expect(await takeMessage()).toMatchObject({ reply: { id: nextReply.id } });
  });
});

test("another person's contact message is returned by no route", async () => {
  const { id: memberId } = await factory.createMember({ codeId: reader.codeId });
  const message = await factory.createContactMessage({ memberId, body: MARKER, reply: MARKER });

  expect(await requestOnEveryRoute(message.id)).not.toContain(MARKER);
});

test('the same requests do return a visible thread', async () => {
  const thread = await factory.createThread({ body: 'visible-marker' });

  expect(await requestOnEveryRoute(thread.id)).toContain('visible-marker');
});

describe("a group's thread", () => {
  test('reaches a member who joined that group with another code', async () => {
    const { id: codeId } = await factory.createCode({ groupId: reader.groupId });
    const classmate = await signInAsMember(server, { codeId });

    const thread = await postThread(reader, { audience: 'group' });

    expect((await getThread(classmate, thread)).audience).toBe('group');
  });

  test('does not reach a member with no group', async () => {
    const { id } = await postThread(reader, { audience: 'group' });
    const outsider = await signInAsMember(server);

    expect((await outsider.send(threadRoutes.get, { params: { id } })).status).toBe(404);
  });

  test('cannot be reported from outside', async () => {
    const thread = await postThread(reader, { audience: 'group' });

    await expect(reportPost(await signInAsMember(server), thread)).rejects.toThrow('not_found');
  });
});

describe('blocking', () => {
  test('lists the member by display name', async () => {
    const [blocker, blocked] = [await signInAsMember(server), await factory.createMember()];

    await blocker.call(safetyRoutes.block, { params: { id: blocked.id } });

    const { items } = await blocker.call(safetyRoutes.listBlocks);
    expect(items).toEqual([{ id: blocked.id, displayName: blocked.displayName }]);
  });

  test('changes nothing for other readers', async () => {
    const thread = await factory.createThread(await createBlockedAuthor());

    expect(await listFeedIds(await signInAsMember(server))).toContain(thread.id);
  });

  test('ends with unblocking', async () => {
    const { authorId } = await createBlockedAuthor();
    const thread = await factory.createThread();
    await factory.createReply(thread, { authorId });

    await reader.call(safetyRoutes.unblock, { params: { id: authorId } });

    expect(await listReplies(reader, thread)).toHaveLength(1);
  });

  test('oneself is refused', async () => {
    const params = { id: reader.id.toUpperCase() };

    expect((await reader.send(safetyRoutes.block, { params })).errorCode).toBe('invalid_request');
  });
});
