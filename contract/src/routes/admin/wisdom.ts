import type { z } from 'zod';

import { wisdomItemSchema } from '../../records/content';
import { publishingFilterShape, publishingInputShape, publishingRecordShape } from './publishing';
import { adminRecordSchema, defineAdminResource } from './resource';

const adminWisdomItemSchema = adminRecordSchema.extend({
  ...wisdomItemSchema.shape,
  ...publishingRecordShape,
});
export type AdminWisdomItem = z.infer<typeof adminWisdomItemSchema>;

export const wisdomRoutes = defineAdminResource({
  name: 'wisdom',
  noun: 'wisdom item',
  access: 'staff',
  record: adminWisdomItemSchema,
  input: wisdomItemSchema
    .omit({ id: true })
    .extend(publishingInputShape)
    .refine(({ type, text }) => type === 'photo' || Boolean(text?.trim()), {
      path: ['text'],
      error: 'Please fill this in.',
    })
    .refine(({ type, imageKey }) => type !== 'photo' || imageKey !== null, {
      path: ['imageKey'],
      error: 'Please add a photo.',
    }),
  filters: { ...publishingFilterShape, type: wisdomItemSchema.shape.type.optional() },
  sortFields: ['updatedAt', 'text', 'type', 'showOn', 'publishedAt'],
});
