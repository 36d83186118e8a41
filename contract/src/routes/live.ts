import { z } from 'zod';

import { createRequiredTextSchema, idSchema } from '../fields';
import { LIMITS } from '../limits';
import { replySchema, threadSchema } from '../records/community';

/** The WebSocket on which a member follows one thread. */
export const LIVE_PATH = '/live';

export const HEARTBEAT_INTERVAL_MS = 25_000;

export const CLOSE_CODES = {
  /** The server has lost its database connection, and may have missed events. */
  tryAgainLater: 1013,
  invalidMessage: 4400,
  /** The token is not a member's, or that member's access has ended or changed. */
  accessDenied: 4401,
  threadNotFound: 4404,
  tooManySockets: 4429,
} as const;

/** The first and only message from the client. */
export const subscribeMessageSchema = z.object({
  type: z.literal('subscribe'),
  token: createRequiredTextSchema(LIMITS.labelLength),
  threadId: idSchema,
});
export type SubscribeMessage = z.infer<typeof subscribeMessageSchema>;

/** A saved post is sent whole, so applying an event twice is harmless. */
const threadEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('threadSaved'), thread: threadSchema }),
  z.object({ type: z.literal('replySaved'), reply: replySchema }),
  z.object({ type: z.literal('replyRemoved'), replyId: idSchema }),
]);
export type ThreadEvent = z.infer<typeof threadEventSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  // Every later change arrives as an event, so a fetch that starts now leaves no gap.
  z.object({ type: z.literal('subscribed') }),
  z.object({ type: z.literal('heartbeat') }),
  ...threadEventSchema.options,
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;

/** Returns undefined unless `text` is JSON that matches `schema`. */
export function parseMessage<Message>(
  schema: z.ZodType<Message>,
  text: string,
): Message | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
