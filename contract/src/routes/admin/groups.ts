import { z } from 'zod';

import { idParamsSchema, idSchema, timeOfDaySchema } from '../../fields';
import { eventSchema } from '../../records/content';
import { groupSchema } from '../../records/group';
import { defineRoute } from '../../route';
import { isTimeZone } from '../../rules/timeZones';
import { ADMIN_API_PATH } from './list';
import { adminRecordSchema, defineAdminResource } from './resource';

export const DEFAULT_CLASS_MINUTES = 120;
const MAX_CLASS_MINUTES = 12 * 60;
const TIME_ZONE_MESSAGE = 'Please choose a time zone.';

const groupInputSchema = groupSchema.omit({ id: true }).extend({
  startDate: groupSchema.shape.startDate.startsWith('20', 'Please check the year.'),
  /** The wall-clock time in `timeZone`, so a change of the clocks does not move it. */
  classTime: timeOfDaySchema,
  classMinutes: z.int().min(1).max(MAX_CLASS_MINUTES).default(DEFAULT_CLASS_MINUTES),
  timeZone: z.string(TIME_ZONE_MESSAGE).refine(isTimeZone, TIME_ZONE_MESSAGE),
  location: eventSchema.shape.location,
  url: eventSchema.shape.url,
});
export type GroupInput = z.infer<typeof groupInputSchema>;

const adminGroupSchema = adminRecordSchema.extend({
  ...groupInputSchema.shape,
  timeZone: z.string(),
  courseName: z.string(),
  weeks: z.int(),
  /** The people whose access comes from one of the group's codes. */
  peopleCount: z.int(),
  /** The code on the group's invitation. Null when all its codes are closed or revoked. */
  code: z.string().nullable(),
  codeId: idSchema.nullable(),
  uses: z.int().nullable(),
  maxUses: z.int().nullable(),
});
export type AdminGroup = z.infer<typeof adminGroupSchema>;

/** Creating a group also creates its class events and its access code. */
export const groupRoutes = {
  ...defineAdminResource({
    name: 'groups',
    noun: 'group',
    access: 'staff',
    record: adminGroupSchema,
    input: groupInputSchema,
    filters: { courseId: idSchema.optional() },
    sortFields: ['startDate', 'name', 'peopleCount'],
  }),
  copy: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/groups/:id/copy`,
    summary:
      "Create a group with this one's limit on places, and drafts of its events and handouts",
    access: 'staff',
    params: idParamsSchema,
    body: groupInputSchema,
    response: adminGroupSchema,
  }),
};
