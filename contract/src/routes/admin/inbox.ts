import { z } from 'zod';

import { idParamsSchema } from '../../fields';
import { contactMessageSchema } from '../../records/contact';
import { defineRoute } from '../../route';
import { postBodySchema } from '../posting';
import { ADMIN_API_PATH, defineAdminList } from './list';
import { adminRecordSchema } from './resource';

const { category, status } = contactMessageSchema.shape;
const { version } = adminRecordSchema.shape;

const inboxMessageSchema = contactMessageSchema.extend({
  version,
  /** Null for a guest. */
  senderName: z.string().nullable(),
  groupName: z.string().nullable(),
});
export type InboxMessage = z.infer<typeof inboxMessageSchema>;

const messageRoute = {
  access: 'staff',
  params: idParamsSchema,
  response: inboxMessageSchema,
} as const;

export const inboxRoutes = {
  list: defineAdminList({
    name: 'inbox',
    access: 'staff',
    record: inboxMessageSchema,
    filters: { status: status.optional(), category: category.optional() },
    sortFields: ['createdAt'],
  }),
  get: defineRoute({
    ...messageRoute,
    method: 'GET',
    path: `${ADMIN_API_PATH}/inbox/:id`,
    summary: 'Read one contact message',
  }),
  answer: defineRoute({
    ...messageRoute,
    method: 'PUT',
    path: `${ADMIN_API_PATH}/inbox/:id/reply`,
    summary: 'Answer a message, or change its answer. A stale `version` is refused',
    body: z.object({ reply: postBodySchema, version: version.optional() }),
  }),
  setClosed: defineRoute({
    ...messageRoute,
    method: 'PATCH',
    path: `${ADMIN_API_PATH}/inbox/:id`,
    summary: 'Close or reopen a message',
    body: z.object({ closed: z.boolean() }),
  }),
};

export type Answer = z.infer<typeof inboxRoutes.answer.body>;
