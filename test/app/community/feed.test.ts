import { threadRoutes } from '@stillpond/contract/routes/community';
import { screen } from '@testing-library/react-native';

import { CODES } from '../../fakeServer/fixtures';
import { listTexts, pressControl } from '../rig/controls';
import { actAndSettle } from '../rig/renderApp';
import { renderMemberApp, typeText } from './helpers';

async function writeThread() {
  await pressControl('button', 'New thread');
  await typeText('Title', 'Restless legs');
  await typeText('Your post', 'Every evening.');
}

test('the guidelines are accepted once', async () => {
  const app = await renderMemberApp({ guidelinesAccepted: false });
  await app.navigate('Community');
  await pressControl('button', 'I agree');

  await app.restart();
  await app.navigate('Community');

  expect(screen.getByText('It is quiet here')).toBeOnTheScreen();
});

test('the end of the feed loads the next page', async () => {
  const app = await renderMemberApp();
  for (const index of [1, 2, 3, 4]) {
    app.community.saveThread({ title: `Thread ${index}` });
  }

  await app.navigate('Community');

  await screen.findByText('Thread 1');
  expect(listTexts(/^Thread \d/)).toEqual(['Thread 4', 'Thread 3', 'Thread 2', 'Thread 1']);
});

test('the last feed is shown after an offline start', async () => {
  const app = await renderMemberApp();
  const { title } = app.community.saveThread();
  await app.navigate('Community');

  await app.setOnline(false);
  await app.restart();
  await app.navigate('Community');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
});

test('a suspension that the feed reveals is explained', async () => {
  const app = await renderMemberApp();
  app.server.fail(threadRoutes.list, 'suspended');

  await app.navigate('Community');

  expect(screen.getByText('Your access is paused')).toBeOnTheScreen();
});

test('a thread that is started under "My group" is for the group', async () => {
  const app = await renderMemberApp({}, CODES.group);
  await app.navigate('Community');
  await pressControl('tab', 'My group');
  await writeThread();

  await pressControl('button', 'Post');

  expect([...app.community.threads.values()]).toMatchObject([{ audience: 'group' }]);
});

test('a failed post keeps its text and its id through a restart', async () => {
  const app = await renderMemberApp();
  await app.navigate('Community');
  await writeThread();
  const stopFailing = app.server.fail(threadRoutes.create, 'timeout');
  await pressControl('button', 'Post');
  const firstBody = app.server.requests.at(-1)!.body as object;
  stopFailing();

  await app.restart();
  await app.navigate('NewThread', { isForGroup: false });
  await pressControl('button', 'Post');

  expect(firstBody).toHaveProperty('id');
  expect([...app.community.threads.values()]).toMatchObject([firstBody]);
});

test('the form is empty again after a thread is posted', async () => {
  const app = await renderMemberApp();
  await app.navigate('Community');
  await writeThread();
  await pressControl('button', 'Post');
  app.community.threads.clear();
  await pressControl('button', 'Refresh');

  await pressControl('button', 'New thread');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a form that is reopened during a slow request empties when that request succeeds', async () => {
  const app = await renderMemberApp();
  await app.navigate('Community');
  await writeThread();
  const releaseResponse = app.server.delay(threadRoutes.create);
  await pressControl('button', 'Post');
  await pressControl('button', 'Back');
  await pressControl('button', 'New thread');

  await actAndSettle(releaseResponse);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test("a blocked member's threads leave the feed until they are unblocked", async () => {
  const app = await renderMemberApp();
  const { title } = app.community.saveThread();
  await app.navigate('Community');
  await pressControl('button', new RegExp(title));

  await pressControl('button', 'Options for the post by Willow');
  await pressControl('button', /^Block Willow/);
  await pressControl('button', 'Block');
  expect(screen.getByText('It is quiet here')).toBeOnTheScreen();

  await pressControl('button', 'Blocked members');
  await pressControl('button', 'Unblock Willow');
  await pressControl('button', 'Back');
  expect(screen.getByText(title)).toBeOnTheScreen();
});
