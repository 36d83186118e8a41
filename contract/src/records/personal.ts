import { z } from 'zod';

import {
  daySchema,
  idSchema,
  instantSchema,
  labelSchema,
  timeOfDaySchema,
  titleSchema,
  weekSchema,
} from '../fields';
import { LIMITS } from '../limits';
import { worksheetSchema } from './course';

const ratingSchema = z.int().min(1).max(5);

/** Accepts every character, because the server stores personal records as encrypted JSON. */
const noteTextSchema = z
  .string()
  .max(LIMITS.noteLength, `Please use ${LIMITS.noteLength} characters or fewer.`);

/** Counts a person's attempts at one course, from 1. A re-take starts the next run. */
const runSchema = z.int32().min(1).default(1);

/** The fields that sync needs of every personal record. */
const personalRecordSchema = z.object({
  /** A UUID, or a natural key from `rules/recordIds` where two phones must agree on one record. */
  id: z.string().regex(/^[\w:-]{1,100}$/),
  updatedAt: instantSchema,
  deleted: z.boolean().default(false),
});
export type PersonalRecord = z.infer<typeof personalRecordSchema>;

/** Holds a copy of the prompts, so that the note outlives edits to the course. */
const completedWorksheetSchema = worksheetSchema.pick({ kind: true, title: true }).extend({
  entries: z
    .array(z.object({ prompt: labelSchema, answer: noteTextSchema }))
    .max(LIMITS.listLength),
});

export const noteSchema = personalRecordSchema.extend({
  createdAt: instantSchema,
  date: daySchema,
  text: noteTextSchema,
  mood: ratingSchema.nullable().default(null),
  sessionId: idSchema.nullable().default(null),
  worksheet: completedWorksheetSchema.nullable().default(null),
});
export type Note = z.infer<typeof noteSchema>;

export const practiceSessionSchema = personalRecordSchema.extend({
  source: z.enum(['track', 'timer', 'manual']).default('track'),
  trackId: idSchema.nullable().default(null),
  /** A copy of the track's title, so that history outlives the track. */
  title: titleSchema.nullable().default(null),
  startedAt: instantSchema,
  date: daySchema,
  listenedSec: z
    .int()
    .min(0)
    .max(LIMITS.practiceMinutes * 60),
  completed: z.boolean(),
  courseId: idSchema.nullable().default(null),
  run: runSchema,
  /** Null for practice before or after the course. */
  week: weekSchema.nullable().default(null),
});
export type PracticeSession = z.infer<typeof practiceSessionSchema>;

/** The obstacles that the review form offers. Only these are ever shared with a teacher. */
export const OBSTACLES = [
  'time',
  'sleepiness',
  'restlessness',
  'discomfort',
  'emotions',
  'forgetting',
  'doubt',
  'interruptions',
] as const;
export type Obstacle = (typeof OBSTACLES)[number];

export const surveyResponseSchema = personalRecordSchema.extend({
  courseId: idSchema.nullable().default(null),
  run: runSchema,
  week: weekSchema,
  daysPractised: z.int().min(0).max(7),
  ease: ratingSchema,
  obstacles: z.array(labelSchema).max(LIMITS.listLength).default([]),
  comment: noteTextSchema.default(''),
  /** Whether the person chose to share the days, ease and obstacles with their teacher. */
  shared: z.boolean().default(false),
  submittedAt: instantSchema,
});
export type SurveyResponse = z.infer<typeof surveyResponseSchema>;

/** One of a blog post's `practices`, ticked on one day. */
export const tickSchema = personalRecordSchema.extend({
  date: daySchema,
  postId: idSchema,
  practiceIndex: z.int().min(0).max(LIMITS.listLength),
});
export type Tick = z.infer<typeof tickSchema>;

export const favouriteSchema = personalRecordSchema.extend({
  wisdomItemId: idSchema,
  savedAt: instantSchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;

export const profileSchema = personalRecordSchema.extend({
  courseId: idSchema,
  run: runSchema,
  mode: z.enum(['weekly', 'ownPace']),
  /** Null in weekly mode follows the group's start date and breaks. */
  startDate: daySchema.nullable().default(null),
  manualWeek: weekSchema.nullable().default(null),
  reminderTime: timeOfDaySchema.nullable().default(null),
  /** True for a phone's first profile, until it is changed. It never replaces a stored one. */
  automatic: z.boolean().default(false),
});
export type Profile = z.infer<typeof profileSchema>;
