import { z } from 'zod';

import { createRequiredTextSchema, idSchema } from '../fields';
import { LIMITS } from '../limits';

export const threadTitleSchema = createRequiredTextSchema(
  LIMITS.threadTitleLength.max,
  LIMITS.threadTitleLength.min,
);

export const postBodySchema = createRequiredTextSchema(LIMITS.postLength);

/** The fields that a new thread, reply and contact message have in common. */
export const newPostSchema = z.object({
  /** Chosen by the client. A repeated request updates this record and creates no other. */
  id: idSchema.nullish(),
  body: postBodySchema,
});

export const postChangesSchema = z.object({
  title: threadTitleSchema.nullish(),
  body: postBodySchema.nullish(),
});
export type PostChanges = z.infer<typeof postChangesSchema>;

export const pageQuerySchema = z.object({
  /** The `nextCursor` of the previous page. */
  cursor: z
    .string()
    .regex(/^\d{1,16}$/, 'Please use the nextCursor of the previous page.')
    .optional(),
});
