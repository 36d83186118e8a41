import { randomUUID } from 'node:crypto';

import { accessRoutes } from '@stillpond/contract/routes/access';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { moderationRoutes } from '@stillpond/contract/routes/admin/moderation';
import { replyRoutes, safetyRoutes, threadRoutes } from '@stillpond/contract/routes/community';
import { contactRoutes } from '@stillpond/contract/routes/contact';
import { POST_THROTTLE } from '@stillpond/server/features/community/memberRoutes';
import { FEED_PAGE_SIZE, REPLY_PAGE_SIZE } from '@stillpond/server/features/community/reading';
import { consumeAttempt } from '@stillpond/server/platform/throttle';
import { describe, expect, test } from 'vitest';

import { registerMember } from '../rig/accounts';
import { joinAsGuest, signInAsMember, signInAsStaff } from '../rig/callers';
import { dumpDatabase } from '../rig/databaseDump';
import { setUpServer } from '../rig/setUpServer';
import {
  getThread,
  listFeedIds,
  listReplies,
  postReply,
  postThread,
  reportPost,
  signInToNewGroup,
} from './helpers';

const server = await setUpServer();
const { factory } = server;
const author = await signInAsMember(server);
const reader = await signInAsMember(server);

describe('a new thread', () => {
  test("reaches another member under its author's display name", async () => {
    const thread = await postThread(author, { title: '  Restless legs ' });

    const { items } = await reader.call(threadRoutes.list, { query: {} });

    expect(items[0]).toMatchObject({
      id: thread.id,
      title: 'Restless legs',
      authorName: author.displayName,
      authorRole: 'member',
      status: 'visible',
      editedAt: null,
    });
  });

  test("never carries its author's e-mail address", async () => {
    const thread = await postThread(author);
    await postReply(author, thread);

    const responses = [await reader.send(threadRoutes.list), await listReplies(reader, thread)];

    expect(JSON.stringify(responses)).not.toContain('@');
  });

  test.each([
    ['title', 'Four'],
    ['title', 'x'.repeat(121)],
    ['body', ' \r\n '],
    ['body', 'x'.repeat(4_001)],
  ])('is refused for the length of its %s (case %#)', async (field, text) => {
    const body = { title: 'A question', body: 'Hello', [field]: text };

    const response = await author.send(threadRoutes.create, { body });

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });

  test('is refused for a group when the author has none', async () => {
    await expect(postThread(author, { audience: 'group' })).rejects.toThrow('not part of a group');
  });

  test('is refused to a guest', async () => {
    await expect(postThread(await joinAsGuest(server))).rejects.toThrow('membership_required');
  });

  test('is refused over the hourly limit', async () => {
    const member = await signInAsMember(server);
    for (let count = 0; count < POST_THROTTLE.limit; count += 1) {
      await consumeAttempt(server, POST_THROTTLE, member.id);
    }

    await expect(postThread(member)).rejects.toThrow('rate_limited');
  });
});

describe('a retry with the same id', () => {
  test('posts once, even when the requests overlap', async () => {
    const thread = await factory.createThread();
    const fields = { id: randomUUID() };

    await Promise.all([1, 2, 3].map(() => postReply(author, thread, fields)));

    expect(await listReplies(reader, thread)).toMatchObject([{ id: fields.id, editedAt: null }]);
  });

  test('saves text that was changed in between', async () => {
    const thread = await factory.createThread();
    const { id } = await postReply(author, thread, { body: 'Oftn' });

    await postReply(author, thread, { id, body: 'Often' });

    expect(await listReplies(reader, thread)).toMatchObject([{ body: 'Often' }]);
  });

  test('saves an audience that was changed in between', async () => {
    const member = await signInToNewGroup(server);
    const { id } = await postThread(member);

    await postThread(member, { id, audience: 'group' });

    expect(await listFeedIds(reader)).not.toContain(id);
  });

  test("cannot open a group's replies to everyone", async () => {
    const member = await signInToNewGroup(server);
    const thread = await postThread(member, { audience: 'group' });
    await postReply(member, thread);

    await expect(postThread(member, { id: thread.id })).rejects.toThrow('already_exists');
  });

  test("cannot overwrite another member's post", async () => {
    const { id } = await postThread(author);

    await expect(postThread(reader, { id })).rejects.toThrow('already_exists');
  });

  test('cannot bring a deleted post back', async () => {
    const { id } = await postThread(author);
    await author.call(threadRoutes.remove, { params: { id } });

    await expect(postThread(author, { id })).rejects.toThrow('already_exists');
  });
});

