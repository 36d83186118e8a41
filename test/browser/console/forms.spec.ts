import type { Page } from '@playwright/test';
import { readingRoutes } from '@stillpond/contract/routes/admin/readings';
import { upsertOwner } from '@stillpond/server/features/staff/accounts';

import { signInAsStaff } from '../../server/rig/callers';
import type { TestServer } from '../../server/rig/testServer';
import { pressButton } from '../rig/controls';
import { expect, test as baseTest } from '../rig/fixtures';
import { getTextbox } from './actions';

const test = baseTest.extend<{ editPage: Page }>({
  /** The edit page of the only reading on `emptyBackend`. */
  async editPage({ emptyBackend: server, openConsole }, use) {
    const { id, bodyMarkdown } = await server.factory.createReading();
    const page = await openConsole({ server });
    await page.goto(`/admin/#/readings/${id}`);
    await expect(page.getByRole('region', { name: 'Phone preview' })).toContainText(bodyMarkdown);
    await expect(page.getByRole('checkbox')).toBeChecked();
    await expect(page.getByRole('button', { name: 'Open' }), 'the topic suggestions').toBeVisible();
    await use(page);
  },
});

function fetchReading({ db }: TestServer) {
  return db.selectFrom('readings').selectAll().executeTakeFirstOrThrow();
}

async function editAsColleague(server: TestServer, body: object) {
  const { id } = await fetchReading(server);
  await (await signInAsStaff(server)).call(readingRoutes.update, { params: { id }, body });
}

test('the toolbar formats the selection, and the preview follows', async ({ editPage }) => {
  await getTextbox(editPage, 'Text').fill('Go <i>gently</i>');
  await getTextbox(editPage, 'Text').selectText();

  await pressButton(editPage, 'Bold');

  const preview = editPage.getByRole('region', { name: 'Phone preview' });
  await expect(preview.getByRole('strong')).toHaveText('Go <i>gently</i>');
});

test('leaving unsaved work asks first', async ({ editPage }) => {
  await getTextbox(editPage, 'Text').fill('Half a thought');

  await editPage.getByRole('link', { name: 'Sign out' }).click();
  await pressButton(editPage, 'Keep editing');

  await expect(getTextbox(editPage, 'Text')).toHaveValue('Half a thought');
});

test('a save that fails offline can be repeated', async ({ editPage, emptyBackend }) => {
  await getTextbox(editPage, 'Text').fill('Written offline');
  await editPage.context().setOffline(true);
  await pressButton(editPage, 'Save');
  await expect(editPage.getByText('We could not reach the server')).toBeVisible();

  await editPage.context().setOffline(false);
  await pressButton(editPage, 'Save');

  await expect
    .poll(() => fetchReading(emptyBackend))
    .toMatchObject({ bodyMarkdown: 'Written offline' });
});

test('two people who edit one reading lose nothing', async ({ editPage, emptyBackend }) => {
  await getTextbox(editPage, 'Text').fill('My text');
  await editAsColleague(emptyBackend, { title: 'Their title', bodyMarkdown: 'Their text' });

  await pressButton(editPage, 'Save');
  await editPage.getByRole('radio', { name: 'Keep both' }).check();
  await pressButton(editPage, 'Save these choices');

  await expect
    .poll(() => fetchReading(emptyBackend))
    .toMatchObject({ title: 'Their title', bodyMarkdown: 'My text\n\nTheir text' });
});

test('a save with an expired session finishes after signing in', async ({
  editPage,
  emptyBackend,
}) => {
  const { email } = await emptyBackend.db
    .selectFrom('staff')
    .select('email')
    .executeTakeFirstOrThrow();
  const password = 'heron among the reeds';
  await getTextbox(editPage, 'Text').fill('Typed before the session ended');
  await upsertOwner(emptyBackend.db, { email, password });
  await emptyBackend.db.deleteFrom('staffSessions').execute();

  await pressButton(editPage, 'Save');
  await editPage.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(editPage, 'Sign in');

  await expect
    .poll(() => fetchReading(emptyBackend))
    .toMatchObject({ bodyMarkdown: 'Typed before the session ended' });
});

test('a web address that is typed without https:// is accepted', async ({
  emptyBackend: server,
  openConsole,
}) => {
  const page = await openConsole({ server });
  await page.goto('/admin/#/resources/create');
  await getTextbox(page, 'Title').fill('Our website');
  await getTextbox(page, 'Web address').fill('www.example.org/courses');

  await page.keyboard.press('Enter');

  await expect(page.getByRole('row', { name: 'Our website' })).toContainText('www.example.org');
});
