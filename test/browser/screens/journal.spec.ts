import type { Page } from '@playwright/test';

import { createSampleJournal } from '../../fakeServer/sampleJournal';
import { pressButton } from '../rig/controls';
import { expect, test as baseTest } from '../rig/fixtures';
import { EMPTY_JOURNAL_TEXT, getNoteField, importFile, openJournalView } from '../rig/journal';
import { createSampleGroupCode, WEEK_3_TIME } from '../rig/sampleGroup';
import { checkScreen } from '../rig/screens';

const test = baseTest.extend({
  async phone({ backend, openPhone }, use) {
    const phone = await openPhone({
      code: await createSampleGroupCode(backend),
      time: WEEK_3_TIME,
    });
    await openJournalView(phone, 'Notes');
    await use(phone);
  },
});

async function importSampleJournal(phone: Page, courseId: string) {
  await openJournalView(phone, 'Notes');
  await pressButton(phone, 'Export a copy');
  await importFile(phone, JSON.stringify(createSampleJournal(courseId)));
  await expect(phone.getByText('Your journal is imported')).toBeVisible();
  await pressButton(phone, 'Back');
}

test('notes', async ({ backend, phone }) => {
  await checkScreen(phone, 'notes-empty', EMPTY_JOURNAL_TEXT);
  await importSampleJournal(phone, backend.course.id);

  await pressButton(phone, 'Compare versions');
  await checkScreen(phone, 'journal-conflicts', 'Restless, but I stayed');
  await pressButton(phone, 'Discard this version');
  await pressButton(phone, 'Discard');
  await pressButton(phone, 'Back');
  await checkScreen(phone, 'notes', 'Warm feet, for once');

  await pressButton(phone, /Pleasant moments/);
  await checkScreen(phone, 'worksheet', 'What happened?');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'New note');
  await phone.getByRole('radio', { name: 'Good' }).click();
  await getNoteField(phone).fill('A heron on the way to work');
  await phone.reload();
  await openJournalView(phone, 'Notes');
  await checkScreen(phone, 'notes-draft', 'Draft');
  await pressButton(phone, /^Draft/);
  await expect(getNoteField(phone)).toHaveValue('A heron on the way to work');
  await checkScreen(phone, 'note-editor', 'Your reflection');

  await getNoteField(phone).fill('Breathing in. '.repeat(715));
  await pressButton(phone, 'Save');
  await checkScreen(phone, 'note-editor-too-long', '10,000');
});

test('reviews and progress', async ({ backend, phone }) => {
  await openJournalView(phone, 'Progress');
  await checkScreen(phone, 'progress-empty', 'Progress');
  await importSampleJournal(phone, backend.course.id);

  await openJournalView(phone, 'Reviews');
  await checkScreen(phone, 'reviews', 'Mornings work better');
  await pressButton(phone, /How was week 2/);
  await checkScreen(phone, 'review-form', 'Share with my teacher');
  await pressButton(phone, 'Back');

  await openJournalView(phone, 'Progress');
  await checkScreen(phone, 'progress', 'Minutes each week');
  await phone
    .getByRole('button', { name: /Completed/ })
    .nth(2)
    .scrollIntoViewIfNeeded();
  await checkScreen(phone, 'progress-scrolled', 'Recent practice');
});

test("the journal's import and lock", async ({ phone }) => {
  await pressButton(phone, 'Export a copy');
  await importFile(phone, 'Milk, eggs');
  await checkScreen(phone, 'journal-import-refused', 'Nothing was changed');

  phone.once('dialog', (dialog) => dialog.accept());
  await phone.getByRole('switch', { name: 'Lock my journal' }).click();
  await expect(phone.getByRole('switch', { name: 'Lock my journal' })).toBeChecked();
  await phone.reload();
  await phone.getByRole('tab', { name: 'Journal' }).click();
  await checkScreen(phone, 'journal-locked', 'Your journal is locked');
});
