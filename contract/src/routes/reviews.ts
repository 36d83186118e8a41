import { z } from 'zod';

import { idSchema, weekSchema } from '../fields';
import { LIMITS } from '../limits';
import { OBSTACLES, surveyResponseSchema } from '../records/personal';
import { defineRoute } from '../route';

/** A teacher sees shared figures only as sums over whole batches of this many people. */
export const SHARE_BATCH_SIZE = 5;

const reviewKeySchema = z.object({ courseId: idSchema, week: weekSchema });
export type ReviewKey = z.infer<typeof reviewKeySchema>;

/** Has no field that could carry free text. */
const sharedReviewSchema = reviewKeySchema.extend({
  daysPractised: surveyResponseSchema.shape.daysPractised,
  ease: surveyResponseSchema.shape.ease,
  obstacles: z.array(z.enum(OBSTACLES)).max(LIMITS.listLength),
});
export type SharedReview = z.infer<typeof sharedReviewSchema>;

/**
 * - `pending`: stored, and hidden until its batch is full. It can be changed or withdrawn.
 * - `counted`: added to the group's sums and erased, so it can be neither changed nor withdrawn.
 * - `notShared`: nothing is stored. After sharing, it means that the course has no group.
 */
const shareStatusSchema = z.enum(['pending', 'counted', 'notShared']);
export type ShareStatus = z.infer<typeof shareStatusSchema>;

const shareResponseSchema = z.object({ status: shareStatusSchema });

export const reviewRoutes = {
  share: defineRoute({
    method: 'PUT',
    path: '/reviews/shared',
    summary: "Share a review's figures with the group's teacher. A person counts once a week",
    access: 'participant',
    body: sharedReviewSchema,
    response: shareResponseSchema,
  }),
  withdraw: defineRoute({
    method: 'DELETE',
    path: '/reviews/shared',
    summary: "Withdraw a review's figures, unless they have been counted",
    access: 'participant',
    body: reviewKeySchema,
    response: shareResponseSchema,
  }),
};