describe('editing and deleting', () => {
  test('an edit is marked, and keeps the fields that it does not name', async () => {
    const thread = await postThread(author);

    await author.call(threadRoutes.update, { params: { id: thread.id }, body: { body: 'Awake' } });

    expect(await getThread(reader, thread)).toMatchObject({
      title: thread.title,
      body: 'Awake',
      editedAt: expect.any(String),
    });
  });

  test('a deleted reply is no longer counted', async () => {
    const thread = await factory.createThread();
    await postReply(reader, thread);
    const { id } = await postReply(author, thread);

    await author.call(replyRoutes.remove, { params: { id } });

    expect((await getThread(reader, thread)).replyCount).toBe(1);
  });

  test('deleting a thread erases its text, and that of its replies and reports', async () => {
    const thread = await postThread(author, { title: 'marker-title', body: 'marker-body' });
    await reportPost(author, await postReply(reader, thread, { body: 'marker-reply' }));

    await author.call(threadRoutes.remove, { params: { id: thread.id } });

    expect(await dumpDatabase(server)).not.toContain('marker-');
  });

  test.each([threadRoutes.update, threadRoutes.remove, replyRoutes.update, replyRoutes.remove])(
    '$method $path is for the author only',
    async (route) => {
      const thread = await factory.createThread();
      const { id } = route.path.startsWith('/threads') ? thread : await factory.createReply(thread);

      const { errorCode } = await reader.send(route, { params: { id }, body: { body: 'Mine' } });

      expect(errorCode).toBe('forbidden');
    },
  );
});

describe('paging', () => {
  test('the feed lists each thread once, pinned first, while new ones arrive', async () => {
    const member = await signInToNewGroup(server);
    const fields = { groupId: member.groupId, authorId: member.id };
    const pinnedThread = await factory.createThread({ ...fields, pinned: true });
    const newestFirstIds: string[] = [];
    while (newestFirstIds.length <= FEED_PAGE_SIZE) {
      newestFirstIds.unshift((await factory.createThread(fields)).id);
    }

    const firstPage = await member.call(threadRoutes.list, { query: { audience: 'group' } });
    await factory.createThread(fields);
    const laterIds = await listFeedIds(member, { audience: 'group', cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items.map(({ id }) => id), ...laterIds];
    expect(listedIds).toEqual([pinnedThread.id, ...newestFirstIds]);
  });

  test('replies continue on a second page', async () => {
    const thread = await factory.createThread();
    for (let index = 0; index <= REPLY_PAGE_SIZE; index += 1) {
      await factory.createReply(thread, { authorId: author.id, body: `Reply ${index}` });
    }
    const params = { id: thread.id };

    const { nextCursor: cursor } = await reader.call(replyRoutes.list, { params, query: {} });
    const lastPage = await reader.call(replyRoutes.list, { params, query: { cursor } });

    expect(lastPage).toEqual({
      items: [expect.objectContaining({ body: `Reply ${REPLY_PAGE_SIZE}` })],
    });
  });
});

test('the guidelines stay accepted', async () => {
  await reader.call(safetyRoutes.acceptGuidelines);

  expect((await reader.call(accessRoutes.getMe)).member?.guidelinesAccepted).toBe(true);
});

describe('a deleted account', () => {
  test('leaves its posts under "Former member"', async () => {
    const member = await registerMember(server);
    const thread = await postThread(member);

    await member.call(accountRoutes.deleteAccount, { body: { password: member.password } });

    expect(await getThread(reader, thread)).toMatchObject({
      body: thread.body,
      authorId: null,
      authorName: 'Former member',
      authorRole: 'formerMember',
    });
  });

  test('leaves no link in any post, report, block, message or change log', async () => {
    const member = await registerMember(server);
    const staff = await signInAsStaff(server);
    const params = { id: member.id };
    await reportPost(reader, await postReply(member, await postThread(member)));
    await reportPost(member, await factory.createThread(), { note: 'private-note' });
    await member.call(safetyRoutes.block, { params: { id: author.id } });
    await author.call(safetyRoutes.block, { params });
    await member.call(contactRoutes.send, { body: { category: 'practice', body: 'private-text' } });
    await staff.call(moderationRoutes.suspendMember, { params });

    await member.call(accountRoutes.deleteAccount, { body: { password: member.password } });

    const dump = await dumpDatabase(server);
    const traces = [member.id, member.email, member.displayName, 'private-note', 'private-text'];
    expect(traces.filter((trace) => dump.includes(trace))).toEqual([]);
  });
});
