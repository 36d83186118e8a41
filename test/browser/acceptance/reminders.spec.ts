import type { Page } from '@playwright/test';

import { expect, test } from '../rig/fixtures';
import { openTab } from '../rig/phone';

async function turnOnDailyReminder(phone: Page) {
  await openTab(phone, 'More');
  await phone.getByRole('button', { name: 'Settings' }).click();
  await phone.getByRole('switch', { name: 'Daily reminder' }).click();
}

test('acceptance 11: turn on daily reminder, deny permission → settings hint shown, toggle returns off', async ({
  openPhone,
}) => {
  const phone = await openPhone({ permissions: [] });

  await turnOnDailyReminder(phone);

  await expect(phone.getByRole('alert')).toContainText('allow them in your phone’s settings');
  await expect(phone.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});
