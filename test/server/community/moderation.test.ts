import { moderationRoutes, wordListRoutes } from '@stillpond/contract/routes/admin/moderation';
import { staffThreadRoutes } from '@stillpond/contract/routes/admin/threads';
import { threadRoutes } from '@stillpond/contract/routes/community';
import { contactRoutes } from '@stillpond/contract/routes/contact';
import { describe, expect, test } from 'vitest';

import { signInAsMember, signInAsStaff } from '../rig/callers';
import { setUpServer, waitForJobs } from '../rig/setUpServer';
import {
  findInQueue,
  getThread,
  hideByReports,
  listFeedIds,
  listReplies,
  postReply,
  postThread,
  reportPost,
  signInAsAlertedStaff,
  signInAsMembers,
} from './helpers';

const server = await setUpServer();
const { factory, mailbox } = server;
const owner = await signInAsStaff(server);
const author = await signInAsMember(server);
const reader = await signInAsMember(server);
await factory.createListedWord('Imbécile');

function editThread({ id }: { id: string }, body: string) {
  return author.call(threadRoutes.update, { params: { id }, body: { body } });
}

function restorePost({ id }: { id: string }, body = {}) {
  return owner.call(moderationRoutes.restorePost, { params: { id }, body });
}

describe('reports', () => {
  test('one account reporting a post three times counts once', async () => {
    const thread = await postThread(author);

    await Promise.all([1, 2, 3].map(() => reportPost(reader, thread)));

    expect(await getThread(reader, thread)).toMatchObject({ status: 'visible', reportCount: 1 });
  });

  test('two accounts leave the post in the feed', async () => {
    const thread = await postThread(author);

    for (const reporter of await signInAsMembers(server, 2)) {
      await reportPost(reporter, thread);
    }

    expect(await listFeedIds(reader)).toContain(thread.id);
  });

  test('three accounts at the same moment hide it', async () => {
    const thread = await postThread(author);
    const reporters = await signInAsMembers(server, 3);

    await Promise.all(reporters.map((reporter) => reportPost(reporter, thread)));

    expect(await listFeedIds(reader)).not.toContain(thread.id);
  });

  test('the author still sees the hidden post', async () => {
    const thread = await factory.createThread();

    await hideByReports(server, await postReply(author, thread));

    expect(await listReplies(author, thread)).toMatchObject([{ status: 'hidden' }]);
  });

  test('six at the same moment send one mail, without any of their text', async () => {
    const facilitator = await signInAsAlertedStaff(server);
    const thread = await postThread(author, { title: '<b>marker</b>', body: '<b>marker</b>' });
    const reporters = await signInAsMembers(server, 6);

    await Promise.all(reporters.map((member) => reportPost(member, thread, { reason: 'marker' })));

    await waitForJobs(server);
    const mails = mailbox.mails.filter(({ to }) => to.includes(facilitator.email));
    expect(mails).toMatchObject([{ text: expect.stringContaining('/admin/#/reports') }]);
    expect(JSON.stringify(mails)).not.toContain('marker');
  });

  test('one report of a risk to somebody is mailed at once', async () => {
    const facilitator = await signInAsAlertedStaff(server);

    await reportPost(reader, await postThread(author), { reason: 'risk' });

    expect((await mailbox.takeMail(facilitator.email)).subject).toContain('at risk');
  });
});

describe('the report queue', () => {
  test('shows a reply with its thread and the reasons', async () => {
    const thread = await factory.createThread({ title: 'Week three' });
    const reply = await postReply(author, thread);

    await reportPost(reader, reply, { reason: 'spam', note: 'A sales link' });

    expect(await findInQueue(owner, reply)).toMatchObject({
      threadId: thread.id,
      threadTitle: 'Week three',
      reports: [{ reason: 'spam', note: 'A sales link', earlierText: null }],
    });
  });

  test('keeps the reported text when the author edits it away', async () => {
    const thread = await postThread(author, { body: 'Something unkind' });
    await reportPost(reader, thread);

    await editThread(thread, 'Something kind');

    expect((await findInQueue(owner, thread))?.reports[0]?.earlierText).toContain('unkind');
  });

  test('restoring shows the post and takes it out of the queue', async () => {
    const thread = await postThread(author);
    await hideByReports(server, thread);

    await restorePost(thread);

    expect(await listFeedIds(reader)).toContain(thread.id);
    expect(await findInQueue(owner, thread)).toBeUndefined();
  });

  test('old reports cannot hide a restored post again', async () => {
    const thread = await postThread(author);
    const reporters = await hideByReports(server, thread);
    await restorePost(thread);

    for (const reporter of [...reporters, reader]) {
      await reportPost(reporter, thread);
    }

    expect(await getThread(reader, thread)).toMatchObject({ status: 'visible', reportCount: 1 });
  });

  test('the same accounts can report a restored post once it is edited', async () => {
    const thread = await postThread(author);
    const reporters = await hideByReports(server, thread);
    await restorePost(thread);
    await editThread(thread, 'Something worse');

    for (const reporter of reporters) {
      await reportPost(reporter, thread);
    }

    expect((await getThread(author, thread)).status).toBe('hidden');
  });

  test('restoring is refused for text that the facilitator has not seen', async () => {
    const thread = await postThread(author);
    await hideByReports(server, thread);
    await editThread(thread, 'Something worse');

    await expect(restorePost(thread, { editedAt: null })).rejects.toThrow('edit_conflict');
  });

  test('removing takes the post from its author too', async () => {
    const thread = await postThread(author);
    await hideByReports(server, thread);

    await owner.call(moderationRoutes.removePost, { params: { id: thread.id } });

    expect(await listFeedIds(author)).not.toContain(thread.id);
    expect(await findInQueue(owner, thread)).toBeUndefined();
  });
});

