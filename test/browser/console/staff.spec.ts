import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { TestServer } from '../../server/rig/testServer';
import { PASSWORD_HASH } from '../../server/staff/helpers';
import { expect, test } from '../rig/fixtures';
import { submitLogin } from './actions';

const NEW_PASSWORD = 'lanterns on the water';

async function choosePasswordFromMail(page: Page, server: TestServer, email: string) {
  const { text } = await server.mailbox.takeMail(email);
  await page.goto(/^http\S+/m.exec(text)![0]);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
}

test('an invited facilitator gets into the console, without the pages for owners', async ({
  backend,
  consolePage,
  openPage,
}) => {
  const email = `${randomUUID()}@example.org`;
  await consolePage.getByRole('link', { name: 'Staff' }).click();
  await consolePage.getByRole('button', { name: 'Invite a colleague' }).click();
  await consolePage.getByRole('textbox', { name: 'Name' }).fill('Tom Reed');
  await consolePage.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await consolePage.getByRole('button', { name: 'Send the invitation' }).click();

  const page = await openPage();
  await choosePasswordFromMail(page, backend, email);

  await expect(page.getByRole('link', { name: 'Groups and codes' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Staff' })).toBeHidden();
});

test('a forgotten password is replaced through a mailed link', async ({ backend, openConsole }) => {
  const { email } = await backend.factory.createStaff({ passwordHash: PASSWORD_HASH });
  const page = await openConsole({ role: null });
  await page.getByRole('link', { name: 'Forgotten your password?' }).click();
  await expect(page.getByRole('heading', { name: 'Forgotten your password?' })).toBeVisible();
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send the link' }).click();
  await choosePasswordFromMail(page, backend, email);

  await page.getByRole('link', { name: 'Sign out' }).click();
  await submitLogin(page, { email, password: NEW_PASSWORD });

  await expect(page.getByRole('link', { name: 'Groups and codes' })).toBeVisible();
});
