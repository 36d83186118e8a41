import { contactRoutes } from '@stillpond/contract/routes/contact';
import { screen } from '@testing-library/react-native';

import { endMemberSession } from '../../../app/stores/sessionStore';
import { pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { signInTestPhone, type TestPhone } from '../rig/testPhone';
import { renderMemberApp, typeText } from './helpers';

async function dumpStorage({ keyValueStore }: TestPhone) {
  return JSON.stringify(await keyValueStore.multiGet(await keyValueStore.getAllKeys()));
}

test('an answer is marked as new on the visit in which it is first shown', async () => {
  const app = await renderApp();
  const { community } = app.server;
  community.answerMessage(community.saveMessage(), 'Yes, do.');
  await app.setAppState('active');

  await app.navigate('Contact');

  expect(screen.getByText('New')).toBeOnTheScreen();
  expect(app.server.unreadAnswerCount).toBe(0);
});

test('sent messages are shown after an offline start', async () => {
  const app = await renderApp();
  await app.navigate('Contact');
  await typeText('Your message', 'Is there a lift?');
  await pressControl('button', 'Send');

  await app.setOnline(false);
  await app.restart();
  await app.navigate('Contact');

  expect(screen.getByText('Is there a lift?')).toBeOnTheScreen();
});

test('a draft that can no longer update its earlier message is sent as a new one', async () => {
  const app = await renderApp();
  await app.navigate('Contact');
  await typeText('Your message', 'One more thing');
  const stopFailing = app.server.fail(contactRoutes.send, 'already_exists');
  await pressControl('button', 'Send');
  const { id: refusedId } = app.server.requests.at(-1)!.body as { id: string };
  stopFailing();

  await pressControl('button', 'Send');

  expect([...app.server.community.messages.keys()]).toEqual([expect.not.stringMatching(refusedId)]);
});

test("a guest's draft follows them when they sign in", async () => {
  const app = await renderApp();
  await app.navigate('Contact');
  await typeText('Your message', 'Half a question');

  await actAndSettle(() => signInTestPhone(app.phone));
  await app.restart();
  await app.navigate('Contact');

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Half a question');
});

test("a member whose sign-in has ended does not send under a guest's token", async () => {
  const app = await renderMemberApp();
  await app.navigate('Contact');
  await typeText('Your message', 'Something private');
  app.server.callersByToken.clear();

  await pressControl('button', 'Send');
  await pressControl('button', 'Send');

  expect(app.community.messages.size).toBe(0);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test("signing out erases the member's feed, messages and drafts from the phone", async () => {
  const app = await renderMemberApp();
  app.community.saveThread({ body: 'private thread' });
  app.community.saveMessage({ userId: app.member.id, body: 'private message' });
  await app.navigate('Community');
  await app.navigate('Contact');
  await typeText('Your message', 'private draft');
  expect((await dumpStorage(app.phone)).match(/private (thread|message|draft)/g)).toHaveLength(3);

  await actAndSettle(endMemberSession);

  expect(await dumpStorage(app.phone)).not.toMatch(/private (thread|message|draft)/);
});

test("a member's messages that arrive after sign-out are not kept for the next person", async () => {
  const app = await renderMemberApp();
  app.community.saveMessage({ userId: app.member.id, body: 'private message' });
  const releaseResponse = app.server.delay(contactRoutes.list);
  await app.navigate('Contact');

  await actAndSettle(endMemberSession);
  await actAndSettle(releaseResponse);

  expect(await dumpStorage(app.phone)).not.toContain('private message');
});
