import type { z } from 'zod';

import { idSchema } from '../../fields';
import { readingSchema } from '../../records/content';
import { publishingFilterShape, publishingInputShape, publishingRecordShape } from './publishing';
import { adminRecordSchema, defineAdminResource } from './resource';

const adminReadingSchema = adminRecordSchema.extend({
  ...readingSchema.shape,
  ...publishingRecordShape,
});
export type AdminReading = z.infer<typeof adminReadingSchema>;

export const readingRoutes = defineAdminResource({
  name: 'readings',
  noun: 'reading',
  access: 'staff',
  record: adminReadingSchema,
  input: readingSchema.omit({ id: true }).extend(publishingInputShape),
  filters: { ...publishingFilterShape, courseId: idSchema.optional() },
  sortFields: ['updatedAt', 'title', 'topic', 'week', 'publishedAt'],
});
