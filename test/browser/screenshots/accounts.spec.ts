import type { Page } from '@playwright/test';

import { createRegistration, registerMember } from '../../server/rig/accounts';
import { expectAccessible } from '../rig/accessibility';
import { openSettingsRow, signInOnPhone, submitRegistration } from '../rig/accounts';
import { expect, test } from '../rig/fixtures';
import { saveScreenshots } from '../rig/screenshot';

async function captureScreen(page: Page, name: string, visibleText: string) {
  await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
  await saveScreenshots(page, name);
  await expectAccessible(page);
}

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

test('registering and signing in', async ({ phone }) => {
  await openSettingsRow(phone, /^Register/);
  await captureScreen(phone, 'register', 'Display name');

  await submitRegistration(phone, createRegistration({ password: 'mindfulness' }));
  await captureScreen(phone, 'register-refused', 'easy to guess');

  await submitRegistration(phone, createRegistration());
  await captureScreen(phone, 'register-code', 'Six-digit code');

  await press(phone, 'Back');
  await press(phone, 'I already have an account');
  await captureScreen(phone, 'sign-in', 'Welcome back');

  await phone.getByRole('textbox', { name: 'E-mail address' }).fill('wren@example.org');
  await press(phone, 'Forgotten your password?');
  await captureScreen(phone, 'reset-password', 'New password');
});

test('the account', async ({ backend, openPhone }) => {
  const member = await registerMember(backend, {}, { code: await backend.createCode() });
  const phone = await openPhone({ code: null });
  await phone.getByRole('button', { name: 'Sign in' }).click();
  await signInOnPhone(phone, member);
  await openSettingsRow(phone, /^Your account/);
  await captureScreen(phone, 'account', 'Backed up');

  await press(phone, 'Sign out');
  await captureScreen(phone, 'sign-out', 'Everything is backed up');
  await press(phone, 'Cancel');

  for (const title of ['Change name', 'Change password', 'Delete account']) {
    await press(phone, title);
    await captureScreen(phone, title.toLowerCase().replace(' ', '-'), title);
    await press(phone, 'Back');
  }

  await backend.db.deleteFrom('tokens').where('memberId', '=', member.id).execute();
  await phone.getByRole('switch', { name: 'Back up my notes' }).click();
  await captureScreen(phone, 'account-expired', 'Backup is paused');
});

test('the public page for deleting an account', async ({ backend, openPage }) => {
  const page = await openPage({ viewport: { width: 375, height: 812 } });
  await page.goto(`${backend.url}/delete-account`);
  await captureScreen(page, 'delete-account-page', 'Send me a code');

  await page.getByLabel('E-mail address').fill('wren@example.org');
  await press(page, 'Send me a code');
  await page.getByLabel('Code').fill('123456');
  await press(page, 'Delete my account');
  await captureScreen(page, 'delete-account-page-code', 'That code is not right');
});
