import { expect, type Page } from '@playwright/test';

import { openTab } from './phone';

export const EMPTY_JOURNAL_TEXT = 'No notes yet — write your first reflection';

export async function openJournalView(phone: Page, name: 'Notes' | 'Reviews' | 'Progress') {
  await openTab(phone, 'Journal');
  await phone.getByRole('tab', { name }).click();
}

export function getNoteField(phone: Page) {
  return phone.getByRole('textbox', { name: 'Your reflection' });
}

/** Saves the open note or review, and waits for its editor to close. */
export async function saveEditor(phone: Page) {
  const saveButton = phone.getByRole('button', { name: 'Save', exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

/** Starts on any tab, and ends on the list of notes. */
export async function writeNote(
  phone: Page,
  text: string,
  { mood, date }: { mood?: number; date?: string } = {},
) {
  await openJournalView(phone, 'Notes');
  await phone.getByRole('button', { name: 'New note' }).click();
  await getNoteField(phone).fill(text);
  if (mood) {
    await phone.getByRole('radio', { name: `mood ${mood} of 5` }).click();
  }
  if (date) {
    await phone.getByLabel('Date', { exact: true }).fill(date);
  }
  await saveEditor(phone);
}

/** Picks a file that holds `content`, on the open "Your journal" screen. */
export async function importFile(phone: Page, content: string) {
  const fileChooser = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: 'Import a journal' }).click();
  const file = { name: 'journal.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
