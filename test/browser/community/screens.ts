import type { Page } from '@playwright/test';

import { addSampleCommunity } from '../../../dev/samples/community';
import type { TestServer } from '../../server/rig/testServer';
import { expect } from '../rig/fixtures';
import { openMoreRow, openThread, pressButton, sendReply } from './actions';

export type VisitScreen = (page: Page, name: string) => Promise<void>;

function createVisitor(page: Page, visit: VisitScreen) {
  return async (name: string, expectedText: string) => {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await visit(page, name);
  };
}

/** Returns the fields of a member of the sample community's group. */
export async function seedCommunity(server: TestServer) {
  const { factory } = server;
  const { id: groupId, courseId } = await factory.createGroup();
  const { id: codeId } = await factory.createCode({ groupId, courseIds: [courseId] });
  await factory.createStaff();
  await addSampleCommunity(server);
  return { codeId, displayName: 'Grey Heron' };
}

/** Starts on the guidelines that a new member has yet to accept. */
export async function tourCommunityScreens(phone: Page, visit: VisitScreen) {
  const visitScreen = createVisitor(phone, visit);
  await visitScreen('community-guidelines', 'Be kind.');
  await pressButton(phone, 'I agree');
  await visitScreen('community-feed', 'Welcome to the community');

  await pressButton(phone, 'New thread');
  await phone.getByRole('textbox', { name: 'Title' }).fill('Hi');
  await pressButton(phone, 'Post');
  await visitScreen('community-new-thread', 'at least 5 characters');
  await pressButton(phone, 'Back');

  await openThread(phone, 'I fall asleep');
  await visitScreen('community-thread', 'before dinner');
  await pressButton(phone, 'Options for the post by Late Robin');
  await visitScreen('community-post-options', 'Block Late Robin');
  await pressButton(phone, /^Report/);
  await phone.getByRole('radio', { name: 'Someone may be at risk' }).click();
  await visitScreen('community-report', 'around the clock');
  await pressButton(phone, 'Close');

  await pressButton(phone, 'Options for the post by Late Robin');
  await pressButton(phone, /^Block Late Robin/);
  await pressButton(phone, 'Block');
  await sendReply(phone, 'I felt stupid for dozing, so this helps.');
  await visitScreen('community-held-reply', 'Awaiting review');
  await pressButton(phone, 'Options for your post');
  await pressButton(phone, 'Edit');
  await visitScreen('community-edit', 'Edit your post');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Blocked members');
  await visitScreen('community-blocked', 'Unblock');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Back');
}

export async function tourContactScreens(
  phone: Page,
  { db, factory }: TestServer,
  visit: VisitScreen,
) {
  const visitScreen = createVisitor(phone, visit);
  await openMoreRow(phone, /^Contact/);
  await visitScreen('contact-form', 'not for emergencies');
  await phone.getByRole('tab', { name: 'Your messages' }).click();
  await visitScreen('contact-empty', 'No messages yet');

  const { id: memberId } = await db
    .selectFrom('members')
    .select('id')
    .where('displayName', '=', 'Grey Heron')
    .executeTakeFirstOrThrow();
  await factory.createContactMessage({
    memberId,
    status: 'answered',
    reply: 'Yes, do. Sitting up is just as good, and many people find it easier to stay awake.',
    replyUnread: true,
    answeredAt: new Date(),
  });
  await factory.createContactMessage({
    memberId,
    category: 'information',
    body: 'Is there a lift?',
  });
  await pressButton(phone, 'Refresh');
  await visitScreen('contact-messages', 'Answered');
}

export async function tourModerationScreens(page: Page, visit: VisitScreen) {
  const visitScreen = createVisitor(page, visit);
  const openLink = (name: string | RegExp) => page.getByRole('link', { name }).first().click();
  await visitScreen('console-waiting', 'Hidden after reports');

  await openLink(/^Inbox/);
  await visitScreen('console-inbox', 'Quiet Otter');
  await openLink('suddenly tearful');
  await visitScreen('console-message', 'Your answer');

  await openLink(/^Reports/);
  await visitScreen('console-reports', 'Spam or selling');
  await page.getByRole('button', { name: 'Suspend author' }).first().click();
  await visitScreen('console-suspend', 'Suspend Moss?');
  await pressButton(page, 'Suspend');
  await page.getByRole('tab', { name: 'Suspended members' }).click();
  await visitScreen('console-suspensions', 'Since');
  await page.getByRole('tab', { name: 'Word list' }).click();
  await visitScreen('console-word-list', 'discount code');

  await openLink('Community');
  await visitScreen('console-threads', 'Pinned');
  await openLink('I fall asleep');
  await visitScreen('console-thread', '4 replies');
}
