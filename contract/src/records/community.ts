import { z } from 'zod';

import { idSchema, instantSchema } from '../fields';

/** Open reports from this many accounts hide a post. */
export const REPORTS_TO_HIDE = 3;

/** The reasons that the app offers. The API accepts any other text as well. */
export const REPORT_REASONS = [
  'unkind',
  'distressing',
  'privacy',
  'spam',
  'risk',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const audienceSchema = z.enum(['everyone', 'group']);
export type Audience = z.infer<typeof audienceSchema>;

export const postSchema = z.object({
  id: idSchema,
  /** Null unless `authorRole` is `member`. */
  authorId: idSchema.nullable(),
  authorName: z.string(),
  authorRole: z.enum(['member', 'facilitator', 'formerMember']),
  body: z.string(),
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  /** A `hidden` post awaits review, and reaches no member but its author. */
  status: z.enum(['visible', 'hidden', 'deleted']),
  /** Reports that no facilitator has reviewed yet. */
  reportCount: z.int(),
});
export type PostFields = z.infer<typeof postSchema>;

export const threadSchema = postSchema.extend({
  title: z.string(),
  audience: audienceSchema,
  pinned: z.boolean(),
  replyCount: z.int(),
});
export type Thread = z.infer<typeof threadSchema>;

export const replySchema = postSchema.extend({ threadId: idSchema });
export type Reply = z.infer<typeof replySchema>;

export type Post = Thread | Reply;

export const blockedMemberSchema = z.object({ id: idSchema, displayName: z.string() });
export type BlockedMember = z.infer<typeof blockedMemberSchema>;
