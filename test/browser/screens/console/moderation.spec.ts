import { pressButton } from '../../rig/controls';
import { test } from '../../rig/fixtures';
import { checkDialog, checkPage, checkRoute } from './checks';
import { addSampleGroup } from './sampleData';

test('the inbox, reports and threads', async ({ emptyBackend: server, openConsole }) => {
  await addSampleGroup(server);
  const page = await openConsole({ server });

  await checkRoute(page, 'inbox', '/inbox', 'Quiet Otter');
  await page.getByRole('link', { name: 'suddenly tearful' }).click();
  await checkPage(page, 'message', 'Your answer');
  await page.getByLabel('Your answer').fill('Yes, it is common. Go gently.');
  await pressButton(page, 'Send the answer');
  await page.getByRole('tab', { name: 'Answered' }).click();
  await page.getByRole('link', { name: 'suddenly tearful' }).click();
  await checkPage(page, 'message-answered', 'Change the answer');

  await checkRoute(page, 'reports', '/reports', 'Spam or selling');
  await checkDialog(page, 'post-remove', 'Remove', 'erased for everyone');
  await checkDialog(page, 'member-suspend', 'Suspend author', 'Suspend Moss?');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Suspend');
  await page.getByRole('tab', { name: 'Suspended members' }).click();
  await checkPage(page, 'suspensions', 'Lift the suspension');
  await checkRoute(page, 'word-list', '/reports/words', 'discount code');
  await checkDialog(page, 'words-add', 'Add words', 'Separate them with commas');

  await checkRoute(page, 'threads', '/threads', 'Pinned');
  await checkDialog(page, 'thread-new', 'New thread', 'Cancel');
  await page.getByRole('link', { name: 'I fall asleep' }).click();
  await checkPage(page, 'thread', '4 replies');
  await checkDialog(page, 'post-edit', 'Edit', 'Edit the reply');
});
