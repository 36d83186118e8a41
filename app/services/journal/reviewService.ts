import type { SurveyResponse } from '@stillpond/contract/records/personal';
import { type ReviewKey, reviewRoutes, type ShareStatus } from '@stillpond/contract/routes/reviews';

import { isKnownObstacle } from '../../utils/journal/reviews';
import { getServices } from '../appServices';

/** Names each field that it sends, so that the review's free text cannot be among them. */
export async function shareReview(review: SurveyResponse & ReviewKey): Promise<ShareStatus> {
  const { courseId, week, daysPractised, ease } = review;
  const obstacles = review.obstacles.filter(isKnownObstacle);
  const body = { courseId, week, daysPractised, ease, obstacles };
  return (await getServices().api.request(reviewRoutes.share, { body })).status;
}

export async function withdrawReview({ courseId, week }: ReviewKey): Promise<ShareStatus> {
  const body = { courseId, week };
  return (await getServices().api.request(reviewRoutes.withdraw, { body })).status;
}
