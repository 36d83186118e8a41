import type { Page } from '@playwright/test';

export async function submitLogin(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}
