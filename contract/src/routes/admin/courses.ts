import type { z } from 'zod';

import { courseSchema } from '../../records/course';
import { adminRecordSchema, defineAdminResource } from './resource';

const adminCourseSchema = adminRecordSchema.extend(courseSchema.shape);
export type AdminCourse = z.infer<typeof adminCourseSchema>;

export const courseRoutes = defineAdminResource({
  name: 'courses',
  noun: 'course',
  access: 'staff',
  record: adminCourseSchema,
  input: courseSchema.omit({ id: true }).refine(({ plan, weeks }) => plan.length <= weeks, {
    path: ['weeks'],
    error: 'More weeks than this are planned. Please remove the last ones first.',
  }),
  filters: {},
  sortFields: ['updatedAt', 'order', 'name', 'weeks'],
});
