import { expect, type Page } from '@playwright/test';

import { readFixture } from '../../server/uploads/files';
import { pressButton } from '../rig/controls';

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function chooseOption(page: Page, label: string, option: string) {
  await page.getByRole('combobox', { name: new RegExp(`^${label}`) }).click();
  await page.getByRole('option', { name: option }).click();
}

export function uploadFixtures(page: Page, names: string[]) {
  const mimeType = 'application/octet-stream';
  const files = names.map((name) => ({ name, mimeType, buffer: readFixture(name) }));
  return page.locator('input[type=file]').setInputFiles(files);
}

export async function enterScript(page: Page, script: string) {
  await getTextbox(page, 'Script').fill(script);
  await pressButton(page, 'Go on to recording');
}

/** Chromium's fake microphone beeps twice a second, so a take of over a second is never silent. */
export async function stopAfterBeep(page: Page) {
  await expect(page.getByText(/^Recording · ([2-9]|\d\d+) sec$/)).toBeVisible();
  await pressButton(page, 'Stop and keep');
}

export async function submitLogin(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}
