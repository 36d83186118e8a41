import { randomUUID } from 'node:crypto';

import { accessRoutes } from '@stillpond/contract/routes/access';
import { accountRoutes } from '@stillpond/contract/routes/accounts';
import { inboxRoutes } from '@stillpond/contract/routes/admin/inbox';
import { contactRoutes } from '@stillpond/contract/routes/contact';
import { SENDER_THROTTLE } from '@stillpond/server/features/contact/routes';
import { describe, expect, test } from 'vitest';

import { signInAsAlertedStaff, signInToNewGroup } from '../community/helpers';
import { createRegistration, takeMailedCode } from '../rig/accounts';
import { joinAsGuest, signInAsMember, signInAsStaff } from '../rig/callers';
import type { TestClient } from '../rig/client';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const staff = await signInAsStaff(server, { role: 'facilitator' });

function sendMessage(sender: TestClient, fields = {}) {
  const body = { category: 'practice' as const, body: 'Should I sit up?', ...fields };
  return sender.call(contactRoutes.send, { body });
}

async function listMessages(sender: TestClient) {
  return (await sender.call(contactRoutes.list, { query: {} })).items;
}

function answerMessage({ id }: { id: string }, fields = {}) {
  return staff.call(inboxRoutes.answer, { params: { id }, body: { reply: 'Yes, do.', ...fields } });
}

function setClosed({ id }: { id: string }, closed: boolean) {
  return staff.call(inboxRoutes.setClosed, { params: { id }, body: { closed } });
}

async function countUnreadAnswers(sender: TestClient) {
  return (await sender.call(accessRoutes.getMe)).unreadAnswerCount;
}

describe('a message', () => {
  test('from a guest is open', async () => {
    const guest = await joinAsGuest(server);

    await sendMessage(guest);

    expect(await listMessages(guest)).toMatchObject([
      { status: 'open', userId: null, reply: null },
    ]);
  });

  test('is not listed for another guest with the same code', async () => {
    const code = await server.factory.createCode();

    await sendMessage(await joinAsGuest(server, code));

    expect(await listMessages(await joinAsGuest(server, code))).toEqual([]);
  });

  test("reaches the inbox with the sender's name and group, and no address", async () => {
    const member = await signInToNewGroup(server);
    const { id } = await sendMessage(member);

    const message = await staff.call(inboxRoutes.get, { params: { id } });

    expect(message).toMatchObject({
      senderName: member.displayName,
      groupName: 'Tuesday evenings',
    });
    expect(JSON.stringify(message)).not.toContain(member.email);
  });

  test('is announced to facilitators by a mail without its text', async () => {
    const facilitator = await signInAsAlertedStaff(server);

    const { id } = await sendMessage(await joinAsGuest(server), {
      body: '<script>marker</script>',
    });

    const mail = await server.mailbox.takeMail(facilitator.email);
    expect(mail.text).toContain(`/admin/#/inbox/${id}`);
    expect(JSON.stringify(mail)).not.toContain('marker');
  });

  test('is refused over the hourly limit', async () => {
    const guest = await joinAsGuest(server);
    await Promise.all(Array.from({ length: SENDER_THROTTLE.limit }, () => sendMessage(guest)));

    await expect(sendMessage(guest)).rejects.toThrow('rate_limited');
  });
});

describe('a retry with the same id', () => {
  test('leaves one message, with the latest text', async () => {
    const guest = await joinAsGuest(server);
    const id = randomUUID();

    await sendMessage(guest, { id });
    await sendMessage(guest, { id, body: 'Or lie down?' });

    expect(await listMessages(guest)).toMatchObject([{ id, body: 'Or lie down?' }]);
  });

  test('cannot change a message that has been answered', async () => {
    const guest = await joinAsGuest(server);
    const { id } = await answerMessage(await sendMessage(guest));

    await expect(sendMessage(guest, { id, body: 'Or not?' })).rejects.toThrow('already_exists');
  });
});

describe('an answer', () => {
  test('reaches the sender, and counts as unread', async () => {
    const guest = await joinAsGuest(server);

    await answerMessage(await sendMessage(guest));

    expect(await listMessages(guest)).toMatchObject([
      { status: 'answered', reply: 'Yes, do.', answeredBy: staff.name, replyUnread: true },
    ]);
    expect(await countUnreadAnswers(guest)).toBe(1);
  });

  test('can be marked as read', async () => {
    const guest = await joinAsGuest(server);
    const { id } = await answerMessage(await sendMessage(guest));

    await guest.call(contactRoutes.markRead, { params: { id } });

    expect(await countUnreadAnswers(guest)).toBe(0);
  });

  test('is announced to a member by a mail without its text', async () => {
    const member = await signInAsMember(server);

    await answerMessage(await sendMessage(member, { body: 'marker' }), { reply: '<b>marker</b>' });

    const mail = await server.mailbox.takeMail(member.email);
    expect(mail.subject).toBe('Your message has an answer');
    expect(JSON.stringify(mail)).not.toContain('marker');
  });

  test("does not overwrite a colleague's that was sent meanwhile", async () => {
    const message = await sendMessage(await joinAsGuest(server));
    await answerMessage(message, { version: 1 });

    await expect(answerMessage(message, { version: 1, reply: 'No.' })).rejects.toThrow(
      'edit_conflict',
    );
  });
});

describe('closing a message', () => {
  test('keeps its answer', async () => {
    const guest = await joinAsGuest(server);

    await setClosed(await answerMessage(await sendMessage(guest)), true);

    expect(await listMessages(guest)).toMatchObject([{ status: 'closed', reply: 'Yes, do.' }]);
  });

  test('can be undone', async () => {
    const message = await setClosed(await sendMessage(await joinAsGuest(server)), true);

    expect((await setClosed(message, false)).status).toBe('open');
  });
});

describe('when a guest registers', () => {
  async function registerAfterSending() {
    const guest = await joinAsGuest(server);
    await sendMessage(guest);
    const body = createRegistration();
    const { challengeId } = await guest.call(accountRoutes.register, { body });
    const code = await takeMailedCode(server, body.email);
    const { token } = await guest.call(accountRoutes.verify, { body: { challengeId, code } });
    return { guest, member: guest.withToken(token) };
  }

  test('their messages follow them', async () => {
    const { member } = await registerAfterSending();

    expect(await listMessages(member)).toHaveLength(1);
  });

  test('the next guest on that phone sees none of their messages', async () => {
    const { guest, member } = await registerAfterSending();
    await sendMessage(member);

    await member.call(accountRoutes.logout);

    expect(await listMessages(guest)).toEqual([]);
  });
});
