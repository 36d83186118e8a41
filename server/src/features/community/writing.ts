import { randomUUID } from 'node:crypto';

import type { PostChanges } from '@stillpond/contract/routes/posting';
import type { Expression, SqlBool } from 'kysely';

import type { Database } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import { createMissingPostError, getPostText, type PostRow } from './postRecords';
import { hidePost, type PostContext } from './reviewQueue';
import { findListedWords } from './wordList';

interface NewPost extends Partial<Pick<PostRow, 'threadId' | 'authorId' | 'staffId' | 'title'>> {
  id?: string | null;
  groupId: string | null;
  body: string;
}

/** Serialises the writers of one post. Lock a thread before any of its replies. */
export function lockPost(
  db: Database,
  postId: string,
  ...conditions: Expression<SqlBool>[]
): Promise<PostRow> {
  return db
    .selectFrom('posts')
    .selectAll()
    .where('id', '=', postId)
    .where('status', '<>', 'deleted')
    .where((eb) => eb.and(conditions))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createMissingPostError);
}

/** Returns the post's id. If its author has used that id before, this updates the same post. */
export async function createPost(context: PostContext, newPost: NewPost): Promise<string> {
  const { db, clock } = context;
  const id = newPost.id ?? randomUUID();
  const insertedPost = await db
    .insertInto('posts')
    .values({ ...newPost, id, byFacilitator: Boolean(newPost.staffId), createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  await (insertedPost ? applyWordList(context, insertedPost) : repeatPost(context, id, newPost));
  return id;
}

/** `post` must be locked. A hidden post stays hidden until a facilitator has reviewed it. */
export async function editPost(
  context: PostContext,
  post: PostRow,
  changes: PostChanges,
): Promise<void> {
  const { db, clock } = context;
  const title = post.threadId === null ? (changes.title ?? post.title) : '';
  const body = changes.body ?? post.body;
  if (title === post.title && body === post.body) {
    return;
  }

  await db
    .updateTable('posts')
    .set({ title, body, editedAt: clock.now() })
    .where('id', '=', post.id)
    .execute();
  // The dismissal was of the earlier text, so its reporters may report this one.
  await db
    .deleteFrom('reports')
    .where('postId', '=', post.id)
    .where('dismissed', '=', true)
    .execute();
  await applyWordList(context, { ...post, title, body });
}

/** Erases the text, author and reports of a locked post and of its replies. */
export async function erasePost(db: Database, postId: string): Promise<void> {
  const postIds = db
    .selectFrom('posts')
    .select('id')
    .where((eb) => eb.or({ id: postId, threadId: postId }));
  await db
    .updateTable('posts')
    .set({ status: 'deleted', title: '', body: '', authorId: null, flaggedAt: null, heldWords: [] })
    .where('id', 'in', postIds)
    .execute();
  await db.deleteFrom('reports').where('postId', 'in', postIds).execute();
}

/** Handles the retry of a request whose response was lost. The author may have changed it since. */
async function repeatPost(context: PostContext, postId: string, newPost: NewPost): Promise<void> {
  const { threadId = null, authorId = null, staffId = null, groupId } = newPost;
  const post = await context.db
    .selectFrom('posts')
    .selectAll()
    .where((eb) => eb.and({ id: postId, threadId, authorId, staffId }))
    .where('status', '<>', 'deleted')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createAlreadyPostedError);
  if (post.groupId !== groupId) {
    await changeAudience(context.db, postId, groupId);
  }
  await editPost(context, post, newPost);
}

/** Refused once there are replies, since they were written for the first audience. */
async function changeAudience(
  db: Database,
  threadId: string,
  groupId: string | null,
): Promise<void> {
  const reply = await db
    .selectFrom('posts')
    .select('id')
    .where('threadId', '=', threadId)
    .limit(1)
    .executeTakeFirst();
  if (reply) {
    throw createAlreadyPostedError();
  }
  await db.updateTable('posts').set({ groupId }).where('id', '=', threadId).execute();
}

async function applyWordList(context: PostContext, post: PostRow): Promise<void> {
  if (post.byFacilitator) {
    return;
  }
  const heldWords = await findListedWords(context.db, getPostText(post));
  if (heldWords.length === 0) {
    return;
  }
  await context.db.updateTable('posts').set({ heldWords }).where('id', '=', post.id).execute();
  await hidePost(context, post, 'wordList');
}

function createAlreadyPostedError(): ApiError {
  const advice = 'Sending it again will post it as new.';
  return new ApiError(
    'already_exists',
    `Your earlier try did arrive, and cannot be updated. ${advice}`,
  );
}
