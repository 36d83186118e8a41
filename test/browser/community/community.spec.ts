import { getVisibleText, pressButton } from '../rig/controls';
import { expect } from '../rig/fixtures';
import {
  answerMessage,
  makeUnique,
  openMoreRow,
  openThread,
  postThread,
  reportThread,
  sendMessage,
  sendReply,
  test,
} from './actions';

test('a held reply is restored, answered and its author suspended, all live on the phone', async ({
  backend,
  openMemberPhone,
  consolePage,
}) => {
  const phrase = makeUnique('pond scum');
  const { id, title } = await backend.factory.createThread({ title: makeUnique('Week three') });
  await consolePage.goto('/admin/#/reports/words');
  await pressButton(consolePage, 'Add words');
  await consolePage.getByRole('textbox', { name: 'Words or phrases' }).fill(phrase);
  await pressButton(consolePage, 'Add to the list');
  await expect(consolePage.getByRole('button', { name: `Remove ${phrase}` })).toBeVisible();
  const phone = await openMemberPhone();
  await openThread(phone, title);

  await sendReply(phone, phrase.toUpperCase());
  await expect(getVisibleText(phone, 'Awaiting review')).toBeVisible();

  await consolePage.goto(`/admin/#/threads/${id}`);
  await pressButton(consolePage, 'Restore');
  await expect(getVisibleText(phone, 'Awaiting review')).toBeHidden();

  await consolePage.getByRole('textbox', { name: 'Your reply' }).fill('Gently, please.');
  await pressButton(consolePage, 'Post the reply');
  await expect(getVisibleText(phone, 'Gently, please.')).toBeVisible();
  await expect(getVisibleText(phone, 'Facilitator')).toBeVisible();

  const reply = consolePage.getByRole('article').filter({ hasText: phrase });
  await reply.getByRole('button', { name: 'Suspend author' }).click();
  await pressButton(consolePage, 'Suspend');
  await expect(getVisibleText(phone, 'Your access is paused')).toBeVisible();
});

test('a reply to a long thread is scrolled into view', async ({ backend, openMemberPhone }) => {
  const thread = await backend.factory.createThread({ title: makeUnique('A long thread') });
  for (let index = 0; index < 40; index += 1) {
    await backend.factory.createReply(thread, {
      authorId: thread.authorId,
      body: 'Me too. '.repeat(index + 1),
    });
  }
  const phone = await openMemberPhone();
  await openThread(phone, thread.title);
  await expect(phone.getByRole('heading', { name: '40 replies' })).toBeVisible();

  await sendReply(phone, 'The last word');

  await expect(phone.getByRole('button', { name: 'Options for your post' })).toBeInViewport();
});

test('a post can be reported by keyboard alone, and the focus then returns to it', async ({
  backend,
  openMemberPhone,
}) => {
  const { title } = await backend.factory.createThread({ title: makeUnique('By keyboard') });
  const phone = await openMemberPhone();
  const optionsButton = phone.getByRole('button', { name: /^Options for the post/ });

  for (const control of [
    phone.getByRole('button', { name: title }),
    optionsButton,
    phone.getByRole('button', { name: /^Report/ }),
    phone.getByRole('radio', { name: 'Spam or selling' }),
    phone.getByRole('button', { name: 'Send report' }),
  ]) {
    await expect(async () => {
      await phone.keyboard.press('Tab');
      expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
    }).toPass({ intervals: [0] });
    await phone.keyboard.press('Enter');
  }

  await expect(getVisibleText(phone, /^Thank you/)).toBeVisible();
  await expect(optionsButton).toBeFocused();
});

test('markup and script in any field show as text in the app and the console', async ({
  backend,
  openMemberPhone,
  consolePage,
}) => {
  const createMarkup = (field: string) =>
    makeUnique(`<img src=x onerror=console.error(1)> **${field}** $t(title) {{name}}`);
  const displayName = makeUnique('<b>$t(title)</b>');
  const [title, body, reply, note, message, answer] = [
    createMarkup('title'),
    createMarkup('body'),
    createMarkup('reply'),
    createMarkup('note'),
    createMarkup('message'),
    createMarkup('answer'),
  ];
  const otherThread = await backend.factory.createThread({ title: makeUnique('To report') });
  const phone = await openMemberPhone({ displayName });

  await postThread(phone, title, body);
  await openThread(phone, title);
  await sendReply(phone, reply);
  await expect(phone.getByRole('textbox', { name: `Reply as ${displayName}` })).toBeEmpty();
  for (const text of [title, body, reply]) {
    await expect(getVisibleText(phone, text)).toBeVisible();
  }

  await consolePage.getByRole('link', { name: 'Community' }).click();
  await consolePage.getByRole('link', { name: title }).click();
  for (const text of [body, title, reply, displayName]) {
    await expect(getVisibleText(consolePage, text).first()).toBeVisible();
  }

  await pressButton(phone, 'Back');
  await openThread(phone, otherThread.title);
  await reportThread(phone, 'Something else', note);
  await consolePage.getByRole('link', { name: /^Reports/ }).click();
  await expect(consolePage.getByText(note)).toBeVisible();

  await pressButton(phone, 'Back');
  await pressButton(phone, 'Back');
  await openMoreRow(phone, /^Contact/);
  await sendMessage(phone, message);
  await answerMessage(consolePage, message, answer);
  await pressButton(phone, 'Refresh');
  for (const text of [message, answer]) {
    await expect(getVisibleText(phone, text)).toBeVisible();
  }
});
