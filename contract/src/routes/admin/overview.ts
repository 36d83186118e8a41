import { z } from 'zod';

import {
  createListSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  weekSchema,
} from '../../fields';
import { OBSTACLES } from '../../records/personal';
import { defineRoute } from '../../route';
import { ADMIN_API_PATH, defineAdminList } from './list';

const weekSummarySchema = z.object({
  week: weekSchema,
  /** Always a multiple of `SHARE_BATCH_SIZE`. */
  shareCount: z.int(),
  averageDaysPractised: z.number(),
  averageEase: z.number(),
  /** Most frequent first, without those that nobody chose. */
  obstacles: z.array(z.object({ obstacle: z.enum(OBSTACLES), count: z.int() })),
});
export type WeekSummary = z.infer<typeof weekSummarySchema>;

const draftSchema = z.object({
  id: idSchema,
  resource: z.enum(['tracks', 'readings', 'blog', 'wisdom', 'resources', 'events', 'notices']),
  title: z.string(),
  updatedAt: instantSchema,
});
export type Draft = z.infer<typeof draftSchema>;

export const overviewRoutes = {
  listWeekSummaries: defineRoute({
    method: 'GET',
    path: `${ADMIN_API_PATH}/groups/:id/reviews`,
    summary: "List a group's shared figures, for each week that has a full batch",
    access: 'staff',
    params: idParamsSchema,
    response: createListSchema(weekSummarySchema),
  }),
  listDrafts: defineAdminList({
    name: 'drafts',
    access: 'staff',
    record: draftSchema,
    filters: {},
    sortFields: ['updatedAt'],
  }),
};
