import { z } from 'zod';

import {
  createRequiredTextSchema,
  daySchema,
  idSchema,
  instantSchema,
  mediaKeySchema,
  titleSchema,
} from '../fields';
import { LIMITS } from '../limits';

/** A taught group, as its participants see it. */
export const groupSchema = z.object({
  id: idSchema,
  name: titleSchema,
  courseId: idSchema,
  /** The day of the first class. */
  startDate: daySchema,
  /** The days of skipped classes. Each one pauses the week count for a week. */
  breaks: z.array(daySchema).max(LIMITS.groupBreakCount).default([]),
});
export type Group = z.infer<typeof groupSchema>;

export const noticeSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  text: createRequiredTextSchema(LIMITS.descriptionLength),
  handoutKey: mediaKeySchema.nullable().default(null),
  /** The last day on which Home shows the notice. */
  showUntil: daySchema,
  publishedAt: instantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;
