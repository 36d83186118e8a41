import { expect, type Page } from '@playwright/test';

import { checkScreen } from '../../rig/screens';

type ExpectedText = string | RegExp;

/** Checks the open page once it has loaded, in a window as tall as its content. */
export async function checkPage(page: Page, name: string, expectedText: ExpectedText) {
  const viewport = page.viewportSize()!;
  // A toast that fades out during a scan would fail the contrast rule.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(page.locator('main')).toContainText(expectedText);
  await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...viewport, height });
  await checkScreen(page, `console-${name}`, expectedText);
  await page.setViewportSize(viewport);
}

export async function checkRoute(
  page: Page,
  name: string,
  route: string,
  expectedText: ExpectedText,
) {
  await page.goto(`/admin/#${route}`);
  await checkPage(page, name, expectedText);
}

/** Opens and closes a dialog by keyboard, and expects the focus to return to its button. */
export async function checkDialog(
  page: Page,
  name: string,
  buttonName: string,
  expectedText: ExpectedText,
) {
  const button = page.getByRole('button', { name: buttonName, exact: true }).first();
  await button.press('Enter');
  await checkScreen(page, `console-${name}`, expectedText);
  await page.keyboard.press('Escape');
  await expect(button).toBeFocused();
}
