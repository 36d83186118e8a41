import { z } from 'zod';

import {
  daySchema,
  descriptionSchema,
  idSchema,
  instantSchema,
  labelSchema,
  markdownSchema,
  mediaKeySchema,
  titleSchema,
  webUrlSchema,
  weekSchema,
} from '../fields';
import { LIMITS } from '../limits';

export const TRACK_COVERS = [
  'bodyScan',
  'breath',
  'sounds',
  'awareness',
  'movement',
  'walking',
  'eating',
  'breathingSpace',
  'difficulty',
  'kindness',
  'grounding',
  'night',
  'talk',
] as const;
export type TrackCover = (typeof TRACK_COVERS)[number];

/** The categories that the app has headings for. Any other category is its own heading. */
export const RESOURCE_CATEGORIES = ['social', 'community', 'website', 'app', 'other'] as const;

export const courseIdsSchema = z
  .array(idSchema)
  .min(1, 'Please choose at least one course.')
  .max(LIMITS.listLength);

export const trackSchema = z.object({
  id: idSchema,
  kind: z.enum(['meditation', 'talk']),
  title: titleSchema,
  courseIds: courseIdsSchema,
  topic: titleSchema.nullable().default(null),
  /** Applies in courses whose plan does not assign the track. See `getTrackWeek`. */
  week: weekSchema.nullable().default(null),
  cover: z.enum(TRACK_COVERS).default('breath'),
  durationSec: z
    .int()
    .min(1)
    .max(LIMITS.practiceMinutes * 60),
  audioKey: mediaKeySchema,
  /** A download is complete only when its size and digest match these. */
  audioBytes: z.int().nonnegative(),
  audioMd5: z.string(),
  syntheticVoice: z.boolean().default(false),
  publishedAt: instantSchema,
});
export type Track = z.infer<typeof trackSchema>;

/** Listed apart from tracks, so that the app starts without parsing every transcript. */
export const transcriptSchema = z.object({
  /** The track's id. */
  id: idSchema,
  text: markdownSchema,
});
export type Transcript = z.infer<typeof transcriptSchema>;

export const readingSchema = z.object({
  id: idSchema,
  title: titleSchema,
  topic: titleSchema,
  bodyMarkdown: markdownSchema,
  courseIds: courseIdsSchema,
  week: weekSchema.nullable().default(null),
});
export type Reading = z.infer<typeof readingSchema>;

export const blogPostSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  week: weekSchema,
  title: titleSchema,
  bodyMarkdown: markdownSchema,
  practices: z.array(labelSchema).max(LIMITS.listLength).default([]),
  publishedAt: instantSchema,
});
export type BlogPost = z.infer<typeof blogPostSchema>;

export const wisdomItemSchema = z.object({
  id: idSchema,
  type: z.enum(['quote', 'poem', 'photo']),
  /** For a photo, its description. */
  text: descriptionSchema.nullable().default(null),
  imageKey: mediaKeySchema.nullable().default(null),
  attribution: labelSchema.nullable().default(null),
  showOn: daySchema.nullable().default(null),
});
export type WisdomItem = z.infer<typeof wisdomItemSchema>;

export const eventSchema = z.object({
  id: idSchema,
  title: titleSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  location: labelSchema.nullable().default(null),
  url: webUrlSchema.nullable().default(null),
  description: descriptionSchema.default(''),
  /** Null for an event that every participant sees. */
  groupId: idSchema.nullable().default(null),
});
export type CourseEvent = z.infer<typeof eventSchema>;

export const resourceSchema = z.object({
  id: idSchema,
  category: titleSchema,
  title: titleSchema,
  url: webUrlSchema,
  note: descriptionSchema.nullable().default(null),
});
export type Resource = z.infer<typeof resourceSchema>;
