import { replyRoutes } from '@stillpond/contract/routes/community';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { createApiClient } from '../../../app/services/apiClient';
import { createThreadStore } from '../../../app/stores/community/threadStore';
import { findFreePort } from '../../../dev/launcher/ports';
import { signInAsMember } from '../rig/callers';
import { createDeployment } from '../rig/deployment';
import { listReplies, postReply } from './helpers';

/** Runs the app's own thread store. `getServerUrl` stands in for a load balancer. */
function openThreadOnPhone(token: string, threadId: string, getServerUrl: () => string) {
  const createClient = () => createApiClient({ baseUrl: getServerUrl() });
  const api = {
    request: (route, input) => createClient().request(route, input, { token }),
    openSocket: (path, listeners) => createClient().openSocket(path, listeners),
  };
  const dependencies = { api, getToken: async () => token, onAccessDenied: vi.fn() };
  const store = createThreadStore(dependencies, threadId);
  onTestFinished(store.connect());
  return store;
}

test('after one of two processes is killed, its readers have every reply exactly once', async () => {
  vi.stubGlobal('WebSocket', WebSocket);
  onTestFinished(() => void vi.unstubAllGlobals());
  const deployment = await createDeployment();
  const [writerProcess, readerProcess] = await Promise.all([
    deployment.spawnServer().waitUntilHealthy(),
    deployment.spawnServer({ PORT: String(await findFreePort()) }).waitUntilHealthy(),
  ]);
  const [author, reader] = [await signInAsMember(deployment), await signInAsMember(deployment)];
  const thread = await deployment.factory.createThread();
  let readerUrl = readerProcess.url;
  const phones = [1, 2, 3].map(() => openThreadOnPhone(reader.token, thread.id, () => readerUrl));
  const listStates = () => phones.map((phone) => phone.getState());
  await expect.poll(() => listStates().every((state) => state.areRepliesLoaded)).toBe(true);
  const firstReplies = [await postReply(author, thread), await postReply(author, thread)];
  await expect.poll(listStates).toMatchObject(phones.map(() => ({ replies: firstReplies })));

  readerUrl = writerProcess.url;
  await readerProcess.stop('SIGKILL');
  await author.call(replyRoutes.update, { params: firstReplies[0]!, body: { body: 'Edited' } });
  await author.call(replyRoutes.remove, { params: firstReplies[1]! });
  // Replies keep arriving before, during and after each reconnect.
  for (let index = 0; index < 60; index += 1) {
    await postReply(author, thread, { body: `${index}` });
  }

  const replies = await listReplies(reader, thread);
  expect(replies).toHaveLength(61);
  await expect
    .poll(listStates)
    .toMatchObject(phones.map(() => ({ replies, isReconnecting: false })));
});
