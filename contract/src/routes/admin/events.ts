import { z } from 'zod';

import { idSchema, weekSchema } from '../../fields';
import { eventSchema } from '../../records/content';
import { publishingFilterShape, publishingInputShape, publishingRecordShape } from './publishing';
import { adminRecordSchema, defineAdminResource } from './resource';

const eventPeriodSchema = z.enum(['upcoming', 'past']);
export type EventPeriod = z.infer<typeof eventPeriodSchema>;

const adminEventSchema = adminRecordSchema.extend({
  ...eventSchema.shape,
  ...publishingRecordShape,
  groupName: z.string().nullable(),
  /** Set for a group's weekly class. */
  classWeek: weekSchema.nullable(),
});
export type AdminEvent = z.infer<typeof adminEventSchema>;

export const eventRoutes = defineAdminResource({
  name: 'events',
  noun: 'event',
  access: 'staff',
  record: adminEventSchema,
  input: eventSchema
    .omit({ id: true })
    .extend(publishingInputShape)
    .refine(({ startsAt, endsAt }) => !(Date.parse(endsAt) < Date.parse(startsAt)), {
      path: ['endsAt'],
      error: 'The end is before the start. Please check the times.',
    }),
  filters: {
    ...publishingFilterShape,
    groupId: idSchema.optional(),
    period: eventPeriodSchema.optional(),
  },
  sortFields: ['updatedAt', 'startsAt', 'title', 'groupName'],
});
