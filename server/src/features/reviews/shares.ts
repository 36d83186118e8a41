import type { ReviewKey, SharedReview, ShareStatus } from '@stillpond/contract/routes/reviews';
import { addDays, getLocalDay } from '@stillpond/contract/rules/days';
import { uniq } from 'es-toolkit';

import type { Database } from '../../platform/database/database';
import { closeFullBatch } from './batches';
import { matchSharer, type Sharer } from './sharers';

/** Counted from a group's first class. The longest course, with all its breaks, has ended by then. */
const SHARER_RETENTION_DAYS = 180;

interface ShareContext {
  /** A transaction. */
  db: Database;
  sharer: Sharer;
  /** The group of the sharer's access code. */
  groupId: string | null;
}

export async function shareReview(
  context: ShareContext & { now: Date },
  review: SharedReview,
): Promise<ShareStatus> {
  const { db, sharer, now } = context;
  const { courseId, week, daysPractised, ease, obstacles } = review;
  const group = await lockGroup(context, courseId);
  if (!group || group.startDate < getRetentionStartDate(now)) {
    return 'notShared';
  }

  const key = { groupId: group.id, week };
  await deletePendingShares(context, review);
  if (await claimCountedShare(context, key)) {
    return 'counted';
  }

  await db
    .insertInto('pendingShares')
    .values({ ...key, ...sharer, daysPractised, ease, obstacles: uniq(obstacles) })
    .execute();
  await closeFullBatch(db, group.id, week);
  return (await claimCountedShare(context, key)) ? 'counted' : 'pending';
}

export async function withdrawReview(
  context: ShareContext,
  review: ReviewKey,
): Promise<ShareStatus> {
  const group = await lockGroup(context, review.courseId);
  await deletePendingShares(context, review);
  if (!group) {
    return 'notShared';
  }
  const key = { groupId: group.id, week: review.week };
  return (await claimCountedShare(context, key)) ? 'counted' : 'notShared';
}

/** Leaves only the anonymous batches of groups that no longer accept shares. */
export async function deleteExpiredSharers(db: Database, now: Date): Promise<void> {
  const groupIds = db
    .selectFrom('groups')
    .select('id')
    .where('startDate', '<', getRetentionStartDate(now));
  await db.deleteFrom('pendingShares').where('groupId', 'in', groupIds).execute();
  await db.deleteFrom('countedSharers').where('groupId', 'in', groupIds).execute();
}

function getRetentionStartDate(now: Date): string {
  return addDays(getLocalDay(now), -SHARER_RETENTION_DAYS);
}

/** The row lock serialises a group's shares, so that a batch closes at exactly its size. */
function lockGroup(
  { db, groupId }: ShareContext,
  courseId: string,
): Promise<{ id: string; startDate: string } | undefined> {
  return db
    .selectFrom('groups')
    .select(['id', 'startDate'])
    .where('id', '=', groupId)
    .where('courseId', '=', courseId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Covers every group of the course, because the sharer may have changed code since sharing. */
async function deletePendingShares(
  { db, sharer }: ShareContext,
  { courseId, week }: ReviewKey,
): Promise<void> {
  await db
    .deleteFrom('pendingShares')
    .where('groupId', 'in', db.selectFrom('groups').select('id').where('courseId', '=', courseId))
    .where('week', '=', week)
    .where(matchSharer(sharer))
    .execute();
}

/**
 * Returns whether the sharer is already in a batch. A member takes over the row that they left as
 * a guest, so that it still matches after they sign out of that install.
 */
async function claimCountedShare(
  { db, sharer }: ShareContext,
  key: { groupId: string; week: number },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('countedSharers')
    .set((eb) => ({ memberId: eb.fn.coalesce('memberId', eb.val(sharer.memberId)) }))
    .where((eb) => eb.and(key))
    .where(matchSharer(sharer))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
