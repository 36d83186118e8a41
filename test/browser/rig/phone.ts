import { expect, type Page } from '@playwright/test';

export function getAppUrl() {
  return process.env.APP_URL!;
}

export async function submitCode(phone: Page, code: string) {
  await phone.getByRole('textbox', { name: 'Access code' }).fill(code);
  await phone.getByRole('button', { name: 'Begin' }).click();
}

/** Goes from Welcome to Home. `code` must unlock one course, or belong to a group. */
export async function joinWithCode(phone: Page, code: string) {
  await submitCode(phone, code);
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function openTab(
  phone: Page,
  name: 'Home' | 'Practice' | 'Learn' | 'Journal' | 'More',
) {
  await phone.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
}

/** Starts the app afresh. Its own files load even with the network cut, as they do on a phone. */
export async function restartApp(phone: Page) {
  // Chromium does not know that a routed page came from loopback, where the test's server is.
  await phone.context().grantPermissions(['local-network-access']);
  await phone.route(`${getAppUrl()}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await phone.reload();
}

export function returnToForeground(phone: Page) {
  return phone.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Returns to the app at `time`. The phone must have been opened with a `time`. */
export async function setPhoneTime(phone: Page, time: string) {
  await phone.clock.setSystemTime(time);
  await returnToForeground(phone);
}
