import { z } from 'zod';

import { descriptionSchema, idSchema, labelSchema, titleSchema } from '../fields';
import { LIMITS } from '../limits';

const practiceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('track'), trackId: idSchema }),
  z.object({ kind: z.literal('unguided'), minutes: z.int().min(1).max(LIMITS.timerMinutes) }),
]);
export type Practice = z.infer<typeof practiceSchema>;

export const assignmentSchema = z.object({
  /** `odd` and `even` refer to the day of the course week, from 1 to 7. */
  days: z.enum(['daily', 'odd', 'even']),
  practice: practiceSchema,
  shorter: practiceSchema,
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const worksheetSchema = z.object({
  /** The help screen links to the newest note that was written on an `actionPlan`. */
  kind: z.enum(['record', 'actionPlan']),
  title: titleSchema,
  introduction: descriptionSchema,
  prompts: z.array(labelSchema).min(1).max(LIMITS.listLength),
});
export type Worksheet = z.infer<typeof worksheetSchema>;

export const courseWeekSchema = z.object({
  theme: titleSchema,
  /** The first assignment that applies on a day is that day's main practice. */
  assignments: z.array(assignmentSchema).max(LIMITS.listLength),
  worksheet: worksheetSchema.nullable(),
});
export type CourseWeek = z.infer<typeof courseWeekSchema>;

export const courseSchema = z.object({
  id: idSchema,
  name: titleSchema,
  description: descriptionSchema.default(''),
  weeks: z.int().min(LIMITS.courseWeeks.min).max(LIMITS.courseWeeks.max),
  order: z.int32().default(0),
  /** Index 0 is week 1. A course that is still being planned has fewer entries than `weeks`. */
  plan: z.array(courseWeekSchema).max(LIMITS.courseWeeks.max).default([]),
});
export type Course = z.infer<typeof courseSchema>;
