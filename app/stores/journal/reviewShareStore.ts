import type { SurveyResponse } from '@stillpond/contract/records/personal';
import type { Synced } from '@stillpond/contract/records/synced';
import { getSurveyId } from '@stillpond/contract/rules/recordIds';
import { z } from 'zod';
import { create } from 'zustand';

import { runInBackground } from '../../services/crashService';
import { shareReview, withdrawReview } from '../../services/journal/reviewService';
import { openStoredValue } from '../../services/storage/appStorage';
import {
  getShareState,
  type ShareReceipt,
  shareReceiptSchema,
} from '../../utils/journal/reviewSharing';
import { createTaskQueue } from '../../utils/taskQueue';
import { getCurrentCourse } from '../currentCourse';
import { useNetworkStore } from '../networkStore';
import { transferGuestRecords, getRecordScope } from '../records/recordScopeStore';
import { profileStore } from '../recordStores';
import { useSessionStore } from '../sessionStore';

interface ReviewShareState {
  /** Keyed by review id. */
  receipts: Record<string, ShareReceipt>;
}

const storedReceipts = openStoredValue('shareReceipts', z.record(z.string(), shareReceiptSchema));
const enqueueTask = createTaskQueue();

export const useReviewShareStore = create<ReviewShareState>(() => ({ receipts: {} }));

export async function loadShareReceipts(): Promise<void> {
  useReviewShareStore.setState({ receipts: (await storedReceipts.read()) ?? {} });
}

async function saveReceipt(reviewId: string, receipt: ShareReceipt): Promise<void> {
  const receipts = { ...useReviewShareStore.getState().receipts, [reviewId]: receipt };
  await storedReceipts.write(receipts);
  useReviewShareStore.setState({ receipts });
}

async function sendDueRequest(review: Synced<SurveyResponse>): Promise<void> {
  const { id, courseId, revision } = review;
  const memberId = useSessionStore.getState().member?.id ?? null;
  const receipt = useReviewShareStore.getState().receipts[id];
  const state = getShareState(review, { receipt, memberId, current: getCurrentCourse() });
  if (courseId === null || (state !== 'sharing' && state !== 'withdrawing')) {
    return;
  }
  // Written first, so that a share whose response is lost can still be withdrawn.
  await saveReceipt(id, { revision, memberId, status: null });
  const sendRequest = state === 'sharing' ? shareReview : withdrawReview;
  const status = await sendRequest({ ...review, courseId });
  await saveReceipt(id, { revision, memberId, status });
}

/** The reviews that can have a request due. Reading by id keeps the launch from listing all keys. */
function listCandidateIds(): Set<string> {
  const ids = new Set(Object.keys(useReviewShareStore.getState().receipts));
  const current = getCurrentCourse();
  if (current?.group) {
    for (let week = 1; week <= current.course.weeks; week += 1) {
      ids.add(getSurveyId({ courseId: current.course.id, run: current.run, week }));
    }
  }
  return ids;
}

/** Reads the replica and not `surveyStore`, because a deleted review must be withdrawn too. */
async function sendDueRequests(): Promise<void> {
  await transferGuestRecords();
  await profileStore.load();
  const scope = getRecordScope();
  for (const id of listCandidateIds()) {
    // The person may have stopped sharing, or signed out, during the previous request.
    const review = await scope.replicas.surveys.read(id);
    if (review && scope === getRecordScope()) {
      await sendDueRequest(review);
    }
  }
}

/** Makes the server match each review's `shared` field. What fails stays due for the next call. */
export function syncReviewShares(): void {
  if (useNetworkStore.getState().isOnline && useSessionStore.getState().access === 'granted') {
    runInBackground(enqueueTask(sendDueRequests), 'syncReviewShares');
  }
}
