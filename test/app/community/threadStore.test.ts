import { replyRoutes } from '@stillpond/contract/routes/community';
import { HEARTBEAT_INTERVAL_MS, type ServerMessage } from '@stillpond/contract/routes/live';

import { createThreadStore } from '../../../app/stores/community/threadStore';
import { createFakeServer } from '../../fakeServer/createFakeServer';
import { createMember } from '../../fakeServer/fixtures';
import { createFakeApi } from '../doubles/api';

const ABNORMAL_CLOSURE = 1006;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function connectToThread() {
  const server = createFakeServer();
  const api = createFakeApi(server);
  const token = server.issueToken({
    installId: null,
    code: server.codes[0]!,
    member: createMember(),
  });
  const getToken = async () => token;
  api.setCredentials({ getToken, renewToken: getToken, reportRevocation: async () => undefined });
  const { id: threadId } = server.community.saveThread();
  const store = createThreadStore({ api, getToken, onAccessDenied: jest.fn() }, threadId);

  return {
    server,
    token,
    sockets: api.sockets,
    disconnect: store.connect(),
    saveReply: (body: string, fields = {}) =>
      server.community.saveReply({ threadId, body, ...fields }),
    listBodies: () => store.getState().replies.map(({ body }) => body),
    dropSocket: () => api.sockets.at(-1)!.listeners.onClose(ABNORMAL_CLOSURE),
    async emitMessage(message: ServerMessage) {
      api.sockets.at(-1)!.listeners.onMessage(JSON.stringify(message));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

test('the token goes in the first message, and not in the URL', async () => {
  const { sockets, token } = connectToThread();

  sockets[0]!.listeners.onOpen();
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toMatchObject([
    { path: '/live', sentMessages: [expect.stringContaining(token)] },
  ]);
});

test('a reconnect catches up on replies, edits and removals, across pages', async () => {
  const { server, saveReply, emitMessage, dropSocket, listBodies } = connectToThread();
  const [editedReply, removedReply] = [saveReply('First'), saveReply('Removed')];
  await emitMessage({ type: 'subscribed' });
  dropSocket();

  saveReply('Edited', { id: editedReply.id });
  server.community.replies.delete(removedReply.id);
  for (const body of ['A', 'B', 'C']) {
    saveReply(body);
  }
  await jest.advanceTimersToNextTimerAsync();
  await emitMessage({ type: 'subscribed' });

  expect(listBodies()).toEqual(['Edited', 'A', 'B', 'C']);
});

test('a reply that is both fetched and announced shows once', async () => {
  const { saveReply, emitMessage, listBodies } = connectToThread();
  const reply = saveReply('Once');

  await emitMessage({ type: 'subscribed' });
  await emitMessage({ type: 'replySaved', reply });

  expect(listBodies()).toEqual(['Once']);
});

test('a slow response does not undo the events that overtook it', async () => {
  const { server, saveReply, emitMessage, listBodies } = connectToThread();
  const [editedReply, removedReply] = [saveReply('First'), saveReply('Removed')];
  const releaseResponse = server.delay(replyRoutes.list);
  await emitMessage({ type: 'subscribed' });

  await emitMessage({ type: 'replySaved', reply: { ...editedReply, body: 'Edited' } });
  await emitMessage({ type: 'replyRemoved', replyId: removedReply.id });
  releaseResponse();
  await jest.advanceTimersByTimeAsync(0);

  expect(listBodies()).toEqual(['Edited']);
});

test('a restored reply returns to its position', async () => {
  const { saveReply, emitMessage, listBodies } = connectToThread();
  await emitMessage({ type: 'replySaved', reply: saveReply('Later') });

  const reply = saveReply('Earlier', { createdAt: '2027-01-01T09:00:00.000Z' });
  await emitMessage({ type: 'replySaved', reply });

  expect(listBodies()).toEqual(['Earlier', 'Later']);
});

test('the delay between failed connections doubles, up to 30 seconds', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const { dropSocket } = connectToThread();
  const delaysSec = [];

  while (delaysSec.length < 7) {
    const droppedAtMs = jest.now();
    dropSocket();
    await jest.advanceTimersToNextTimerAsync();
    delaysSec.push((jest.now() - droppedAtMs) / 1000);
  }
  random.mockRestore();

  expect(delaysSec).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('a connection that misses two heartbeats is dropped', async () => {
  const { sockets, emitMessage } = connectToThread();
  await emitMessage({ type: 'subscribed' });

  await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS - 1);
  expect(sockets[0]!.isClosed).toBe(false);

  await jest.advanceTimersByTimeAsync(1);
  expect(sockets[0]!.isClosed).toBe(true);
});

test('a connection whose catch-up fails is dropped', async () => {
  const { server, sockets, emitMessage } = connectToThread();
  server.fail(replyRoutes.list);

  await emitMessage({ type: 'subscribed' });

  expect(sockets[0]!.isClosed).toBe(true);
});

test('nothing reconnects after the screen has closed', async () => {
  const { sockets, dropSocket, disconnect } = connectToThread();
  dropSocket();

  disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toHaveLength(1);
});
