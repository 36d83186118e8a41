import { expect, test } from '../rig/fixtures';
import {
  EMPTY_JOURNAL_TEXT,
  getNoteField,
  openJournalView,
  saveEditor,
  writeNote,
} from '../rig/journal';

test('acceptance 6: a note with mood 4 appears at the top, can be edited, and is deleted after confirming', async ({
  phone,
}) => {
  const topRow = phone.getByRole('button', { name: /^Today\. / }).first();
  await openJournalView(phone, 'Notes');
  await expect(phone.getByText(EMPTY_JOURNAL_TEXT)).toBeVisible();

  await writeNote(phone, 'Warm feet', { mood: 4 });
  await expect(topRow).toHaveAccessibleName('Today. Warm feet. Mood: Good');

  await topRow.click();
  await getNoteField(phone).fill('Warm feet, for once');
  await saveEditor(phone);
  await expect(topRow).toHaveAccessibleName('Today. Warm feet, for once. Mood: Good');

  await topRow.click();
  await phone.getByRole('button', { name: 'Delete note' }).click();
  await phone.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.getByText(EMPTY_JOURNAL_TEXT)).toBeVisible();
});

test('acceptance 7: after a weekly survey with 5 days, the history chart shows that week', async ({
  phone,
}) => {
  await openJournalView(phone, 'Reviews');
  await phone.getByRole('button', { name: 'How is week 1 going?' }).click();
  await phone.getByRole('button', { name: 'Increase Days you practised' }).click({ clickCount: 5 });
  await phone.getByRole('radio', { name: 'Mixed' }).click();
  await saveEditor(phone);

  await openJournalView(phone, 'Progress');

  const chart = phone.getByRole('img', { name: 'Minutes each week' });
  await expect(chart).toHaveAccessibleName(/Week 1: 0 minutes, 5 days practised, reviewed\./);
  await expect(chart.getByText('0', { exact: true })).toBeVisible();
});
