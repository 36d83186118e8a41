import { expect, type Locator, type Page } from '@playwright/test';

import type { TestServer } from '../../server/rig/testServer';
import { enterScript, getButton, getTextbox, stopAfterBeep, uploadFixtures } from './actions';

type Visit = (name: string, landmark: Locator) => Promise<void>;

const LIST_TITLES = {
  courses: 'Courses and weeks',
  tracks: 'Tracks',
  blog: 'Blog posts',
  wisdom: 'Wisdom',
  resources: 'Resources',
  readings: 'Readings',
};

/** Starts from an empty library, and calls `inspectScreen` on each screen that edits it. */
export async function visitLibraryScreens(
  page: Page,
  server: TestServer,
  inspectScreen: (name: string) => Promise<void>,
) {
  const visit: Visit = async (name, landmark) => {
    await expect(landmark).toBeVisible();
    await expect(page.getByRole('progressbar', { name: /loading/i })).toHaveCount(0);
    await inspectScreen(name);
  };

  await page.goto('/admin/#/courses');
  await visit('courses-empty', page.getByText('No courses yet'));
  await getButton(page, 'Import the starter library').click();
  await visitListsAndForms(page, visit);
  await visitConflictDialog(page, server, visit);
  await visitUploads(page, visit);
  await visitRecorder(page, visit);

  await page.route('**/admin/api/tracks?*', (route) => route.abort());
  await page.getByRole('link', { name: 'Back to Tracks' }).click();
  await visit('tracks-failed', getButton(page, 'Try again'));
}

async function visitListsAndForms(page: Page, visit: Visit) {
  for (const [resource, title] of Object.entries(LIST_TITLES)) {
    await page
      .getByRole('navigation', { name: 'Console' })
      .getByRole('link', { name: title })
      .click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    const firstRecordLink = page.getByRole('table').getByRole('link').first();
    await visit(resource, firstRecordLink);
    await firstRecordLink.click();
    await visit(`${resource}-edit`, getButton(page, 'Save'));
  }
}

/** Expects a reading's edit page to be open. */
async function visitConflictDialog(page: Page, { db }: TestServer, visit: Visit) {
  await getTextbox(page, 'Text').fill('My version of the text.');
  await db.updateTable('readings').set({ bodyMarkdown: 'Their version.', version: 99 }).execute();
  await getButton(page, 'Save').click();
  await visit('edit-conflict', page.getByRole('dialog'));
  await page.getByRole('radio', { name: 'Keep theirs' }).check();
  await getButton(page, 'Save these choices').click();
}

async function visitUploads(page: Page, visit: Visit) {
  await page.getByRole('link', { name: 'Tracks', exact: true }).click();
  await page.getByRole('link', { name: 'Upload recordings' }).click();
  await uploadFixtures(page, ['video.mp4', 'tagged.mp3']);
  await visit('tracks-upload', getTextbox(page, 'Title'));
  await page.getByRole('link', { name: 'Back to Tracks' }).click();
  await getButton(page, 'Leave without saving').click();
}

async function visitRecorder(page: Page, visit: Visit) {
  await page.getByRole('link', { name: 'Record a new track' }).click();
  await enterScript(page, '[bell]\nLet yourself arrive, just as you are.\n[pause 20]');
  await getButton(page, 'Record this line').click();
  await visit('recorder', getButton(page, 'Stop and keep'));
  await stopAfterBeep(page);
  await visit('recorder-finished', getButton(page, 'Save the track'));
}
