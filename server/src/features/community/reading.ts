import type { Reply, Thread } from '@stillpond/contract/records/community';
import type { FeedQuery } from '@stillpond/contract/routes/community';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../platform/database/database';
import { type Page, toPage } from '../../platform/http/paging';
import {
  createMissingPostError,
  matchType,
  type PostDetails,
  type PostType,
  selectPosts,
  toReply,
  toThread,
} from './postRecords';
import { matchVisiblePosts, type Viewer } from './visibility';

export const FEED_PAGE_SIZE = 20;
export const REPLY_PAGE_SIZE = 100;

export function getVisiblePost(
  db: Database,
  viewer: Viewer,
  type: PostType,
  postId: string,
): Promise<PostDetails> {
  return selectPosts(db)
    .where('id', '=', postId)
    .where(matchType(type))
    .where(matchVisiblePosts(viewer))
    .executeTakeFirstOrThrow(createMissingPostError);
}

export async function listThreads(
  db: Database,
  viewer: Viewer,
  { audience, cursor }: FeedQuery,
): Promise<Page<Thread>> {
  const audienceConditions = {
    everyone: sql<SqlBool>`group_id is null`,
    group: sql<SqlBool>`group_id = ${viewer.groupId}`,
  };
  const conditions = audience ? [audienceConditions[audience]] : Object.values(audienceConditions);
  // Each audience has an index of its own, which one scan with `or` could not use in order.
  const scans = conditions.map((condition) => selectThreadIds(db, viewer, condition, cursor));
  const rows = await selectPosts(db)
    .where(sql<SqlBool>`id = any(array(${sql.join(scans, sql` union all `)}))`)
    .orderBy('position', 'desc')
    .limit(FEED_PAGE_SIZE + 1)
    .execute();
  return toPage(rows, FEED_PAGE_SIZE, toThread);
}

export async function listReplies(
  db: Database,
  viewer: Viewer,
  threadId: string,
  cursor = '0',
): Promise<Page<Reply>> {
  await getVisiblePost(db, viewer, 'thread', threadId);
  const rows = await selectPosts(db)
    .where('threadId', '=', threadId)
    .where('position', '>', Number(cursor))
    .where(matchVisiblePosts(viewer))
    .orderBy('position')
    .limit(REPLY_PAGE_SIZE + 1)
    .execute();
  return toPage(rows, REPLY_PAGE_SIZE, toReply);
}

function selectThreadIds(
  db: Database,
  viewer: Viewer,
  audienceCondition: Expression<SqlBool>,
  cursor: string | undefined,
): Expression<unknown> {
  return db
    .selectFrom('posts')
    .select('id')
    .where(matchType('thread'))
    .where(audienceCondition)
    .where(matchVisiblePosts(viewer))
    .$if(cursor !== undefined, (query) => query.where('position', '<', Number(cursor)))
    .orderBy('position', 'desc')
    .limit(FEED_PAGE_SIZE + 1);
}
