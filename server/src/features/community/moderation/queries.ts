import type { AdminPage } from '@stillpond/contract/routes/admin/list';
import type { ModeratedPost } from '@stillpond/contract/routes/admin/threads';
import { type SelectQueryBuilder, sql } from 'kysely';

import { fetchPage, type ListQuery, matchValue } from '../../../platform/admin/listing';
import type { Database } from '../../../platform/database/database';
import type { DB } from '../../../platform/database/schema';
import {
  createMissingPostError,
  getPostText,
  getThreadId,
  matchType,
  type PostDetails,
  type PostType,
  selectPosts,
  toPostFields,
} from '../postRecords';

interface ModeratedRow extends PostDetails {
  threadTitle: string;
  threadExcerpt: string | null;
  groupName: string | null;
  authorSuspended: boolean;
  reports: { reason: string; note: string; postText: string }[];
}

const THREAD_TITLE = sql<string>`coalesce(
  (select thread.title from posts as thread where thread.id = posts.thread_id), posts.title
)`;

const THREAD_EXCERPT = sql<string | null>`(
  select left(thread.body, 300) || case when length(thread.body) > 300 then '…' else '' end
  from posts as thread where thread.id = posts.thread_id
)`;

const GROUP_NAME = sql<string | null>`(select name from groups where groups.id = posts.group_id)`;

const AUTHOR_SUSPENDED = sql<boolean>`(
  select suspended_at from members where members.id = posts.author_id
) is not null`;

const OPEN_REPORTS = sql<ModeratedRow['reports']>`to_json(array(
  select json_build_object('reason', reason, 'note', note, 'postText', post_text)
  from reports where reports.post_id = posts.id and not dismissed
  order by reports.created_at
))`;

export function listQueue(db: Database, query: ListQuery): Promise<AdminPage<ModeratedPost>> {
  const rows = selectModeratedPosts(db).where('flaggedAt', 'is not', null);
  const searchColumns = ['threadTitle', 'body', 'authorName'];
  return fetchPage(db, { rows, query, searchColumns }, toModeratedPost);
}

export function listModeratedThreads(
  db: Database,
  query: ListQuery & { groupId?: string },
): Promise<AdminPage<ModeratedPost>> {
  const rows = selectModeratedPosts(db).where(matchType('thread'));
  const searchColumns = ['title', 'body', 'authorName'];
  const conditions = [matchValue('groupId', query.groupId)];
  return fetchPage(db, { rows, query, searchColumns, conditions }, toModeratedPost);
}

export async function getModeratedPost(
  db: Database,
  type: PostType,
  postId: string,
): Promise<ModeratedPost> {
  const row = await selectModeratedPosts(db)
    .where('id', '=', postId)
    .where(matchType(type))
    .executeTakeFirstOrThrow(createMissingPostError);
  return toModeratedPost(row);
}

export async function listModeratedReplies(
  db: Database,
  threadId: string,
): Promise<ModeratedPost[]> {
  const rows = await selectModeratedPosts(db)
    .where('threadId', '=', threadId)
    .orderBy('position')
    .execute();
  return rows.map(toModeratedPost);
}

function selectModeratedPosts(db: Database): SelectQueryBuilder<DB, 'posts', ModeratedRow> {
  return selectPosts(db)
    .select([
      THREAD_TITLE.as('threadTitle'),
      THREAD_EXCERPT.as('threadExcerpt'),
      GROUP_NAME.as('groupName'),
      AUTHOR_SUSPENDED.as('authorSuspended'),
      OPEN_REPORTS.as('reports'),
    ])
    .where('status', '<>', 'deleted');
}

function toModeratedPost(row: ModeratedRow): ModeratedPost {
  return {
    ...toPostFields(row),
    threadId: getThreadId(row),
    threadTitle: row.threadTitle,
    threadExcerpt: row.threadExcerpt,
    groupName: row.groupName,
    pinned: row.pinned,
    replyCount: row.replyCount,
    authorSuspended: row.authorSuspended,
    flaggedAt: row.flaggedAt?.toISOString() ?? null,
    heldWords: row.heldWords,
    reports: row.reports.map(({ reason, note, postText }) => ({
      reason,
      note,
      earlierText: postText === getPostText(row) ? null : postText,
    })),
  };
}
