import { surveyResponseSchema } from '@stillpond/contract/records/personal';
import { z } from 'zod';

import { i18n } from '../../configs/i18n';
import type { RunWeek } from '../../types/journal';
import { journalTextSchema } from './journalText';

const { courseId, run, week, daysPractised, ease, obstacles } = surveyResponseSchema.shape;

/** Accepts an unanswered `ease` and a `comment` of any length. */
export const reviewDraftSchema = z.object({
  courseId: courseId.unwrap(),
  run: run.unwrap(),
  week,
  daysPractised,
  ease: ease.nullable(),
  obstacles: obstacles.unwrap(),
  comment: z.string(),
  shared: z.boolean(),
});
export type ReviewValues = z.infer<typeof reviewDraftSchema>;

export const reviewFormSchema = reviewDraftSchema.extend({
  ease: ease.nullable().pipe(z.number({ error: () => i18n.t('journal:reviews.easeError') })),
  comment: journalTextSchema,
});
export type ValidReviewValues = z.output<typeof reviewFormSchema>;

export function createBlankReview(runWeek: RunWeek, loggedDayCount: number): ReviewValues {
  return {
    ...runWeek,
    daysPractised: loggedDayCount,
    ease: null,
    obstacles: [],
    comment: '',
    shared: false,
  };
}
