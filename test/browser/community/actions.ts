import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { hashPassword } from '@stillpond/server/platform/auth/passwords';

import { TEST_PASSWORD } from '../../server/rig/accounts';
import { signInOnPhone } from '../rig/accounts';
import type { Backend } from '../rig/backend';
import { getVisibleText, pressButton } from '../rig/controls';
import { expect, test as baseTest } from '../rig/fixtures';
import { openTab } from '../rig/phone';

type MemberFields = Parameters<Backend['factory']['createMember']>[0];

interface Fixtures {
  /** A new member's phone, on the feed. */
  openMemberPhone: (
    fields?: MemberFields,
    server?: Pick<Backend, 'url' | 'factory'>,
  ) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  async openMemberPhone({ backend, openPhone }, use) {
    const passwordHash = await hashPassword(TEST_PASSWORD);
    await use(async (fields, server = backend) => {
      const guidelinesAcceptedAt = new Date();
      const member = await server.factory.createMember({
        passwordHash,
        guidelinesAcceptedAt,
        ...fields,
      });
      const phone = await openPhone({ server, code: null });
      await pressButton(phone, /Sign in/);
      await signInOnPhone(phone, { email: member.email, password: TEST_PASSWORD });
      await openMoreRow(phone, /^Community/);
      return phone;
    });
  },
});

/** Tests share a backend, and with it a feed and an inbox. */
export function makeUnique(text: string) {
  return `${text} ${randomUUID().slice(0, 6)}`;
}

export async function openMoreRow(phone: Page, name: RegExp) {
  await openTab(phone, 'More');
  await pressButton(phone, name);
}

export async function postThread(phone: Page, title: string, body = 'Does anyone else?') {
  await pressButton(phone, 'New thread');
  await phone.getByRole('textbox', { name: 'Title' }).fill(title);
  await phone.getByRole('textbox', { name: 'Your post' }).fill(body);
  await pressButton(phone, 'Post');
  await expect(phone.getByRole('button', { name: title })).toBeVisible();
}

export function openThread(phone: Page, title: string) {
  return phone.getByRole('button', { name: title }).click();
}

export async function sendReply(phone: Page, body: string) {
  await phone.getByRole('textbox', { name: /^Reply as/ }).fill(body);
  await pressButton(phone, 'Send reply');
}

/** Reports the open thread's first post. */
export async function reportThread(phone: Page, reason: string, note = '') {
  await phone
    .getByRole('button', { name: /^Options for the post by/ })
    .first()
    .click();
  await pressButton(phone, /^Report/);
  await phone.getByRole('radio', { name: reason }).click();
  await phone.getByRole('textbox', { name: /^Anything to add/ }).fill(note);
  await pressButton(phone, 'Send report');
  await expect(getVisibleText(phone, /^Thank you/)).toBeVisible();
}

export async function sendMessage(phone: Page, body: string) {
  await phone.getByRole('textbox', { name: 'Your message' }).fill(body);
  await pressButton(phone, 'Send');
  await expect(getVisibleText(phone, 'Your message is sent')).toBeVisible();
}

export async function answerMessage(consolePage: Page, messageText: string, answer: string) {
  await consolePage.getByRole('link', { name: /^Inbox/ }).click();
  await consolePage.getByRole('link', { name: messageText, exact: true }).click();
  await consolePage.getByRole('textbox', { name: 'Your answer' }).fill(answer);
  await pressButton(consolePage, 'Send the answer');
  await expect(consolePage.getByText('Your answer is sent.')).toBeVisible();
}
