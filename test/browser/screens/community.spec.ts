import { openMoreRow, openThread, sendMessage, sendReply, test } from '../community/actions';
import { seedCommunity } from '../community/seed';
import { getVisibleText, pressButton } from '../rig/controls';
import { expect } from '../rig/fixtures';
import { checkScreen } from '../rig/screens';

test('the community', async ({ emptyBackend: server, openMemberPhone }) => {
  const member = { ...(await seedCommunity(server)), guidelinesAcceptedAt: null };
  const phone = await openMemberPhone(member, server);
  await checkScreen(phone, 'community-guidelines', 'Be kind.');
  await pressButton(phone, 'I agree');
  await checkScreen(phone, 'community-feed', 'Welcome to the community');

  await pressButton(phone, 'New thread');
  await phone.getByRole('textbox', { name: 'Title' }).fill('Hi');
  await pressButton(phone, 'Post');
  await checkScreen(phone, 'community-new-thread', 'at least 5 characters');
  await pressButton(phone, 'Back');

  await openThread(phone, 'I fall asleep');
  await checkScreen(phone, 'community-thread', 'before dinner');
  await pressButton(phone, 'Options for the post by Late Robin');
  await checkScreen(phone, 'community-post-options', 'Block Late Robin');
  await pressButton(phone, /^Report/);
  await phone.getByRole('radio', { name: 'Someone may be at risk' }).click();
  await checkScreen(phone, 'community-report', 'around the clock');
  await pressButton(phone, 'Close');

  await pressButton(phone, 'Options for the post by Late Robin');
  await pressButton(phone, /^Block Late Robin/);
  await pressButton(phone, 'Block');
  await sendReply(phone, 'I felt stupid for dozing, so this helps.');
  await checkScreen(phone, 'community-held-reply', 'Awaiting review');
  await pressButton(phone, 'Options for your post');
  await pressButton(phone, 'Edit');
  await checkScreen(phone, 'community-edit', 'Edit your post');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Blocked members');
  await checkScreen(phone, 'community-blocked', 'Unblock');
});

test('the community when empty, with long texts, and offline', async ({
  emptyBackend: server,
  openMemberPhone,
}) => {
  const phone = await openMemberPhone({ displayName: 'The Exceedingly Patient Heron' }, server);
  await checkScreen(phone, 'community-empty', 'It is quiet here');

  const { id: authorId } = await server.factory.createMember({ displayName: 'W'.repeat(30) });
  const title = 'A very long title about sitting still, '.repeat(3).trim();
  await server.factory.createThread({ authorId, title, body: 'https://example.org/'.repeat(20) });
  await pressButton(phone, 'Refresh');
  await expect(getVisibleText(phone, title)).toBeVisible();
  await phone.context().setOffline(true);
  await openThread(phone, title);
  await checkScreen(phone, 'community-thread-offline', 'You are offline');

  await pressButton(phone, 'Back');
  await checkScreen(phone, 'community-feed-offline', 'what you saw last');
});

test('the community and Contact for a guest', async ({ backend, phone }) => {
  await openMoreRow(phone, /^Community/);
  await checkScreen(phone, 'community-guest', 'Register');
  await pressButton(phone, 'Back');

  await openMoreRow(phone, /^Contact/);
  await phone.getByRole('tab', { name: 'Your messages' }).click();
  await checkScreen(phone, 'contact-empty', 'No messages yet');
  await pressButton(phone, 'Write a message');
  await checkScreen(phone, 'contact-form', 'not for emergencies');

  const question = 'I doze off lying down. May I do the body scan sitting up?';
  await sendMessage(phone, question);
  await backend.db
    .updateTable('contactMessages')
    .set({
      status: 'answered',
      reply: 'Yes, do. Sitting up is just as good, and many people find it easier to stay awake.',
      replyUnread: true,
      answeredAt: new Date(),
    })
    .where('body', '=', question)
    .execute();
  await pressButton(phone, 'Refresh');
  await checkScreen(phone, 'contact-messages', 'Answered');
});
