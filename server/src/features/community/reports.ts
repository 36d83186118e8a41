import { type ReportReason, REPORTS_TO_HIDE } from '@stillpond/contract/records/community';
import type { NewReport } from '@stillpond/contract/routes/community';

import { mailStaff, type StaffAlert } from '../staff/mailStaff';
import { getPostText, matchType } from './postRecords';
import { flagPost, hidePost, type PostContext, REPORT_QUEUE_PATH } from './reviewQueue';
import { matchAudience, type Viewer } from './visibility';
import { lockPost } from './writing';

const URGENT_REASON: ReportReason = 'risk';

const URGENT_ALERT: StaffAlert = {
  subject: 'Someone in the community may be at risk',
  text: 'A member is worried about the safety of someone in the community. Please read the post:',
  consolePath: REPORT_QUEUE_PATH,
};

/**
 * A report returns nothing of the post, so it is accepted for one that has just been hidden, or
 * whose author the reporter has just blocked.
 */
export async function reportPost(
  context: PostContext,
  reporter: Viewer,
  { targetType, targetId, reason, note }: NewReport,
): Promise<void> {
  const { db, clock } = context;
  const post = await lockPost(db, targetId, matchType(targetType), matchAudience(reporter));
  const insertedReport = await db
    .insertInto('reports')
    .values({
      postId: post.id,
      reporterId: reporter.memberId,
      reason: reason ?? '',
      note: note ?? '',
      postText: getPostText(post),
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('postId')
    .executeTakeFirst();
  if (!insertedReport) {
    return;
  }

  await flagPost(context, post.id);
  const openReports = await db
    .selectFrom('reports')
    .select('reason')
    .where('postId', '=', post.id)
    .where('dismissed', '=', false)
    .execute();
  if (openReports.length >= REPORTS_TO_HIDE) {
    await hidePost(context, post, 'reports');
  }

  const urgentReports = openReports.filter((report) => report.reason === URGENT_REASON);
  if (reason === URGENT_REASON && urgentReports.length === 1) {
    await mailStaff(context, URGENT_ALERT);
  }
}
