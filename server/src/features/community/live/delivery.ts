import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES } from '@stillpond/contract/routes/live';
import { sql } from 'kysely';

import type { Database } from '../../../platform/database/database';
import { type PostDetails, selectPosts, toReply, toThread } from '../postRecords';
import { matchVisiblePosts, type Viewer } from '../visibility';
import type { PostChange } from './changeListener';
import { broadcastMessage, closeSockets } from './sockets';

export interface Recipient extends Viewer {
  socket: WebSocket;
}

/** Sends the post's current state to those who may see it, and takes it away from the others. */
export async function deliverChange(
  db: Database,
  { postId, isNew }: PostChange,
  recipients: Recipient[],
): Promise<void> {
  const post = await getPostForViewers(db, postId, recipients);
  const excludedMemberIds = new Set(post.excludedMemberIds);
  const included: WebSocket[] = [];
  const excluded: WebSocket[] = [];
  for (const { memberId, socket } of recipients) {
    (excludedMemberIds.has(memberId) ? excluded : included).push(socket);
  }

  if (post.threadId === null) {
    broadcastMessage(included, { type: 'threadSaved', thread: toThread(post) });
    closeSockets(excluded, CLOSE_CODES.threadNotFound);
  } else {
    broadcastMessage(included, { type: 'replySaved', reply: toReply(post) });
    if (!isNew) {
      broadcastMessage(excluded, { type: 'replyRemoved', replyId: postId });
    }
  }
}

/** One query, however many viewers there are. */
function getPostForViewers(
  db: Database,
  postId: string,
  viewers: Viewer[],
): Promise<PostDetails & { excludedMemberIds: string[] }> {
  const memberIds = viewers.map(({ memberId }) => memberId);
  const groupIds = viewers.map(({ groupId }) => groupId);
  const isVisible = matchVisiblePosts({
    memberId: sql`viewer.member_id`,
    groupId: sql`viewer.group_id`,
  });
  const excludedMemberIds = sql<string[]>`array(
    select viewer.member_id
    from unnest(${memberIds}::uuid[], ${groupIds}::uuid[]) as viewer (member_id, group_id)
    where ${isVisible} is not true
  )`;
  return selectPosts(db)
    .select(excludedMemberIds.as('excludedMemberIds'))
    .where('id', '=', postId)
    .executeTakeFirstOrThrow();
}
