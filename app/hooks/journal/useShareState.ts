import { useReviewShareStore } from '../../stores/journal/reviewShareStore';
import { surveyStore } from '../../stores/recordStores';
import { useSessionStore } from '../../stores/sessionStore';
import { getShareState, type ShareState } from '../../utils/journal/reviewSharing';
import { useCurrentCourse } from '../useCurrentCourse';
import { useRecord } from '../useRecords';

export function useShareState(reviewId: string): ShareState | null {
  const { record: review } = useRecord(surveyStore, reviewId);
  const receipt = useReviewShareStore((state) => state.receipts[reviewId]);
  const memberId = useSessionStore((session) => session.member?.id ?? null);
  const current = useCurrentCourse();
  return review ? getShareState(review, { receipt, memberId, current }) : null;
}