describe('a suspension', () => {
  async function signInAsSuspendedMember() {
    const member = await signInAsMember(server);
    await owner.call(moderationRoutes.suspendMember, { params: { id: member.id } });
    return member;
  }

  test('closes the community', async () => {
    await expect(postThread(await signInAsSuspendedMember())).rejects.toThrow('suspended');
  });

  test('leaves Contact open', async () => {
    const member = await signInAsSuspendedMember();

    expect((await member.send(contactRoutes.list)).status).toBe(200);
  });

  test('is listed without the e-mail address', async () => {
    const { id, displayName } = await signInAsSuspendedMember();

    const { items } = await owner.call(moderationRoutes.listSuspensions, { query: {} });

    expect(items).toContainEqual({ id, displayName, suspendedAt: expect.any(String) });
  });

  test('can be lifted', async () => {
    const member = await signInAsSuspendedMember();

    await owner.call(moderationRoutes.liftSuspension, { params: { id: member.id } });

    expect((await postThread(member)).status).toBe('visible');
  });
});

describe('the word list', () => {
  test.each([{ title: 'An IMBECILE writes' }, { body: 'You imbe\u0301cile!' }])(
    'holds a thread with %j',
    async (fields) => {
      const thread = await postThread(author, fields);

      expect(await findInQueue(owner, thread)).toMatchObject({
        status: 'hidden',
        heldWords: ['Imbécile'],
      });
    },
  );

  test('holds a post that is edited to contain an entry', async () => {
    const thread = await editThread(await postThread(author), 'Imbecile');

    expect(thread.status).toBe('hidden');
  });

  test('holds a retry that is changed to contain an entry', async () => {
    const { id } = await postThread(author);

    expect((await postThread(author, { id, body: 'Imbecile' })).status).toBe('hidden');
  });

  test('tells the facilitators by mail', async () => {
    const facilitator = await signInAsAlertedStaff(server);

    await postReply(author, await factory.createThread(), { body: 'Imbecile' });

    expect((await mailbox.takeMail(facilitator.email)).subject).toContain('held for review');
  });

  test('takes a pasted list, whatever its separators and repeats', async () => {
    const words = '\uFEFFzed one, zed two;zed three\r\n\r\nZED ONE\tzed four,';

    await owner.call(wordListRoutes.add, { body: { words } });

    const { items } = await owner.call(wordListRoutes.list);
    const addedWords = items.map(({ word }) => word).filter((word) => /zed/i.test(word));
    expect(addedWords).toEqual(['zed four', 'zed one', 'zed three', 'zed two']);
  });

  test('no longer holds an entry that was removed', async () => {
    const { id, word } = await factory.createListedWord();

    await owner.call(wordListRoutes.remove, { params: { id } });

    expect((await postThread(author, { body: word })).status).toBe('visible');
  });
});

describe('a facilitator', () => {
  test('replies under their name and role', async () => {
    const thread = await factory.createThread();

    await owner.call(staffThreadRoutes.reply, { params: { id: thread.id }, body: { body: 'Yes' } });

    expect(await listReplies(reader, thread)).toMatchObject([
      { authorId: null, authorName: owner.name, authorRole: 'facilitator' },
    ]);
  });

  test('starts a thread for one group only', async () => {
    const body = { title: 'Welcome', body: 'Hello', groupId: (await factory.createGroup()).id };

    const thread = await owner.call(staffThreadRoutes.create, { body });

    expect(await listFeedIds(reader)).not.toContain(thread.id);
  });

  test('pins a thread above newer ones', async () => {
    const { id } = await factory.createThread();
    await factory.createThread();

    await owner.call(staffThreadRoutes.setPinned, { params: { id }, body: { pinned: true } });

    expect((await listFeedIds(reader))[0]).toBe(id);
  });

  test("cannot edit a member's words", async () => {
    const { id } = await factory.createThread();

    const response = await owner.send(staffThreadRoutes.editPost, {
      params: { id },
      body: { body: 'Other words' },
    });

    expect(response.errorCode).toBe('forbidden');
  });
});
