import type { Locator } from '@playwright/test';

import { expect, test } from '../rig/fixtures';

const MAX_TAB_COUNT = 60;

/** Reaches `control` with Tab alone, and presses Space on it. */
async function pressByKeyboard(control: Locator) {
  const { keyboard } = control.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) {
      return keyboard.press('Space');
    }
    await keyboard.press('Tab');
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not focus ${control.toString()}`);
}

test('the keyboard alone joins, ticks, plays and pauses', async ({ backend, openPhone }) => {
  const phone = await openPhone({ code: null });
  const tick = phone.getByRole('checkbox').first();
  await pressByKeyboard(phone.getByRole('textbox', { name: 'Access code' }));
  await phone.keyboard.type(`${await backend.createCode()}\n`);

  await pressByKeyboard(tick);
  await expect(tick).toBeChecked();

  await pressByKeyboard(phone.getByRole('button', { name: /^Play / }).first());
  await expect(phone.getByRole('slider')).toHaveAttribute('aria-valuetext', /[1-9] seconds? of/);
  await pressByKeyboard(phone.getByRole('button', { name: 'Pause' }));
  await expect(phone.getByRole('button', { name: 'Play', exact: true })).toBeFocused();
});

test('a sheet holds the focus, and returns it after Escape or a choice', async ({ openPhone }) => {
  const phone = await openPhone({ code: null });
  const opener = phone.getByRole('button', { name: 'Where you are' });
  const sheet = phone.getByRole('dialog', { name: 'Where you are' });
  await pressByKeyboard(phone.getByRole('button', { name: 'Need help now?' }));

  await pressByKeyboard(opener);
  await sheet.getByRole('radio').last().press('Tab');
  await expect(sheet.getByRole('button', { name: 'Close' })).toBeFocused();
  await phone.keyboard.press('Escape');
  await expect(opener).toBeFocused();

  await pressByKeyboard(opener);
  await pressByKeyboard(sheet.getByRole('radio', { name: 'Ireland' }));
  await expect(opener).toContainText('Ireland');
  await expect(opener).toBeFocused();
});

test('a dialog holds the focus, and returns it after Escape', async ({ phone }) => {
  const opener = phone.getByRole('button', { name: 'Remove all downloads' });
  const dialog = phone.getByRole('dialog');
  await phone.getByRole('tab', { name: 'Practice' }).press('Space');
  await phone.getByRole('tab', { name: 'Timer' }).press('Space');
  await phone.getByRole('button', { name: 'Downloads' }).press('Space');
  await phone.getByRole('switch').press('Space');

  await opener.press('Space');
  await dialog.getByRole('button', { name: 'Remove' }).press('Tab');
  await expect(dialog.getByRole('button', { name: 'Cancel' })).toBeFocused();
  await phone.keyboard.press('Escape');

  await expect(opener).toBeFocused();
});
