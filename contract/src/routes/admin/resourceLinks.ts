import type { z } from 'zod';

import { resourceSchema } from '../../records/content';
import { publishingFilterShape, publishingInputShape, publishingRecordShape } from './publishing';
import { adminRecordSchema, defineAdminResource } from './resource';

/** An entry of the app's Resources screen. "Resource" alone names any kind of console record. */
const adminResourceLinkSchema = adminRecordSchema.extend({
  ...resourceSchema.shape,
  ...publishingRecordShape,
});
export type AdminResourceLink = z.infer<typeof adminResourceLinkSchema>;

export const resourceLinkRoutes = defineAdminResource({
  name: 'resources',
  noun: 'resource',
  access: 'staff',
  record: adminResourceLinkSchema,
  input: resourceSchema.omit({ id: true }).extend(publishingInputShape),
  filters: { ...publishingFilterShape, category: resourceSchema.shape.category.optional() },
  sortFields: ['updatedAt', 'title', 'category', 'publishedAt'],
});
