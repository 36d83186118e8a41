import { z } from 'zod';

import { emptyResponseSchema, idParamsSchema, idSchema, weekSchema } from '../../fields';
import { eventSchema } from '../../records/content';
import { noticeSchema } from '../../records/group';
import { defineRoute } from '../../route';
import { ADMIN_API_PATH } from './list';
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

const cancellationSchema = z.object({
  /** For a weekly class: it and the later classes move back a week, so that none is lost. */
  postpones: z.boolean().default(false),
  noticeText: noticeSchema.shape.text,
  /** Keeps a repeated request from postponing twice. */
  version: adminRecordSchema.shape.version.optional(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

export const eventRoutes = {
  ...defineAdminResource({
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
  }),
  cancel: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/events/:id/cancel`,
    summary: "Delete or postpone a group's event, and post a notice that lasts until its day",
    access: 'staff',
    params: idParamsSchema,
    body: cancellationSchema,
    response: emptyResponseSchema,
  }),
};
