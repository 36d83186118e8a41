import { z } from 'zod';

import { emptyResponseSchema, idParamsSchema, idSchema, instantSchema } from '../../fields';
import { postSchema } from '../../records/community';
import { defineRoute } from '../../route';
import { newPostSchema, postChangesSchema, threadTitleSchema } from '../posting';
import { ADMIN_API_PATH, defineAdminList } from './list';

/** Names no reporter. */
const openReportSchema = z.object({
  reason: z.string(),
  note: z.string(),
  /** The post as the reporter saw it. Null unless it has been edited since. */
  earlierText: z.string().nullable(),
});
export type OpenReport = z.infer<typeof openReportSchema>;

/** A thread or a reply, as facilitators see it. */
export const moderatedPostSchema = postSchema.extend({
  /** Equals `id` for a thread. */
  threadId: idSchema,
  threadTitle: z.string(),
  /** For a reply, the start of its thread's text. */
  threadExcerpt: z.string().nullable(),
  /** Null for a thread that is for everyone. */
  groupName: z.string().nullable(),
  pinned: z.boolean(),
  replyCount: z.int(),
  authorSuspended: z.boolean(),
  /** When the post entered the report queue. Null while it is not in it. */
  flaggedAt: instantSchema.nullable(),
  /** The entries of the word list that held the post. */
  heldWords: z.array(z.string()),
  reports: z.array(openReportSchema),
});
export type ModeratedPost = z.infer<typeof moderatedPostSchema>;

export const staffThreadRoutes = {
  list: defineAdminList({
    name: 'threads',
    access: 'staff',
    record: moderatedPostSchema,
    filters: { groupId: idSchema.optional() },
    sortFields: ['position', 'createdAt'],
  }),
  get: defineRoute({
    method: 'GET',
    path: `${ADMIN_API_PATH}/threads/:id`,
    summary: 'Read a thread and all its replies, hidden ones included',
    access: 'staff',
    params: idParamsSchema,
    response: z.object({ thread: moderatedPostSchema, replies: z.array(moderatedPostSchema) }),
  }),
  create: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/threads`,
    summary: 'Start a thread as a facilitator, for everyone or for one group',
    access: 'staff',
    body: newPostSchema.extend({ title: threadTitleSchema, groupId: idSchema.nullish() }),
    response: moderatedPostSchema,
  }),
  reply: defineRoute({
    method: 'POST',
    path: `${ADMIN_API_PATH}/threads/:id/replies`,
    summary: 'Reply to a thread as a facilitator',
    access: 'staff',
    params: idParamsSchema,
    body: newPostSchema,
    response: moderatedPostSchema,
  }),
  setPinned: defineRoute({
    method: 'PATCH',
    path: `${ADMIN_API_PATH}/threads/:id`,
    summary: 'Pin a thread to the top of the feed, or unpin it',
    access: 'staff',
    params: idParamsSchema,
    body: z.object({ pinned: z.boolean() }),
    response: emptyResponseSchema,
  }),
  editPost: defineRoute({
    method: 'PATCH',
    path: `${ADMIN_API_PATH}/posts/:id`,
    summary: "Edit a facilitator's post. A member's words cannot be edited",
    access: 'staff',
    params: idParamsSchema,
    body: postChangesSchema,
    response: emptyResponseSchema,
  }),
};
