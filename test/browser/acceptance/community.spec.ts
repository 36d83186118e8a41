import {
  answerMessage,
  makeUnique,
  openMoreRow,
  openThread,
  postThread,
  reportThread,
  sendMessage,
  test,
} from '../community/actions';
import { registerOnPhone } from '../rig/accounts';
import { getVisibleText, pressButton } from '../rig/controls';
import { expect } from '../rig/fixtures';

test('acceptance 8: not registered → open Community → registration prompt; register → can post a thread visible to another account', async ({
  backend,
  phone,
  openMemberPhone,
}) => {
  const title = makeUnique('Restless legs');
  await openMoreRow(phone, /^Community/);
  await expect(phone.getByRole('button', { name: 'Register to join in' })).toBeVisible();

  await pressButton(phone, 'Register to join in');
  const { displayName } = await registerOnPhone(phone, backend);
  await pressButton(phone, 'I agree');
  await postThread(phone, title);

  const otherPhone = await openMemberPhone();
  await expect(otherPhone.getByRole('button', { name: title })).toContainText(displayName);
});

test('acceptance 9: three accounts report a post → it disappears from the feed', async ({
  backend,
  openMemberPhone,
  openConsole,
}) => {
  const title = makeUnique('Half price');
  const { body } = await backend.factory.createThread({ title, body: makeUnique('Message me') });
  const phones = await Promise.all([openMemberPhone(), openMemberPhone(), openMemberPhone()]);

  for (const phone of phones) {
    await openThread(phone, title);
    await reportThread(phone, 'Spam or selling');
  }

  for (const phone of phones) {
    await pressButton(phone, 'Back to Community');
    await pressButton(phone, 'Refresh');
    await expect(phone.getByText(title)).toHaveCount(0);
  }
  const consolePage = await openConsole({ role: 'facilitator' });
  await consolePage.getByRole('link', { name: /^Reports/ }).click();
  const queueItem = consolePage.getByRole('article').filter({ hasText: body });
  await expect(queueItem).toContainText('Spam or selling (3 people)');

  await queueItem.getByRole('button', { name: 'Restore' }).click();
  await expect(queueItem).toBeHidden();
  await pressButton(phones[0], 'Refresh');
  await expect(getVisibleText(phones[0], title)).toBeVisible();
});

test('acceptance 10: send contact message → status open; admin replies → status answered with reply shown', async ({
  phone,
  consolePage,
}) => {
  const question = makeUnique('Should I sit up?');
  await openMoreRow(phone, /^Contact/);
  await phone.getByRole('radio', { name: 'Experience' }).click();

  await sendMessage(phone, question);
  await expect(getVisibleText(phone, 'Open')).toBeVisible();

  await answerMessage(consolePage, question, 'Yes, do try it.');
  await pressButton(phone, 'Refresh');

  await expect(getVisibleText(phone, 'Answered')).toBeVisible();
  await expect(getVisibleText(phone, 'Yes, do try it.')).toBeVisible();
});
