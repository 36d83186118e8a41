import {
  instantSchema,
  descriptionSchema,
  labelSchema,
  markdownSchema,
} from '@stillpond/contract/fields';
import { LIMITS } from '@stillpond/contract/limits';
import {
  blogPostSchema,
  readingSchema,
  RESOURCE_CATEGORIES,
  resourceSchema,
  TRACK_COVERS,
  trackSchema,
  wisdomItemSchema,
} from '@stillpond/contract/records/content';
import {
  assignmentSchema,
  courseSchema,
  courseWeekSchema,
  worksheetSchema,
} from '@stillpond/contract/records/course';
import { z } from 'zod';

export const PACK_FORMAT = 1;

/** Where each kind of record lies in a pack: a directory with a file for each, or one list. */
export const PACK_LAYOUT = {
  manifest: 'pack.yaml',
  courses: { directory: 'courses', extension: '.yaml' },
  tracks: { directory: 'tracks', extension: '.txt' },
  readings: { directory: 'readings', extension: '.md' },
  blogPosts: { directory: 'blog', extension: '.md' },
  wisdomItems: 'wisdom.yaml',
  resources: 'resources.yaml',
};

export const slugSchema = labelSchema
  .normalize()
  .toLowerCase()
  .regex(/^[\p{L}\p{N}][\p{L}\p{M}\p{N} _-]*$/u, 'Please use only letters, digits and hyphens.');

/** Accepts `keywords` in any letter case, and leaves other values for `schema` to judge. */
function ignoreCase<Schema extends z.ZodType>(
  schema: Schema,
  keywords: readonly string[],
): z.ZodType<z.output<Schema>> {
  const findKeyword = (text: string): string | undefined =>
    keywords.find((keyword) => keyword.toLowerCase() === text.toLowerCase());
  return z.preprocess(
    (value) => (typeof value === 'string' ? (findKeyword(value) ?? value) : value),
    schema,
  );
}

const { days } = assignmentSchema.shape;
const { kind, cover } = trackSchema.shape;
const { type: wisdomType } = wisdomItemSchema.shape;

const courseSlugsSchema = z.array(slugSchema).min(1).max(LIMITS.listLength);

/** With neither field, a record is published when it is first imported. */
const publicationShape = { draft: z.boolean().optional(), publishedAt: instantSchema.optional() };
export type PackPublication = z.infer<z.ZodObject<typeof publicationShape>>;

const practiceSchema = z.union(
  [
    z.strictObject({ track: slugSchema }),
    z.strictObject({ minutes: z.int().min(1).max(LIMITS.timerMinutes) }),
  ],
  'Please write { track: slug } or { minutes: 10 }.',
);
export type PackPractice = z.infer<typeof practiceSchema>;

const weekSchema = z.strictObject({
  theme: courseWeekSchema.shape.theme,
  assignments: z
    .array(
      assignmentSchema
        .extend({
          days: ignoreCase(days, days.options),
          practice: practiceSchema,
          shorter: practiceSchema,
        })
        .strict(),
    )
    .max(LIMITS.listLength),
  worksheet: worksheetSchema.strict().nullable().default(null),
});
export type PackWeek = z.infer<typeof weekSchema>;

/** Every schema is strict, so that a misspelt field is an error instead of a silent loss. */
export const PACK_SCHEMAS = {
  manifest: z.strictObject({
    format: z.literal(PACK_FORMAT, `This server reads format ${PACK_FORMAT}.`),
    name: labelSchema,
    notice: descriptionSchema.nullable().default(null),
  }),
  courses: courseSchema
    .pick({ name: true, description: true, order: true })
    .extend({
      weekCount: courseSchema.shape.weeks.optional(),
      weeks: z.array(weekSchema).max(LIMITS.courseWeeks.max),
    })
    .strict()
    .refine(({ weekCount, weeks }) => (weekCount ?? weeks.length) >= LIMITS.courseWeeks.min, {
      path: ['weeks'],
      error: `Please list at least ${LIMITS.courseWeeks.min} weeks, or give a weekCount.`,
    })
    .refine(({ weekCount = Infinity, weeks }) => weeks.length <= weekCount, {
      path: ['weekCount'],
      error: 'More weeks than this are listed.',
    }),
  tracks: trackSchema
    .pick({ title: true, topic: true, week: true, syntheticVoice: true })
    .extend({
      ...publicationShape,
      kind: ignoreCase(kind, kind.options),
      cover: ignoreCase(cover, TRACK_COVERS),
      courses: courseSlugsSchema,
      audio: labelSchema,
      body: markdownSchema,
    })
    .strict(),
  readings: readingSchema
    .pick({ title: true, topic: true, week: true })
    .extend({ ...publicationShape, courses: courseSlugsSchema, body: markdownSchema })
    .strict(),
  blogPosts: blogPostSchema
    .pick({ title: true, week: true, practices: true })
    .extend({ ...publicationShape, course: slugSchema, body: markdownSchema })
    .strict(),
  wisdomItems: wisdomItemSchema
    .omit({ id: true, imageKey: true })
    .extend({
      ...publicationShape,
      type: ignoreCase(wisdomType, wisdomType.options),
      image: labelSchema.nullable().default(null),
    })
    .strict()
    .refine(({ type, image }) => type !== 'photo' || image, {
      path: ['image'],
      error: 'A photo needs an image.',
    })
    .refine(({ type, text }) => type === 'photo' || text, {
      path: ['text'],
      error: 'Please fill this in.',
    }),
  resources: resourceSchema
    .omit({ id: true })
    .extend({
      ...publicationShape,
      category: ignoreCase(resourceSchema.shape.category, RESOURCE_CATEGORIES),
    })
    .strict(),
};

/** The kinds of record in a pack, named after their tables. */
export const PACK_TABLES = [
  'courses',
  'tracks',
  'readings',
  'blogPosts',
  'wisdomItems',
  'resources',
] as const;
export type PackTable = (typeof PACK_TABLES)[number];

export type PackManifest = z.infer<typeof PACK_SCHEMAS.manifest>;
export type PackFields<Table extends PackTable> = z.infer<(typeof PACK_SCHEMAS)[Table]>;

export interface PackEntry<Fields> {
  slug: string;
  /** The file, and the item within it if it is a list. Error messages start with this. */
  source: string;
  fields: Fields;
}

export type PackEntries = { [Table in PackTable]: PackEntry<PackFields<Table>>[] };
export type Pack = PackEntries & { directory: string; manifest: PackManifest };
