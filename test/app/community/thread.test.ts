import { replyRoutes } from '@stillpond/contract/routes/community';
import { CLOSE_CODES, type ServerMessage } from '@stillpond/contract/routes/live';
import { screen } from '@testing-library/react-native';

import { listTexts, pressControl } from '../rig/controls';
import { actAndSettle } from '../rig/renderApp';
import { renderMemberApp, typeText } from './helpers';

const REPLY_LABEL = /^Reply as/;

async function openThread({ isOwn = false } = {}) {
  const app = await renderMemberApp();
  const { id: threadId } = app.community.saveThread(isOwn ? { authorId: app.member.id } : {});
  await app.navigate('Community');
  await app.navigate('Thread', { threadId });
  const getSocket = () => app.phone.api.sockets.at(-1)!;
  const emitMessage = (message: ServerMessage) =>
    actAndSettle(() => getSocket().listeners.onMessage(JSON.stringify(message)));
  return { ...app, threadId, getSocket, emitMessage };
}

async function sendReply(body: string) {
  await typeText(REPLY_LABEL, body);
  await pressControl('button', 'Send reply');
}

/** The server stores the reply, and its response never arrives. */
async function sendUnacknowledgedReply(app: Awaited<ReturnType<typeof openThread>>, body: string) {
  const stopFailing = app.server.fail(replyRoutes.create, 'timeout');
  await sendReply(body);
  stopFailing();
  const sentFields = app.server.requests.at(-1)!.body as object;
  return app.community.saveReply({ ...sentFields, threadId: app.threadId });
}

test('two replies in a row are two posts', async () => {
  await openThread();

  await sendReply('Reply 1');
  await sendReply('Reply 2');

  expect(listTexts(/^Reply \d/)).toEqual(['Reply 1', 'Reply 2']);
});

test('a failed reply keeps its text, and says why', async () => {
  await sendUnacknowledgedReply(await openThread(), 'Me too');

  expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('Me too');
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

test('a reply that is changed before its retry is posted once', async () => {
  const app = await openThread();
  await sendUnacknowledgedReply(app, 'Me to');

  await sendReply('Me too');

  expect([...app.community.replies.values()]).toMatchObject([{ body: 'Me too' }]);
});

test('the field empties when the socket shows that a failed reply did arrive', async () => {
  const app = await openThread();
  const reply = await sendUnacknowledgedReply(app, 'Me too');

  await app.emitMessage({ type: 'replySaved', reply });

  expect(screen.getByLabelText(REPLY_LABEL)).toHaveDisplayValue('');
});

test('an edit is shown and marked', async () => {
  await openThread({ isOwn: true });
  await pressControl('button', 'Options for your post');
  await pressControl('button', 'Edit');

  await typeText('Your post', 'Awake now');
  await pressControl('button', 'Save');

  expect(screen.getByText('Awake now')).toBeOnTheScreen();
  expect(screen.getByText(/· Edited$/)).toBeOnTheScreen();
});

test('deleting a thread returns to a feed without it', async () => {
  await openThread({ isOwn: true });
  await pressControl('button', 'Options for your post');

  await pressControl('button', 'Delete');
  await pressControl('button', 'Delete thread');

  expect(screen.getByText('It is quiet here')).toBeOnTheScreen();
});

test('a report needs a reason', async () => {
  const app = await openThread();
  await pressControl('button', 'Options for the post by Willow');
  await pressControl('button', /^Report/);

  await pressControl('button', 'Send report');

  expect(screen.getByText('Please choose a reason.')).toBeOnTheScreen();
  expect(app.community.reports).toEqual([]);
});

test('a socket that is closed by a revocation leads to the code screen', async () => {
  const app = await openThread();
  app.server.revokeCode();

  await actAndSettle(() => app.getSocket().listeners.onClose(CLOSE_CODES.accessDenied));

  expect(screen.getByLabelText('Access code')).toBeOnTheScreen();
});

test('a socket is open only in the foreground', async () => {
  const app = await openThread();

  await app.setAppState('background');
  expect(app.getSocket().isClosed).toBe(true);

  await app.setAppState('active');
  expect(app.getSocket().isClosed).toBe(false);
});
