import type { PostFields, Reply, Thread } from '@stillpond/contract/records/community';
import {
  type Expression,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';
import { ApiError } from '../../platform/errors';

export type PostRow = Selectable<DB['posts']>;

export interface PostDetails extends PostRow {
  /** Null once the author's account is deleted. */
  authorName: string | null;
  reportCount: number;
  replyCount: number;
}

export type PostType = 'thread' | 'reply';

const AUTHOR_NAME = sql<string | null>`coalesce(
  (select display_name from members where members.id = posts.author_id),
  (select name from staff where staff.id = posts.staff_id)
)`;

const REPORT_COUNT = sql<number>`(
  select count(*) from reports where reports.post_id = posts.id and not reports.dismissed
)`;

const REPLY_COUNT = sql<number>`(
  select count(*) from posts as reply where reply.thread_id = posts.id and reply.status = 'visible'
)`;

export function selectPosts(db: Database): SelectQueryBuilder<DB, 'posts', PostDetails> {
  return db
    .selectFrom('posts')
    .selectAll('posts')
    .select([
      AUTHOR_NAME.as('authorName'),
      REPORT_COUNT.as('reportCount'),
      REPLY_COUNT.as('replyCount'),
    ]);
}

export function matchType(type: PostType): Expression<SqlBool> {
  return type === 'thread' ? sql`posts.thread_id is null` : sql`posts.thread_id is not null`;
}

/** The same refusal whether the post is unknown, deleted, hidden or another group's. */
export function createMissingPostError(): ApiError {
  return new ApiError('not_found', 'That post is no longer here.');
}

export function getPostText({ title, body }: Pick<PostRow, 'title' | 'body'>): string {
  return title === '' ? body : `${title}\n\n${body}`;
}

export function toPostFields(post: PostDetails): PostFields {
  return {
    id: post.id,
    authorId: post.authorId,
    ...describeAuthor(post),
    body: post.body,
    createdAt: post.createdAt.toISOString(),
    editedAt: post.editedAt?.toISOString() ?? null,
    status: post.status,
    reportCount: post.reportCount,
  };
}

export function toThread(post: PostDetails): Thread {
  return {
    ...toPostFields(post),
    title: post.title,
    audience: post.groupId === null ? 'everyone' : 'group',
    pinned: post.pinned,
    replyCount: post.replyCount,
  };
}

export function toReply(post: PostDetails): Reply {
  return { ...toPostFields(post), threadId: getThreadId(post) };
}

export function getThreadId(post: PostRow): string {
  return post.threadId ?? post.id;
}

function describeAuthor({
  authorName,
  byFacilitator,
}: PostDetails): Pick<PostFields, 'authorName' | 'authorRole'> {
  if (byFacilitator) {
    return { authorName: authorName ?? 'Facilitator', authorRole: 'facilitator' };
  }
  if (authorName === null) {
    return { authorName: 'Former member', authorRole: 'formerMember' };
  }
  return { authorName, authorRole: 'member' };
}
