import { expect, type Page } from '@playwright/test';

import { createRegistration, takeMailedCode } from '../../server/rig/accounts';
import type { TestServer } from '../../server/rig/testServer';
import { openTab } from './phone';

type Registration = ReturnType<typeof createRegistration>;

/** Opens a row of Settings, from any tab. */
export async function openSettingsRow(phone: Page, name: RegExp) {
  await openTab(phone, 'More');
  await phone.getByRole('button', { name: /^Settings/ }).click();
  await phone.getByRole('button', { name }).click();
}

export async function submitRegistration(phone: Page, registration: Registration) {
  await phone.getByRole('textbox', { name: 'Display name' }).fill(registration.displayName);
  await phone.getByRole('textbox', { name: 'E-mail address' }).fill(registration.email);
  await phone.getByRole('textbox', { name: 'Password' }).fill(registration.password);
  await phone.getByRole('button', { name: 'Create account' }).click();
}

/** Completes the open Register screen, with the code from the server's mailbox. */
export async function registerOnPhone(
  phone: Page,
  server: Pick<TestServer, 'mailbox'>,
  fields = {},
) {
  const registration = createRegistration(fields);
  await submitRegistration(phone, registration);
  await phone.getByLabel('Six-digit code').fill(await takeMailedCode(server, registration.email));
  await phone.getByRole('button', { name: 'Confirm' }).click();
  await expect(phone.getByLabel('Six-digit code')).toBeHidden();
  return registration;
}

/** Completes the open Sign in screen. */
export async function signInOnPhone(
  phone: Page,
  account: Pick<Registration, 'email' | 'password'>,
) {
  const passwordField = phone.getByRole('textbox', { name: 'Password' });
  await phone.getByRole('textbox', { name: 'E-mail address' }).fill(account.email);
  await passwordField.fill(account.password);
  await passwordField.press('Enter');
  await expect(passwordField).toBeHidden();
}
