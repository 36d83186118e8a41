import { once } from 'node:events';

import { moderationRoutes } from '@stillpond/contract/routes/admin/moderation';
import { replyRoutes, safetyRoutes, threadRoutes } from '@stillpond/contract/routes/community';
import {
  LIVE_PATH,
  type ServerMessage,
  serverMessageSchema,
} from '@stillpond/contract/routes/live';
import { expect, onTestFinished } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';

import { signInAsMember, signInAsStaff } from '../rig/callers';
import type { TestClient } from '../rig/client';
import type { TestServer } from '../rig/testServer';

interface PostReference {
  id: string;
  threadId?: string | null;
}

export function postThread(author: TestClient, fields = {}) {
  const body = { title: 'Sleepy in the body scan', body: 'Does anyone else drift off?', ...fields };
  return author.call(threadRoutes.create, { body });
}

export function postReply(author: TestClient, { id }: PostReference, fields = {}) {
  return author.call(replyRoutes.create, { params: { id }, body: { body: 'Often.', ...fields } });
}

export async function listFeedIds(reader: TestClient, query = {}) {
  return (await reader.call(threadRoutes.list, { query })).items.map(({ id }) => id);
}

export async function listReplies(reader: TestClient, { id }: PostReference) {
  return (await reader.call(replyRoutes.list, { params: { id }, query: {} })).items;
}

export function getThread(reader: TestClient, { id }: PostReference) {
  return reader.call(threadRoutes.get, { params: { id } });
}

export function reportPost(reporter: TestClient, post: PostReference, fields = {}) {
  const targetType = post.threadId ? 'reply' : 'thread';
  return reporter.call(safetyRoutes.report, { body: { targetType, targetId: post.id, ...fields } });
}

export function signInAsMembers(server: TestServer, count: number) {
  return Promise.all(Array.from({ length: count }, () => signInAsMember(server)));
}

/** Returns the reporters. */
export async function hideByReports(server: TestServer, post: PostReference) {
  const reporters = await signInAsMembers(server, 3);
  for (const reporter of reporters) {
    await reportPost(reporter, post);
  }
  return reporters;
}

export async function signInToNewGroup(server: TestServer) {
  const { id: groupId } = await server.factory.createGroup();
  const { id: codeId } = await server.factory.createCode({ groupId });
  return Object.assign(await signInAsMember(server, { codeId }), { groupId });
}

/** A facilitator who gets alerts by mail, for one test only. */
export async function signInAsAlertedStaff(server: TestServer) {
  const staff = await signInAsStaff(server, { role: 'facilitator', passwordHash: 'accepted' });
  onTestFinished(async () => {
    await server.db.deleteFrom('staff').where('id', '=', staff.id).execute();
  });
  return staff;
}

export async function findInQueue(staff: TestClient, post: PostReference) {
  const { items } = await staff.call(moderationRoutes.listQueue, { query: {} });
  return items.find(({ id }) => id === post.id);
}

export async function openSocket(serverUrl: string, options?: ClientOptions) {
  const socket = new WebSocket(serverUrl + LIVE_PATH, options);
  onTestFinished(() => socket.terminate());
  const messages: ServerMessage[] = [];
  socket.on('message', (data) =>
    messages.push(serverMessageSchema.parse(JSON.parse(String(data)))),
  );
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');

  async function takeMessage() {
    await expect.poll(() => messages.length, { interval: 5 }).toBeGreaterThan(0);
    return messages.shift();
  }
  return { socket, messages, closeCode, takeMessage };
}

export async function requestSubscription(
  serverUrl: string,
  { token }: { token: string },
  thread: PostReference,
  options?: ClientOptions,
) {
  const connection = await openSocket(serverUrl, options);
  connection.socket.send(JSON.stringify({ type: 'subscribe', token, threadId: thread.id }));
  return connection;
}

export async function subscribeToThread(...args: Parameters<typeof requestSubscription>) {
  const connection = await requestSubscription(...args);
  expect(await connection.takeMessage()).toEqual({ type: 'subscribed' });
  return connection;
}
