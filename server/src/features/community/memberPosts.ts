import type { Reply, Thread } from '@stillpond/contract/records/community';
import type { NewReply, NewThread } from '@stillpond/contract/routes/community';
import type { PostChanges } from '@stillpond/contract/routes/posting';

import type { Database } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import {
  matchType,
  type PostDetails,
  type PostRow,
  type PostType,
  toReply,
  toThread,
} from './postRecords';
import { getVisiblePost } from './reading';
import type { PostContext } from './reviewQueue';
import { matchVisiblePosts, type Viewer } from './visibility';
import { createPost, editPost, erasePost, lockPost } from './writing';

interface PostReference {
  type: PostType;
  id: string;
}

export async function createThread(
  context: PostContext,
  author: Viewer,
  { audience, ...fields }: NewThread,
): Promise<Thread> {
  if (audience === 'group' && author.groupId === null) {
    const message = 'Your access code is not part of a group, so this can only be for everyone.';
    throw new ApiError('invalid_request', message, { fields: { audience: message } });
  }
  const groupId = audience === 'group' ? author.groupId : null;
  const id = await createPost(context, { ...fields, groupId, authorId: author.memberId });
  return toThread(await getVisiblePost(context.db, author, 'thread', id));
}

export async function createReply(
  context: PostContext,
  author: Viewer,
  threadId: string,
  fields: NewReply,
): Promise<Reply> {
  const { db } = context;
  const thread = await lockPost(db, threadId, matchType('thread'), matchVisiblePosts(author));
  const id = await createPost(context, {
    ...fields,
    threadId: thread.id,
    groupId: thread.groupId,
    authorId: author.memberId,
  });
  return toReply(await getVisiblePost(db, author, 'reply', id));
}

export async function editOwnPost(
  context: PostContext,
  author: Viewer,
  reference: PostReference,
  changes: PostChanges,
): Promise<PostDetails> {
  await editPost(context, await lockOwnPost(context.db, author, reference), changes);
  return getVisiblePost(context.db, author, reference.type, reference.id);
}

export async function deleteOwnPost(
  db: Database,
  author: Viewer,
  reference: PostReference,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const post = await lockOwnPost(transaction, author, reference);
    await erasePost(transaction, post.id);
  });
}

async function lockOwnPost(
  db: Database,
  author: Viewer,
  { type, id }: PostReference,
): Promise<PostRow> {
  const post = await lockPost(db, id, matchType(type), matchVisiblePosts(author));
  if (post.authorId !== author.memberId) {
    throw new ApiError('forbidden', 'Only its author can change a post.');
  }
  return post;
}
