import { z } from 'zod';

import { idSchema } from '../../fields';
import { noticeSchema } from '../../records/group';
import { publishingFilterShape, publishingInputShape, publishingRecordShape } from './publishing';
import { adminRecordSchema, defineAdminResource } from './resource';

const adminNoticeSchema = adminRecordSchema.extend({
  ...noticeSchema.shape,
  ...publishingRecordShape,
  groupName: z.string(),
  /** The start of `text`, on one line. */
  title: z.string(),
  /** Whether `showUntil` has passed in the group's time zone. */
  expired: z.boolean(),
});
export type AdminNotice = z.infer<typeof adminNoticeSchema>;

export const noticeRoutes = defineAdminResource({
  name: 'notices',
  noun: 'notice',
  access: 'staff',
  record: adminNoticeSchema,
  input: noticeSchema.omit({ id: true }).extend(publishingInputShape),
  filters: { ...publishingFilterShape, groupId: idSchema.optional() },
  sortFields: ['updatedAt', 'showUntil', 'groupName'],
});
