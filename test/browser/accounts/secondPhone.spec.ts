import type { Page } from '@playwright/test';

import { registerMember } from '../../server/rig/accounts';
import { openSettingsRow, registerOnPhone, signInOnPhone } from '../rig/accounts';
import { expect, test } from '../rig/fixtures';
import { EMPTY_JOURNAL_TEXT, openJournalView, writeNote } from '../rig/journal';

const NOTE_TEXT = 'Sun on the bus window';

async function signInFromWelcome(phone: Page, account: { email: string; password: string }) {
  await phone.getByRole('button', { name: 'Sign in' }).click();
  await signInOnPhone(phone, account);
}

test('a guest writes, registers, and finds everything on a second phone', async ({
  backend,
  phone,
  openPhone,
}) => {
  await phone.getByRole('checkbox').first().click();
  await writeNote(phone, NOTE_TEXT);
  await phone.getByRole('button', { name: 'Back up with an account' }).click();
  const account = await registerOnPhone(phone, backend);
  await expect(phone.getByText('Backed up', { exact: true })).toBeVisible();

  const secondPhone = await openPhone({ code: null });
  await signInFromWelcome(secondPhone, account);

  await expect(secondPhone.getByRole('checkbox').first()).toBeChecked();
  await openJournalView(secondPhone, 'Notes');
  await expect(secondPhone.getByText(NOTE_TEXT)).toBeVisible();
});

test('signing out leaves a guest, with no trace of the journal', async ({ backend, openPhone }) => {
  const account = await registerMember(backend, {}, { code: await backend.createCode() });
  const phone = await openPhone({ code: null });
  await signInFromWelcome(phone, account);
  await writeNote(phone, NOTE_TEXT);

  await openSettingsRow(phone, /^Sign out/);
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.getByText('You are signed out')).toBeVisible();

  await openJournalView(phone, 'Notes');
  await expect(phone.getByText(EMPTY_JOURNAL_TEXT)).toBeVisible();
  expect(JSON.stringify(await phone.context().storageState())).not.toContain(NOTE_TEXT);
});
