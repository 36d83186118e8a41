import type { Revision } from '@stillpond/contract/records/synced';
import { getSurveyId } from '@stillpond/contract/rules/recordIds';

import { getServices } from '../../services/appServices';
import type { EditorSource, RunWeek } from '../../types/journal';
import { createId } from '../../utils/ids';
import { countLoggedDays } from '../../utils/journal/progress';
import {
  createBlankReview,
  reviewDraftSchema,
  type ReviewValues,
  type ValidReviewValues,
} from '../../utils/journal/reviewForm';
import { getCurrentRunWeek, isInRunWeek } from '../../utils/journal/runs';
import { getCurrentCourse } from '../currentCourse';
import { practiceSessionStore, profileStore, surveyStore } from '../recordStores';
import { reviewDraftStore } from './draftStores';

function createReviewId({ courseId, run, week }: RunWeek): string {
  return courseId === null ? createId() : getSurveyId({ courseId, run, week });
}

/** The fields that `target` omits come from the current week of the current run. */
export async function loadReviewSource(
  target?: Partial<RunWeek>,
): Promise<EditorSource<ReviewValues>> {
  await Promise.all([profileStore.load(), surveyStore.load(), practiceSessionStore.load()]);
  const drafts = await reviewDraftStore.load();
  const reviews = surveyStore.getState().listRecords();
  const sessions = practiceSessionStore.getState().listRecords();

  const runWeek = { ...getCurrentRunWeek(getCurrentCourse()), ...target };
  const review = reviews.find((candidate) => isInRunWeek(candidate, runWeek));
  const values = review ?? createBlankReview(runWeek, countLoggedDays(sessions, runWeek));
  return {
    recordId: review?.id ?? createReviewId(runWeek),
    revision: review?.revision ?? null,
    pristineValues: reviewDraftSchema.parse(values),
    draft: drafts.find((draft) => isInRunWeek(draft.values, runWeek)),
  };
}

export async function saveReview(
  id: string,
  values: ValidReviewValues,
  baseRevision: Revision | null,
): Promise<void> {
  const storedReview = await surveyStore.read(id);
  const submittedAt = storedReview?.submittedAt ?? getServices().clock.now().toISOString();
  await surveyStore.save({ ...values, id, submittedAt }, { baseRevision });
}
