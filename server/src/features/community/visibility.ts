import { type Expression, sql, type SqlBool } from 'kysely';

import type { MemberCaller } from '../../platform/auth/callers';

export interface Viewer {
  memberId: string;
  groupId: string | null;
}

/** A viewer's values, or the columns that hold them when one query checks many viewers. */
type ViewerOperands = Viewer | Record<keyof Viewer, Expression<unknown>>;

export function toViewer({ member, code }: MemberCaller): Viewer {
  return { memberId: member.id, groupId: code.groupId };
}

/**
 * The one rule for which rows of `posts` a member may read, by route or by socket. A reply is
 * visible only if its thread is.
 */
export function matchVisiblePosts(viewer: ViewerOperands): Expression<SqlBool> {
  const isThreadShown = sql`(
    select ${matchShown('thread', viewer)} from posts as thread where thread.id = posts.thread_id
  )`;
  return sql`(
    ${matchAudience(viewer)}
    and ${matchShown('posts', viewer)}
    and (posts.thread_id is null or ${isThreadShown})
  )`;
}

/** Matches the posts that were written for everyone or for the viewer's group. */
export function matchAudience({ groupId }: ViewerOperands): Expression<SqlBool> {
  return sql`(posts.group_id is null or posts.group_id = ${groupId})`;
}

function matchShown(alias: string, { memberId }: ViewerOperands): Expression<SqlBool> {
  const post = sql.table(alias);
  return sql`(
    ${post}.status <> 'deleted'
    and (${post}.status = 'visible' or ${post}.author_id = ${memberId})
    and not exists (
      select from blocks where blocker_id = ${memberId} and blocked_id = ${post}.author_id
    )
  )`;
}
