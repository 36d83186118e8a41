import { staffThreadRoutes } from '@stillpond/contract/routes/admin/threads';

import { runChange } from '../../../platform/admin/auditLog';
import { ApiError } from '../../../platform/errors';
import { registerRoute } from '../../../platform/http/registerRoute';
import type { Server } from '../../../platform/server';
import { matchType } from '../postRecords';
import { createPost, editPost, lockPost } from '../writing';
import { auditPostChange, setPinned } from './decisions';
import { getModeratedPost, listModeratedReplies, listModeratedThreads } from './queries';

export function registerStaffThreadRoutes(server: Server): void {
  const { clock, config } = server;

  registerRoute(server, staffThreadRoutes.list, ({ query }) =>
    listModeratedThreads(server.db, query),
  );

  registerRoute(server, staffThreadRoutes.get, async ({ params }) => ({
    thread: await getModeratedPost(server.db, 'thread', params.id),
    replies: await listModeratedReplies(server.db, params.id),
  }));

  registerRoute(server, staffThreadRoutes.create, ({ caller, body }) =>
    runChange(server, caller, async ({ db }) => {
      const thread = { ...body, groupId: body.groupId ?? null, staffId: caller.id };
      return getModeratedPost(db, 'thread', await createPost({ db, clock, config }, thread));
    }),
  );

  registerRoute(server, staffThreadRoutes.reply, ({ caller, params, body }) =>
    runChange(server, caller, async ({ db }) => {
      const { id: threadId, groupId } = await lockPost(db, params.id, matchType('thread'));
      const reply = { ...body, threadId, groupId, staffId: caller.id };
      return getModeratedPost(db, 'reply', await createPost({ db, clock, config }, reply));
    }),
  );

  registerRoute(server, staffThreadRoutes.setPinned, async ({ caller, params, body }) => {
    await runChange(server, caller, (context) => setPinned(context, params.id, body.pinned));
    return {};
  });

  registerRoute(server, staffThreadRoutes.editPost, ({ caller, params, body }) =>
    runChange(server, caller, async (context) => {
      const post = await lockPost(context.db, params.id);
      if (!post.byFacilitator) {
        throw new ApiError('forbidden', "A member's post can be removed, but not edited.");
      }
      await editPost({ db: context.db, clock, config }, post, body);
      await auditPostChange(context, 'changed', post);
      return {};
    }),
  );
}
