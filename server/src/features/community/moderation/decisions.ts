import type { Instant } from '@stillpond/contract/fields';

import { type ChangeContext, writeAuditEntry } from '../../../platform/admin/auditLog';
import { ApiError } from '../../../platform/errors';
import { matchType, type PostRow } from '../postRecords';
import { erasePost, lockPost } from '../writing';

/** `reviewedEditedAt` identifies the text that the facilitator read. Undefined skips the check. */
export async function restorePost(
  context: ChangeContext,
  postId: string,
  reviewedEditedAt: Instant | null | undefined,
): Promise<void> {
  const { db } = context;
  const post = await lockPost(db, postId);
  const editedAt = post.editedAt?.toISOString() ?? null;
  if (reviewedEditedAt !== undefined && reviewedEditedAt !== editedAt) {
    throw new ApiError('edit_conflict', 'The author has just edited this. Please read it again.');
  }
  await db
    .updateTable('posts')
    .set({ status: 'visible', flaggedAt: null, heldWords: [] })
    .where('id', '=', postId)
    .execute();
  await db
    .updateTable('reports')
    .set({ dismissed: true, note: '', postText: '' })
    .where('postId', '=', postId)
    .execute();
  await auditPostChange(context, post.status === 'hidden' ? 'restored' : 'kept', post);
}

export async function removePost(context: ChangeContext, postId: string): Promise<void> {
  const post = await lockPost(context.db, postId);
  await erasePost(context.db, postId);
  await auditPostChange(context, 'removed', post);
}

export async function setPinned(
  context: ChangeContext,
  threadId: string,
  pinned: boolean,
): Promise<void> {
  const thread = await lockPost(context.db, threadId, matchType('thread'));
  await context.db.updateTable('posts').set({ pinned }).where('id', '=', threadId).execute();
  await auditPostChange(context, pinned ? 'pinned' : 'unpinned', thread);
}

/** The entry has no label, because it outlives the post and its author's account. */
export function auditPostChange(
  context: ChangeContext,
  action: string,
  post: PostRow,
): Promise<void> {
  const noun = post.threadId === null ? 'thread' : 'reply';
  return writeAuditEntry(context, { action, noun, label: '' });
}
