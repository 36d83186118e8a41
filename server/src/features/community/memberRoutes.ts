import { replyRoutes, safetyRoutes, threadRoutes } from '@stillpond/contract/routes/community';

import type { MemberCaller } from '../../platform/auth/callers';
import { HOUR_MS } from '../../platform/clock';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { consumeAttempt, type Throttle } from '../../platform/throttle';
import { blockMember, listBlockedMembers, unblockMember } from './blocks';
import { createReply, createThread, deleteOwnPost, editOwnPost } from './memberPosts';
import { toReply, toThread } from './postRecords';
import { getVisiblePost, listReplies, listThreads } from './reading';
import { reportPost } from './reports';
import type { PostContext } from './reviewQueue';
import { toViewer, type Viewer } from './visibility';

/** Counts threads, replies and edits together. */
export const POST_THROTTLE: Throttle = { name: 'post', limit: 120, windowMs: HOUR_MS };
const REPORT_THROTTLE: Throttle = { name: 'report', limit: 60, windowMs: HOUR_MS };

export function registerMemberRoutes(server: Server): void {
  registerThreadRoutes(server);
  registerReplyRoutes(server);
  registerSafetyRoutes(server);
}

function registerThreadRoutes(server: Server): void {
  const { db } = server;

  registerRoute(server, threadRoutes.list, ({ caller, query }) =>
    listThreads(db, toViewer(caller), query),
  );
  registerRoute(server, threadRoutes.get, ({ caller, params }) =>
    getVisiblePost(db, toViewer(caller), 'thread', params.id).then(toThread),
  );
  registerRoute(server, threadRoutes.create, ({ caller, body }) =>
    runThrottled(server, caller, POST_THROTTLE, (context, author) =>
      createThread(context, author, body),
    ),
  );
  registerRoute(server, threadRoutes.update, ({ caller, params, body }) =>
    runThrottled(server, caller, POST_THROTTLE, (context, author) =>
      editOwnPost(context, author, { type: 'thread', id: params.id }, body).then(toThread),
    ),
  );
  registerRoute(server, threadRoutes.remove, async ({ caller, params }) => {
    await deleteOwnPost(db, toViewer(caller), { type: 'thread', id: params.id });
    return {};
  });
}

function registerReplyRoutes(server: Server): void {
  const { db } = server;

  registerRoute(server, replyRoutes.list, ({ caller, params, query }) =>
    listReplies(db, toViewer(caller), params.id, query.cursor),
  );
  registerRoute(server, replyRoutes.create, ({ caller, params, body }) =>
    runThrottled(server, caller, POST_THROTTLE, (context, author) =>
      createReply(context, author, params.id, body),
    ),
  );
  registerRoute(server, replyRoutes.update, ({ caller, params, body }) =>
    runThrottled(server, caller, POST_THROTTLE, (context, author) =>
      editOwnPost(context, author, { type: 'reply', id: params.id }, body).then(toReply),
    ),
  );
  registerRoute(server, replyRoutes.remove, async ({ caller, params }) => {
    await deleteOwnPost(db, toViewer(caller), { type: 'reply', id: params.id });
    return {};
  });
}

function registerSafetyRoutes(server: Server): void {
  const { db, clock } = server;

  registerRoute(server, safetyRoutes.acceptGuidelines, async ({ caller }) => {
    await db
      .updateTable('members')
      .set({ guidelinesAcceptedAt: clock.now() })
      .where('id', '=', caller.member.id)
      .where('guidelinesAcceptedAt', 'is', null)
      .execute();
    return {};
  });
  registerRoute(server, safetyRoutes.report, async ({ caller, body }) => {
    await runThrottled(server, caller, REPORT_THROTTLE, (context, reporter) =>
      reportPost(context, reporter, body),
    );
    return {};
  });
  registerRoute(server, safetyRoutes.listBlocks, async ({ caller }) => ({
    items: await listBlockedMembers(db, caller.member.id),
  }));
  registerRoute(server, safetyRoutes.block, async ({ caller, params }) => {
    await blockMember(db, caller.member.id, params.id);
    return {};
  });
  registerRoute(server, safetyRoutes.unblock, async ({ caller, params }) => {
    await unblockMember(db, caller.member.id, params.id);
    return {};
  });
}

/** Counts one attempt by `caller`, then runs `write` in a transaction. */
async function runThrottled<Result>(
  { db, clock, config }: Server,
  caller: MemberCaller,
  throttle: Throttle,
  write: (context: PostContext, viewer: Viewer) => Promise<Result>,
): Promise<Result> {
  await consumeAttempt({ db, clock }, throttle, caller.member.id);
  return db
    .transaction()
    .execute((transaction) => write({ db: transaction, clock, config }, toViewer(caller)));
}
