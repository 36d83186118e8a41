import { z } from 'zod';

import {
  createListSchema,
  createTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
} from '../fields';
import {
  audienceSchema,
  blockedMemberSchema,
  replySchema,
  threadSchema,
} from '../records/community';
import { defineRoute } from '../route';
import {
  newPostSchema,
  pageQuerySchema,
  postBodySchema,
  postChangesSchema,
  threadTitleSchema,
} from './posting';

export const MAX_REPORT_TEXT_LENGTH = 1_000;

const reportTextSchema = createTextSchema(MAX_REPORT_TEXT_LENGTH).trim().nullish();

export const threadRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/threads',
    summary: 'Read a page of the feed: pinned threads, then the newest',
    access: 'member',
    query: pageQuerySchema.extend({ audience: audienceSchema.optional() }),
    response: createListSchema(threadSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/threads/:id',
    summary: 'Read one thread',
    access: 'member',
    params: idParamsSchema,
    response: threadSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/threads',
    summary: "Start a thread, for everyone (the default) or for the author's group",
    access: 'member',
    body: newPostSchema.extend({ title: threadTitleSchema, audience: audienceSchema.nullish() }),
    response: threadSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/threads/:id',
    summary: "Edit one's own thread",
    access: 'member',
    params: idParamsSchema,
    body: postChangesSchema,
    response: threadSchema,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/threads/:id',
    summary: "Delete one's own thread, with its replies",
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};

export const replyRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/threads/:id/replies',
    summary: "Read a page of a thread's replies, oldest first",
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createListSchema(replySchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/threads/:id/replies',
    summary: 'Reply to a thread',
    access: 'member',
    params: idParamsSchema,
    body: newPostSchema,
    response: replySchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/replies/:id',
    summary: "Edit one's own reply",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ body: postBodySchema }),
    response: replySchema,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/replies/:id',
    summary: "Delete one's own reply",
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};

export const safetyRoutes = {
  acceptGuidelines: defineRoute({
    method: 'PUT',
    path: '/account/guidelines',
    summary: 'Accept the community guidelines',
    access: 'member',
    response: emptyResponseSchema,
  }),
  report: defineRoute({
    method: 'POST',
    path: '/reports',
    summary: 'Report a post to the facilitators. An account counts once for each post',
    access: 'member',
    body: z.object({
      targetType: z.enum(['thread', 'reply']),
      targetId: idSchema,
      reason: reportTextSchema,
      note: reportTextSchema,
    }),
    response: emptyResponseSchema,
  }),
  listBlocks: defineRoute({
    method: 'GET',
    path: '/blocks',
    summary: 'List the members whom the caller has blocked',
    access: 'member',
    response: createListSchema(blockedMemberSchema),
  }),
  block: defineRoute({
    method: 'PUT',
    path: '/blocks/:id',
    summary: "Hide a member's posts from the caller. That member is not told",
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
  unblock: defineRoute({
    method: 'DELETE',
    path: '/blocks/:id',
    summary: "Show a blocked member's posts again",
    access: 'member',
    params: idParamsSchema,
    response: emptyResponseSchema,
  }),
};

export type FeedQuery = z.infer<typeof threadRoutes.list.query>;
export type NewThread = z.infer<typeof threadRoutes.create.body>;
export type NewReply = z.infer<typeof replyRoutes.create.body>;
export type NewReport = z.infer<typeof safetyRoutes.report.body>;
