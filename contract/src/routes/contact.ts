import type { z } from 'zod';

import { createListSchema, emptyResponseSchema, idParamsSchema } from '../fields';
import { contactMessageSchema } from '../records/contact';
import { defineRoute } from '../route';
import { newPostSchema, pageQuerySchema } from './posting';

export const contactRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/contact',
    summary: "Read a page of the caller's messages and their replies, newest first",
    access: 'participant',
    query: pageQuerySchema,
    response: createListSchema(contactMessageSchema),
  }),
  send: defineRoute({
    method: 'POST',
    path: '/contact',
    summary: 'Send a message to the facilitators',
    access: 'participant',
    body: newPostSchema.extend({ category: contactMessageSchema.shape.category }),
    response: contactMessageSchema,
  }),
  markRead: defineRoute({
    method: 'PUT',
    path: '/contact/:id/read',
    summary: "Mark a message's reply as read",
    access: 'participant',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};

export type NewContactMessage = z.infer<typeof contactRoutes.send.body>;
