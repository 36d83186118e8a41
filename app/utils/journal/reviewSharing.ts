import type { SurveyResponse } from '@stillpond/contract/records/personal';
import { revisionSchema, type Synced } from '@stillpond/contract/records/synced';
import { reviewRoutes, type ShareStatus } from '@stillpond/contract/routes/reviews';
import { z } from 'zod';

import type { RunKey } from '../../types/journal';
import type { CurrentCourse } from '../currentCourse';
import { isCurrentRun } from './runs';

/** This phone's last request about one review. */
export const shareReceiptSchema = z.object({
  revision: revisionSchema,
  memberId: z.string().nullable(),
  /** Null until the server responds. The request may have arrived all the same. */
  status: reviewRoutes.share.response.shape.status.nullable(),
});
export type ShareReceipt = z.infer<typeof shareReceiptSchema>;

/** `sharing` and `withdrawing` mean that a request is due. */
export type ShareState = ShareStatus | 'sharing' | 'withdrawing';

interface ShareContext {
  receipt: ShareReceipt | undefined;
  current: CurrentCourse | null;
  memberId: string | null;
}

/** The group comes from the access code, so an earlier run's reviews are not its teacher's. */
export function canShareRun(runKey: RunKey, current: CurrentCourse | null): boolean {
  return Boolean(current?.group) && isCurrentRun(runKey, current);
}

/** Returns null when there is nothing to send and nothing to report. */
export function getShareState(
  review: Synced<SurveyResponse>,
  { receipt: lastReceipt, current, memberId }: ShareContext,
): ShareState | null {
  // Everyone's review of one week has the same id, so the receipt may be another member's.
  const receipt = [null, memberId].includes(lastReceipt?.memberId ?? null)
    ? lastReceipt
    : undefined;
  const isCounted = receipt?.status === 'counted';
  if (!review.shared || review.deleted) {
    if (!receipt || receipt.status === 'notShared') {
      return null;
    }
    return isCounted ? 'counted' : 'withdrawing';
  }

  // Sending a guest's review again as the member stops the server from counting them twice.
  const isUpToDate =
    receipt?.memberId === memberId && (isCounted || receipt.revision === review.revision);
  if (isUpToDate && receipt.status !== null) {
    return receipt.status;
  }
  return canShareRun(review, current) ? 'sharing' : (receipt?.status ?? null);
}
