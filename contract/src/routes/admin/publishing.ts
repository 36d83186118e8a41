import { z } from 'zod';

import { instantSchema } from '../../fields';

/** Stands for the server's current time, which the browser's clock may not match. */
export const PUBLISH_NOW = 'now';

const publishStatusSchema = z.enum(['draft', 'scheduled', 'published']);
export type PublishStatus = z.infer<typeof publishStatusSchema>;

export const publishingInputShape = {
  /** Null saves a draft, and a future instant schedules the record. */
  publishedAt: z
    .union([z.literal(PUBLISH_NOW), instantSchema], 'Please choose a date and time.')
    .nullable()
    .default(PUBLISH_NOW),
};

export const publishingRecordShape = {
  publishedAt: instantSchema.nullable(),
  status: publishStatusSchema,
};

export const publishingFilterShape = { status: publishStatusSchema.optional() };
