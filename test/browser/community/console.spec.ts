import { inboxRoutes } from '@stillpond/contract/routes/admin/inbox';

import { signInAsStaff } from '../../server/rig/callers';
import { pressButton } from '../rig/controls';
import { expect } from '../rig/fixtures';
import { makeUnique, test } from './actions';

test('a facilitator starts, pins, edits and removes a thread', async ({ consolePage: page }) => {
  const title = makeUnique('Welcome');
  await page.getByRole('link', { name: 'Community' }).click();
  await pressButton(page, 'New thread');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Text' }).fill('Helo');
  await pressButton(page, 'Post');

  await pressButton(page, 'Pin to the top');
  await expect(page.getByRole('button', { name: 'Unpin' })).toBeVisible();

  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Text' }).fill('Hello');
  await pressButton(page, 'Save');
  await expect(page.getByRole('article')).toContainText(/Edited.*Hello/);

  await pressButton(page, 'Remove');
  await pressButton(page, 'Remove the thread');
  await expect(page.getByRole('heading', { name: 'Community' })).toBeVisible();
  await expect(page.getByRole('link', { name: title })).toBeHidden();
});

test("a colleague's answer is shown, and the unsent one is kept", async ({
  backend,
  consolePage: page,
}) => {
  const { id: memberId } = await backend.factory.createMember();
  const { id } = await backend.factory.createContactMessage({ memberId });
  const colleague = await signInAsStaff(backend);
  const answerField = page.getByRole('textbox', { name: 'Your answer' });
  await page.goto(`/admin/#/inbox/${id}`);
  await answerField.fill('My answer');

  await colleague.call(inboxRoutes.answer, { params: { id }, body: { reply: 'Their answer' } });
  await pressButton(page, 'Send the answer');

  await expect(page.getByText('Their answer')).toBeVisible();
  await expect(answerField).toHaveValue('My answer');
});

test('a closed message moves to Closed', async ({ backend, consolePage: page }) => {
  const { id: memberId } = await backend.factory.createMember();
  const { id, body } = await backend.factory.createContactMessage({
    memberId,
    body: makeUnique('Thank you'),
  });
  await page.goto(`/admin/#/inbox/${id}`);

  await pressButton(page, 'Mark as closed');
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();

  await page.getByRole('link', { name: 'Back to Inbox' }).click();
  await page.getByRole('tab', { name: 'Closed' }).click();
  await expect(page.getByRole('link', { name: body })).toBeVisible();
});
