import {
  type BlockedMember,
  type Post,
  type Reply,
  replySchema,
  type Thread,
  threadSchema,
} from '@stillpond/contract/records/community';
import {
  type NewReport,
  replyRoutes,
  safetyRoutes,
  threadRoutes,
} from '@stillpond/contract/routes/community';

import { FakeServerError } from '../errors';
import type { FakeCaller, FakeServer } from '../FakeServer';
import { createTestId, TEST_NOW } from '../fixtures';
import { registerContactHandlers } from './contact';

const PAGE_SIZE = 3;

function createPostFields() {
  return {
    id: createTestId(),
    authorId: createTestId(),
    authorName: 'Willow',
    authorRole: 'member',
    body: 'Does anyone else drift off?',
    createdAt: TEST_NOW,
    editedAt: null,
    status: 'visible',
    reportCount: 0,
  };
}

function getAuthorFields({ member }: FakeCaller) {
  return { authorId: member!.id, authorName: member!.displayName };
}

function getPage<Item>(items: Item[], cursor = '0') {
  const endIndex = Number(cursor) + PAGE_SIZE;
  const nextCursor = endIndex < items.length ? String(endIndex) : undefined;
  return { items: items.slice(Number(cursor), endIndex), nextCursor };
}

function getPost<Item>(posts: Map<string, Item>, id: string) {
  if (!posts.has(id)) {
    throw new FakeServerError('not_found');
  }
  return posts.get(id)!;
}

/** Returns the state that tests may read and change. */
export function registerCommunityHandlers(server: FakeServer) {
  const threads = new Map<string, Thread>();
  const replies = new Map<string, Reply>();
  const blockedMembers = new Map<string, BlockedMember>();
  const reports: NewReport[] = [];
  const isVisible = ({ authorId }: Post) => !blockedMembers.has(authorId ?? '');

  function saveThread(fields: object = {}) {
    const defaults = { title: 'Sleepy again', audience: 'everyone', pinned: false, replyCount: 0 };
    const thread = threadSchema.parse({ ...createPostFields(), ...defaults, ...fields });
    threads.set(thread.id, thread);
    return thread;
  }

  function saveReply(fields: { threadId: string } & Record<string, unknown>) {
    const reply = replySchema.parse({ ...createPostFields(), ...fields });
    replies.set(reply.id, reply);
    return reply;
  }

  server.handle(threadRoutes.list, ({ query }) => {
    const matches = [...threads.values()].filter(
      (thread) => isVisible(thread) && (query.audience ?? thread.audience) === thread.audience,
    );
    return getPage(matches.reverse(), query.cursor);
  });
  server.handle(threadRoutes.get, ({ params }) => getPost(threads, params.id));
  server.handle(threadRoutes.create, ({ body, caller }) =>
    saveThread({ ...body, ...getAuthorFields(caller) }),
  );
  server.handle(threadRoutes.update, ({ params, body }) =>
    saveThread({ ...getPost(threads, params.id), ...body, editedAt: TEST_NOW }),
  );
  server.handle(threadRoutes.remove, ({ params }) => {
    threads.delete(params.id);
    return {};
  });

  server.handle(replyRoutes.list, ({ params, query }) => {
    const matches = [...replies.values()].filter(({ threadId }) => threadId === params.id);
    return getPage(matches.filter(isVisible), query.cursor);
  });
  server.handle(replyRoutes.create, ({ params, body, caller }) =>
    saveReply({ ...body, ...getAuthorFields(caller), threadId: params.id }),
  );
  server.handle(replyRoutes.update, ({ params, body }) =>
    saveReply({ ...getPost(replies, params.id), ...body, editedAt: TEST_NOW }),
  );
  server.handle(replyRoutes.remove, ({ params }) => {
    replies.delete(params.id);
    return {};
  });

  server.handle(safetyRoutes.acceptGuidelines, ({ caller }) => {
    caller.member = { ...caller.member!, guidelinesAccepted: true };
    return {};
  });
  server.handle(safetyRoutes.report, ({ body }) => {
    reports.push(body);
    return {};
  });
  server.handle(safetyRoutes.listBlocks, () => ({ items: [...blockedMembers.values()] }));
  server.handle(safetyRoutes.block, ({ params: { id } }) => {
    const post = [...threads.values(), ...replies.values()].find(({ authorId }) => authorId === id);
    blockedMembers.set(id, { id, displayName: post!.authorName });
    return {};
  });
  server.handle(safetyRoutes.unblock, ({ params }) => {
    blockedMembers.delete(params.id);
    return {};
  });

  return { threads, replies, reports, saveThread, saveReply, ...registerContactHandlers(server) };
}
