import { z } from 'zod';

import {
  createListSchema,
  createRequiredTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from '../../fields';
import { LIMITS } from '../../limits';
import { defineRoute } from '../../route';
import { ADMIN_API_PATH, defineAdminList } from './list';
import { moderatedPostSchema } from './threads';

const suspensionSchema = z.object({
  /** The member's id. */
  id: idSchema,
  displayName: z.string(),
  suspendedAt: instantSchema,
});
export type Suspension = z.infer<typeof suspensionSchema>;

const listedWordSchema = z.object({ id: idSchema, word: z.string() });
export type ListedWord = z.infer<typeof listedWordSchema>;

const staffAction = {
  access: 'staff',
  params: idParamsSchema,
  response: emptyResponseSchema,
} as const;

export const moderationRoutes = {
  listQueue: defineAdminList({
    name: 'reports',
    access: 'staff',
    record: moderatedPostSchema,
    filters: {},
    sortFields: ['flaggedAt'],
  }),
  restorePost: defineRoute({
    ...staffAction,
    method: 'POST',
    path: `${ADMIN_API_PATH}/posts/:id/restore`,
    summary: 'Show a post and dismiss its reports. A stale `editedAt` is refused',
    body: z.object({ editedAt: instantSchema.nullish() }),
  }),
  removePost: defineRoute({
    ...staffAction,
    method: 'DELETE',
    path: `${ADMIN_API_PATH}/posts/:id`,
    summary: 'Erase a reply, or a thread with its replies',
  }),
  listSuspensions: defineAdminList({
    name: 'suspensions',
    access: 'staff',
    record: suspensionSchema,
    filters: {},
    sortFields: ['suspendedAt', 'displayName'],
  }),
  suspendMember: defineRoute({
    ...staffAction,
    method: 'PUT',
    path: `${ADMIN_API_PATH}/suspensions/:id`,
    summary: 'Suspend a member from the community. The rest of the app stays open to them',
  }),
  liftSuspension: defineRoute({
    ...staffAction,
    method: 'DELETE',
    path: `${ADMIN_API_PATH}/suspensions/:id`,
    summary: "End a member's suspension",
  }),
};

export const wordListRoutes = {
  list: defineRoute({
    method: 'GET',
    path: `${ADMIN_API_PATH}/words`,
    summary: 'List the words and phrases that hold a post for review',
    access: 'staff',
    response: createListSchema(listedWordSchema),
  }),
  add: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/words`,
    summary: 'Add words and phrases, separated by commas, semicolons, tabs or line breaks',
    access: 'owner',
    body: z.object({ words: createRequiredTextSchema(LIMITS.markdownLength) }),
    response: emptyResponseSchema,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: `${ADMIN_API_PATH}/words/:id`,
    summary: 'Take a word or phrase off the list',
    access: 'owner',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};
