import { z } from 'zod';

import { idSchema, weekSchema } from '../../fields';
import { blogPostSchema } from '../../records/content';
import { publishingFilterShape, publishingInputShape, publishingRecordShape } from './publishing';
import { adminRecordSchema, defineAdminResource } from './resource';

const adminBlogPostSchema = adminRecordSchema.extend({
  ...blogPostSchema.shape,
  ...publishingRecordShape,
});
export type AdminBlogPost = z.infer<typeof adminBlogPostSchema>;

export const blogRoutes = defineAdminResource({
  name: 'blog',
  noun: 'blog post',
  access: 'staff',
  record: adminBlogPostSchema,
  input: blogPostSchema.omit({ id: true }).extend(publishingInputShape),
  filters: {
    ...publishingFilterShape,
    courseId: idSchema.optional(),
    week: z.coerce.number<number>().pipe(weekSchema).optional(),
  },
  sortFields: ['updatedAt', 'title', 'week', 'publishedAt'],
});
