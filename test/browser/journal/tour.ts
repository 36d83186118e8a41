import { expect, type Page } from '@playwright/test';

import { createSampleJournal } from '../../fakeServer/sampleJournal';
import { EMPTY_JOURNAL_TEXT, getNoteField, importFile, openJournalView } from '../rig/journal';

type VisitScreen = (name: string) => Promise<void>;

function pressButton(phone: Page, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true }).click();
}

async function tourData(phone: Page, courseId: string, visit: VisitScreen) {
  await pressButton(phone, 'Export a copy');
  await importFile(phone, 'Milk, eggs');
  await expect(phone.getByText('Nothing was changed')).toBeVisible();
  await visit('journal-import-refused');
  await importFile(phone, JSON.stringify(createSampleJournal(courseId)));
  await expect(phone.getByText('Your journal is imported')).toBeVisible();
  await pressButton(phone, 'Back');
}

async function tourNotes(phone: Page, visit: VisitScreen) {
  await pressButton(phone, 'Compare versions');
  await visit('journal-conflicts');
  await pressButton(phone, 'Discard this version');
  await pressButton(phone, 'Discard');
  await pressButton(phone, 'Back');
  await visit('notes');

  await pressButton(phone, /Pleasant moments/);
  await expect(phone.getByLabel('What happened?')).toBeVisible();
  await visit('worksheet');
  await pressButton(phone, 'Back');
}

async function tourReviews(phone: Page, visit: VisitScreen) {
  await openJournalView(phone, 'Reviews');
  await pressButton(phone, /How was week 2/);
  await expect(phone.getByRole('switch')).toBeVisible();
  await visit('review-form');
  await pressButton(phone, 'Back');
  await visit('reviews');

  await openJournalView(phone, 'Progress');
  await visit('progress');
  await phone
    .getByRole('button', { name: /Completed/ })
    .nth(2)
    .scrollIntoViewIfNeeded();
  await visit('progress-scrolled');
}

async function tourDraftAndLock(phone: Page, visit: VisitScreen) {
  await openJournalView(phone, 'Notes');
  await pressButton(phone, 'New note');
  await phone.getByRole('radio', { name: 'Good' }).click();
  await getNoteField(phone).fill('A heron on the way to work');
  await phone.reload();
  await openJournalView(phone, 'Notes');
  await expect(phone.getByRole('button', { name: /^Draft/ })).toBeVisible();
  await visit('notes-draft');
  await pressButton(phone, /^Draft/);
  await expect(getNoteField(phone)).toHaveValue('A heron on the way to work');
  await visit('note-editor');
  await pressButton(phone, 'Back');

  await pressButton(phone, 'Export a copy');
  phone.once('dialog', (dialog) => dialog.accept());
  await phone.getByRole('switch', { name: 'Lock my journal' }).click();
  await expect(phone.getByRole('switch', { name: 'Lock my journal' })).toBeChecked();
  await phone.reload();
  await phone.getByRole('tab', { name: 'Journal' }).click();
  await expect(phone.getByText('Your journal is locked')).toBeVisible();
  await visit('journal-locked');
}

export async function tourJournal(phone: Page, courseId: string, visit: VisitScreen) {
  await openJournalView(phone, 'Notes');
  await expect(phone.getByText(EMPTY_JOURNAL_TEXT)).toBeVisible();
  await visit('notes-empty');
  await tourData(phone, courseId, visit);
  await tourNotes(phone, visit);
  await tourReviews(phone, visit);
  await tourDraftAndLock(phone, visit);
}
