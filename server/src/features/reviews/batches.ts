import { OBSTACLES } from '@stillpond/contract/records/personal';
import type { WeekSummary } from '@stillpond/contract/routes/admin/overview';
import { SHARE_BATCH_SIZE } from '@stillpond/contract/routes/reviews';
import { groupBy, sumBy } from 'es-toolkit';
import type { Selectable } from 'kysely';

import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';

type Batch = Selectable<DB['shareBatches']>;

/**
 * Replaces a week's pending shares with their sums, once there are enough. A batch is never
 * recomputed, because the difference would be one person's answer.
 */
export async function closeFullBatch(db: Database, groupId: string, week: number): Promise<void> {
  const shares = await db
    .selectFrom('pendingShares')
    .selectAll()
    .where('groupId', '=', groupId)
    .where('week', '=', week)
    .forUpdate()
    .execute();
  if (shares.length < SHARE_BATCH_SIZE) {
    return;
  }

  const batch: Batch = {
    groupId,
    week,
    daysPractisedSum: sumBy(shares, (share) => share.daysPractised),
    easeSum: sumBy(shares, (share) => share.ease),
    // Sorted, so that the order does not show which obstacles one person chose together.
    obstacles: shares.flatMap((share) => share.obstacles).sort(),
  };
  const sharers = shares.map(({ installId, memberId }) => ({ groupId, week, installId, memberId }));
  const shareIds = shares.map(({ id }) => id);
  await db.insertInto('shareBatches').values(batch).execute();
  await db.insertInto('countedSharers').values(sharers).execute();
  await db.deleteFrom('pendingShares').where('id', 'in', shareIds).execute();
}

/** The console's only view of shared reviews. It reads closed batches and nothing else. */
export async function listWeekSummaries(db: Database, groupId: string): Promise<WeekSummary[]> {
  const batches = await db
    .selectFrom('shareBatches')
    .selectAll()
    .where('groupId', '=', groupId)
    .orderBy('week')
    .execute();
  return Object.entries(groupBy(batches, (batch) => batch.week)).map(([week, weekBatches]) =>
    summarizeWeek(Number(week), weekBatches),
  );
}

function summarizeWeek(week: number, batches: Batch[]): WeekSummary {
  const shareCount = batches.length * SHARE_BATCH_SIZE;
  const chosenObstacles = batches.flatMap((batch) => batch.obstacles);
  const obstacles = OBSTACLES.map((obstacle) => ({
    obstacle,
    count: chosenObstacles.filter((chosen) => chosen === obstacle).length,
  }));
  return {
    week,
    shareCount,
    averageDaysPractised: sumBy(batches, (batch) => batch.daysPractisedSum) / shareCount,
    averageEase: sumBy(batches, (batch) => batch.easeSum) / shareCount,
    obstacles: obstacles.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count),
  };
}
